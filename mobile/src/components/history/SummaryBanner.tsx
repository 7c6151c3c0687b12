import type { Match } from '@padel/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { playerName, resultText, teamInWords } from '@/components/scoring/format';
import { BackButton, Column, Inline, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { joinFacts } from '@/lib/format';
import { sizes, spacing } from '@/theme';
import { companyText, placeText, type Standpoint } from './standpoint';

/** Three plain sets fit at full size; tiebreak points need the smaller one. */
const LONG_SCORE = 12;

type Props = { match: Match; standpoint: Standpoint; action?: ReactNode };

export function SummaryBanner({ match, standpoint, action }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { t: scoring } = useTranslation('scoring');
  const dates = useDates();
  const { result, side, standing } = standpoint;
  const minutes = differenceInMinutes(match.endedAt ?? match.startedAt, match.startedAt, { roundingMethod: 'round' });
  const score = standing ? t('points', { count: standing.points }) : resultText(match, side);

  const headline = (): string => {
    if (result === 'lost' && standing) return placeText(standing, t);
    if (result !== 'played') return t(`summary.${result}`);
    const leaders = match.score.americano?.standings.filter(({ place }) => place === 1);
    return t('summary.winners', {
      names: leaders?.map(({ slot }) => playerName(match.players, slot)).join(', ') ?? teamInWords(match, side, scoring),
    });
  };

  return (
    <Column gap="none">
      <Inline>
        <BackButton onDark />
        <Text variant="overline" color="white" center grow numberOfLines={2}>
          {joinFacts(minutes > 0 ? dates.duration(minutes) : dates.day(match.startedAt), match.venue?.name)}
        </Text>
        <View style={styles.action}>{action}</View>
      </Inline>
      <Text variant="display" color="white" center heading={1}>
        {headline()}
      </Text>
      <Text
        variant="display"
        color="white"
        center
        testID="final-score"
        maxFontSizeMultiplier={1.3}
        style={score.length > LONG_SCORE ? styles.long : styles.score}
      >
        {score.replaceAll(' ', '\u00a0')}
      </Text>
      <Text variant="caption" color="white" center style={styles.company}>
        {companyText(match, standpoint, t)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { width: sizes.touch },
  score: { fontSize: 44, lineHeight: 52 },
  long: { marginTop: spacing.xs },
  company: { marginTop: spacing.xs },
});
