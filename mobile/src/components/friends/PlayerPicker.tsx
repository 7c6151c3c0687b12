import type { PublicUser } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconDisc, List, Row, Rows, SearchField, Sheet, Spinner } from '@/components/ui';
import { useFriends } from '@/store/friends';
import { useMe } from '@/store/session';
import { friendsNamed } from './names';
import { PlayerRow } from './PlayerRow';

/** A guest has only a name. */
export type PickedPlayer = { name: string; userId?: string; avatarUrl?: string | null; level?: number; levelMatches?: number };

type Props = {
  visible: boolean;
  onClose: () => void;
  onPick: (player: PickedPlayer) => void;
  title?: string;
  /** The ids of those who have a place already. */
  taken?: readonly (string | null | undefined)[];
  guests?: boolean;
  offerMe?: boolean;
};

const MAX_NAME_LENGTH = 40;
const NEVER_PLAYED = { played: 0, wonWith: 0, lostWith: 0, wonAgainst: 0, lostAgainst: 0 };

function pickedFrom({ id, displayName, avatarUrl, level, levelMatches }: PublicUser): PickedPlayer {
  return { name: displayName, userId: id, avatarUrl, level, levelMatches };
}

function OpenPicker({ onClose, onPick, title, taken = [], guests = true, offerMe = true }: Props): ReactElement {
  const { t } = useTranslation(['friends', 'common']);
  const me = useMe();
  const { friends, query } = useFriends();
  const [search, setSearch] = useState('');
  const typed = search.trim();
  const everyone = offerMe ? [{ ...me, deleted: false, record: NEVER_PLAYED }, ...friends] : friends;
  const offered = friendsNamed(everyone, typed).filter(({ id }) => !taken.includes(id));

  const pick = (player: PickedPlayer): void => {
    onPick(player);
    onClose();
  };
  const submit = (): void => {
    const [first, second] = offered;
    if (typed && first && !second) pick(pickedFrom(first));
    else if (typed && !first && guests) pick({ name: typed });
  };
  const guestRow = guests && typed !== '' && (
    <Rows>
      <Row
        leading={<IconDisc icon="person-add-outline" tone="gold" size={44} />}
        label={t('picker.guest', { name: typed })}
        detail={t('picker.guestHint')}
        onPress={() => pick({ name: typed })}
      />
    </Rows>
  );
  const nobody = (
    <EmptyState icon="people-outline" title={t('picker.nobody')} message={t(guests ? 'picker.typeGuest' : 'picker.addFirst')} />
  );

  return (
    <Sheet visible scroll={false} title={title ?? t('picker.title')} onClose={onClose}>
      <SearchField
        label={t(guests ? 'picker.searchOrGuest' : 'list.filter')}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={submit}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      {/* Outside the list, so that it stays above the keyboard however many friends match. */}
      {guestRow}
      <List
        grouped
        items={offered}
        keyOf={({ id }) => id}
        renderItem={(user) => (
          <PlayerRow
            user={user}
            fact={
              user.id === me.id ? t('common:you') : user.record.played > 0 ? t('record.played', { count: user.record.played }) : undefined
            }
            onPress={() => pick(pickedFrom(user))}
          />
        )}
        empty={!guestRow && (query.isFetching && !query.data ? <Spinner /> : nobody)}
      />
    </Sheet>
  );
}

/** Chooses a friend, usual partners first, or names a guest. It works offline. */
export function PlayerPicker(props: Props): ReactElement | null {
  return props.visible ? <OpenPicker {...props} /> : null;
}
