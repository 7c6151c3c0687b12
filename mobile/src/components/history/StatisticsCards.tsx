import type { DeuceRule, Statistics } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Section, Text } from '@/components/ui';
import { MomentumChart } from './MomentumChart';
import { StatBar, TeamKey, type Sides } from './StatBar';

type Props = { statistics: Statistics; sides: Sides };

export function KeyStatistics({ statistics, sides, deuceRule }: Props & { deuceRule: DeuceRule }): ReactElement {
  const { t } = useTranslation('history');
  const { momentum, sets, points, breaks, decidingPointsWon, hasTypedSets } = statistics;
  const leads = momentum.map((lead) => (sides.side === 'A' ? lead : -lead));
  const lengths = sets.flatMap((set) => (set.points ? set.points[0] + set.points[1] : []));
  const setEnds = lengths.slice(1).map((_, index) => lengths.slice(0, index + 1).reduce((sum, length) => sum + length));
  const label = t('stats.momentumOf', { ...sides, ownLead: Math.max(0, ...leads), otherLead: -Math.min(0, ...leads) });
  return (
    <Card testID="key-statistics">
      <Column gap="xs">
        <Text variant="overline" heading={2}>
          {t('stats.momentum')}
        </Text>
        <MomentumChart leads={leads} setEnds={setEnds} label={label} />
      </Column>
      <TeamKey sides={sides} />
      <StatBar label={t('stats.points')} figures={points} sides={sides} />
      <StatBar label={t('stats.breaks')} figures={breaks} sides={sides} />
      {decidingPointsWon.some((won) => won > 0) && <StatBar label={t(`stats.${deuceRule}`)} figures={decidingPointsWon} sides={sides} />}
      {hasTypedSets && <Text variant="caption">{t('stats.typedSome')}</Text>}
    </Card>
  );
}

export function ServeStatistics({ statistics, sides }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { holds, breaks, breakPoints, breakPointsWon, longestStreak } = statistics;
  return (
    <Section title={t('stats.more')}>
      <Card>
        <TeamKey sides={sides} />
        <StatBar label={t('stats.holds')} figures={holds} outOf={[holds[0] + breaks[1], holds[1] + breaks[0]]} sides={sides} />
        <StatBar label={t('stats.breakPoints')} figures={breakPointsWon} outOf={breakPoints} sides={sides} />
        <StatBar label={t('stats.streak')} figures={longestStreak} sides={sides} />
      </Card>
    </Section>
  );
}
