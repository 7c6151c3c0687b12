import type { LevelPoint, Match } from '@padel/contract';
import { otherTeam } from '@padel/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { resultText, teamNames } from '@/components/scoring/format';
import { IconButton, Inline, Text, Touchable, useDebounced } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { formatChange, formatLevel, joinFacts } from '@/lib/format';
import { useLevelMatchQuery } from '@/store/levels';
import { useMe } from '@/store/session';
import { colors, radius, sizes, spacing } from '@/theme';

type Props = { point: LevelPoint; onEarlier?: () => void; onLater?: () => void };

/** The match behind a point of the chart. The arrows reach the points that a finger or a screen reader cannot. */
export function PointMatch({ point, onEarlier, onLater }: Props): ReactElement {
  const { t } = useTranslation(['level', 'scoring']);
  const dates = useDates();
  const me = useMe();
  const { data } = useLevelMatchQuery({ params: { id: useDebounced(point.matchId) } });

  const describe = (match: Match): string => {
    if (match.format === 'americano') return t('scoring:format.americano');
    const side = match.players.find(({ userId }) => userId === me.id)?.team ?? 'A';
    return joinFacts(resultText(match, side), t('chart.against', { names: teamNames(match, otherTeam(side)).join(', ') }));
  };

  return (
    <Inline gap="none" testID="level-point" style={styles.strip}>
      <IconButton plain icon="chevron-back" label={t('chart.earlier')} disabled={!onEarlier} onPress={() => onEarlier?.()} />
      <Touchable role="link" onPress={() => router.push(`/match/${point.matchId}`)} style={styles.match}>
        <Text variant="label" center>
          {joinFacts(dates.day(point.at), `${formatLevel(point.after)} (${formatChange(point.after - point.before)})`)}
        </Text>
        <Text variant="caption" color="green" center numberOfLines={2}>
          {data?.id === point.matchId ? describe(data) : t('chart.open')}
        </Text>
      </Touchable>
      <IconButton plain icon="chevron-forward" label={t('chart.later')} disabled={!onLater} onPress={() => onLater?.()} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radius.md, backgroundColor: colors.field },
  match: { flex: 1, minHeight: sizes.button, justifyContent: 'center', paddingVertical: spacing.xs },
});
