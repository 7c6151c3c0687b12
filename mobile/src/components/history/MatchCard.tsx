import type { Match } from '@padel/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resultText } from '@/components/scoring/format';
import { DateCard, Tag, Text } from '@/components/ui';
import { formatChange, joinFacts } from '@/lib/format';
import { useMe } from '@/store/session';
import { companyText, placeText, standpointOf } from './standpoint';

const TONES = { won: 'green', lost: 'coral', unfinished: 'neutral', played: 'neutral', live: 'lime' } as const;

type Props = {
  match: Match;
  /** From whose side it is told; the signed-in player's by default. */
  userId?: string;
  /** It has not reached the server yet. */
  unsent?: boolean;
};

export function MatchCard({ match, userId, unsent }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { t: scoring } = useTranslation('scoring');
  const me = useMe();
  const standpoint = standpointOf(match, userId ?? me.id);
  const { result, side, slot, standing } = standpoint;
  const change = (userId ?? me.id) === me.id && match.levelChange;
  const mayScore = match.ownerId === me.id || match.players.some((player) => player.userId === me.id);
  const screen = result !== 'live' ? '' : mayScore ? '/score' : '/watch';
  const placed = standing && (result === 'won' || result === 'lost');

  const trailing = (
    <>
      <Tag tone={placed && result === 'lost' ? 'gold' : TONES[result]} label={placed ? placeText(standing, t) : t(`result.${result}`)} />
      {(unsent || change) && (
        <Text variant="caption">{change && !unsent ? formatChange(change.after - change.before) : t('result.unsent')}</Text>
      )}
    </>
  );
  const americano = standing && (slot ? t('points', { count: standing.points }) : scoring('format.americano'));
  return (
    <DateCard
      figure
      testID="match-card"
      date={match.endedAt ?? match.startedAt}
      title={americano ?? resultText(match, side)}
      facts={joinFacts(standing && slot !== null && scoring('format.americano'), companyText(match, standpoint, t))}
      trailing={trailing}
      onPress={() => router.push(`/match/${match.id}${screen}`)}
    />
  );
}
