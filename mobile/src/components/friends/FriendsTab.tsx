import type { Friend, Match, PlayRecord } from '@padel/contract';
import { teamOf } from '@padel/rules';
import { router, useIsFocused } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resultText } from '@/components/scoring/format';
import { EmptyState, List, SearchField, Tag } from '@/components/ui';
import { useFriends } from '@/store/friends';
import { useFriendsPlaying } from '@/store/friends-playing';
import { friendsNamed } from './names';
import { PlayedWith } from './PlayedWith';
import { PlayerRow } from './PlayerRow';

const FILTER_FROM = 10;

/** The one thing worth saying about your matches with a friend: as partners or as rivals, whichever you were more often. */
function headline({ played, wonWith, lostWith, wonAgainst, lostAgainst }: PlayRecord, t: TFunction<'friends'>): string | undefined {
  const against = wonAgainst + lostAgainst;
  if (wonWith > 0 && wonWith + lostWith >= against) return t('record.winsTogether', { count: wonWith });
  if (against === 0) return played > 0 ? t('record.played', { count: played }) : undefined;
  const standing = wonAgainst > lostAgainst ? 'lead' : wonAgainst < lostAgainst ? 'trail' : 'level';
  return t(`record.${standing}`, { won: wonAgainst, lost: lostAgainst });
}

/** Sets and games from the friend's own side, or their points in an Americano. */
function ownScore(match: Match, friendId: string, t: TFunction<'friends'>): string {
  const slot = match.players.find(({ userId }) => userId === friendId)?.slot ?? 1;
  const standing = match.score.americano?.standings.find((each) => each.slot === slot);
  if (standing) return t('playing.points', { count: standing.points });
  return resultText(match, teamOf(slot));
}

export function FriendsTab({ onShowCode }: { onShowCode: () => void }): ReactElement {
  const { t } = useTranslation('friends');
  const { friends, query } = useFriends();
  const [filter, setFilter] = useState('');
  const matches = useFriendsPlaying(useIsFocused());
  const matchOf = new Map([...matches].reverse().flatMap((match) => match.players.map(({ userId }) => [userId, match] as const)));
  const shown = friendsNamed(friends, filter).sort((a, b) => Number(matchOf.has(b.id)) - Number(matchOf.has(a.id)));

  const row = (friend: Friend): ReactElement => {
    const match = matchOf.get(friend.id);
    if (!match) return <PlayerRow user={friend} fact={headline(friend.record, t)} />;
    const tag = <Tag icon="ellipse" label={t('playing.now', { score: ownScore(match, friend.id, t) })} />;
    return <PlayerRow user={friend} detail={tag} onPress={() => router.push(`/match/${match.id}/watch`)} />;
  };
  const empty = filter ? (
    <EmptyState icon="search" title={t('list.noMatch')} />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('code.show'), icon: 'qr-code-outline', onPress: onShowCode }}
    />
  );
  return (
    <>
      {(friends.length >= FILTER_FROM || filter !== '') && <SearchField label={t('list.filter')} value={filter} onChangeText={setFilter} />}
      <List grouped query={query} items={shown} keyOf={({ id }) => id} renderItem={row} empty={empty} footer={!filter && <PlayedWith />} />
    </>
  );
}
