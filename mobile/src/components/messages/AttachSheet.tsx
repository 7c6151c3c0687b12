import type { Attachment } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { teamName } from '@/components/scoring/format';
import { ChipGroup, EmptyState, List, QueryView, Row, Sheet } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { useFriendsInfiniteQuery } from '@/store/friends';
import { useHistoryInfiniteQuery } from '@/store/history';
import { useMe } from '@/store/session';
import { useSessionsQuery } from '@/store/sessions';
import { useTournamentsInfiniteQuery } from '@/store/tournaments';
import { attachmentIcons } from './attachments';

export type Picked = Attachment & { label?: string };

type Kind = Attachment['type'];
type Choices = { row: (id: string, label: string, detail?: string) => ReactElement; empty: ReactElement };

const keyOf = ({ id }: { id: string }): string => id;

function Friends({ row, empty }: Choices): ReactElement {
  const query = useFriendsInfiniteQuery();
  return <List grouped query={query} keyOf={keyOf} empty={empty} renderItem={({ id, displayName }) => row(id, displayName)} />;
}

function Sessions({ row, empty }: Choices): ReactElement {
  const dates = useDates();
  return (
    <QueryView query={useSessionsQuery()}>
      {({ items }) => (
        <List
          grouped
          items={items}
          keyOf={keyOf}
          empty={empty}
          renderItem={({ id, title, startAt }) => row(id, title, dates.dayAndTime(startAt))}
        />
      )}
    </QueryView>
  );
}

function Matches({ row, empty }: Choices): ReactElement {
  const { t } = useTranslation('messages');
  const dates = useDates();
  return (
    <List
      grouped
      query={useHistoryInfiniteQuery({ query: {} })}
      keyOf={keyOf}
      empty={empty}
      renderItem={(match) => row(match.id, t('versus', { a: teamName(match, 'A'), b: teamName(match, 'B') }), dates.day(match.startedAt))}
    />
  );
}

function Tournaments({ row, empty }: Choices): ReactElement {
  const query = useTournamentsInfiniteQuery({ query: {} });
  return <List grouped query={query} keyOf={keyOf} empty={empty} renderItem={({ id, name, venue }) => row(id, name, venue)} />;
}

const lists = { friend: Friends, session: Sessions, match: Matches, tournament: Tournaments };

export function AttachSheet({ onPick, onClose }: { onPick: (picked: Picked) => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation('messages');
  const { country } = useMe();
  const [type, setType] = useState<Kind>('session');
  const kinds: Kind[] = ['session', 'match', 'friend', ...(country === 'AT' ? ['tournament' as const] : [])];
  const Choices = lists[type];

  const row: Choices['row'] = (refId, label, detail) => (
    <Row icon={attachmentIcons[type]} label={label} detail={detail} onPress={() => onPick({ type, refId, label })} />
  );
  return (
    <Sheet visible scroll={false} title={t('attach')} onClose={onClose}>
      <ChipGroup
        hideLabel
        label={t('attach')}
        options={kinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <Choices row={row} empty={<EmptyState icon={attachmentIcons[type]} title={t('nothingToAttach')} />} />
    </Sheet>
  );
}
