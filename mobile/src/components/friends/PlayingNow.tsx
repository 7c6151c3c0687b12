import type { Match } from '@padel/contract';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { scoreLine, teamInWords } from '@/components/scoring/format';
import { AvatarGroup, Card, Column, Icon, Inline, Section, Tag, Text } from '@/components/ui';
import { useFriends } from '@/store/friends';
import { useFriendsPlaying } from '@/store/friends-playing';

const SHOWN_ON_HOME = 3;

function LiveMatchCard({ match, faces }: { match: Match; faces: readonly string[] }): ReactElement {
  const { t } = useTranslation('friends');
  const { t: scoring } = useTranslation('scoring');
  const teams = t('playing.versus', { a: teamInWords(match, 'A', scoring), b: teamInWords(match, 'B', scoring) });
  const score = scoreLine(match.score);
  const people = match.players.filter(({ userId }) => userId && faces.includes(userId)).slice(0, 2);
  return (
    <Card label={t('playing.watch', { teams, score })} onPress={() => router.push(`/match/${match.id}/watch`)}>
      <Inline gap="md">
        <AvatarGroup size={40} people={people.map(({ name, avatarUrl }) => ({ name, url: avatarUrl }))} />
        <Column grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {teams}
          </Text>
          <Inline wrap>
            <Tag tone="lime" icon="ellipse" label={t('playing.live')} />
            <Text variant="figure">{score}</Text>
          </Inline>
        </Column>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Inline>
    </Card>
  );
}

/** Home's section of friends on court. It also keeps the friends list saved, for picking players offline. */
export function PlayingNow(): ReactElement | null {
  const { t } = useTranslation('friends');
  const faces = useFriends().friends.map(({ id }) => id);
  const matches = useFriendsPlaying(useIsFocused());
  if (matches.length === 0) return null;
  const all = matches.length > SHOWN_ON_HOME ? { label: t('playing.all'), onPress: () => router.push('/friends') } : undefined;
  return (
    <Section title={t('playing.title')} action={all}>
      {matches.slice(0, SHOWN_ON_HOME).map((match) => (
        <LiveMatchCard key={match.id} match={match} faces={faces} />
      ))}
    </Section>
  );
}
