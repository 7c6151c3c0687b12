import { LEVEL } from '@padel/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { Card, Column, Icon, Inline, Tag, Text } from '@/components/ui';
import { formatLevel } from '@/lib/format';
import { useLevelQuery } from '@/store/levels';
import { useMe } from '@/store/session';
import { colors, spacing } from '@/theme';
import { ChangeTag } from './ChangeTag';
import { usePendingCount } from './pending';

const SPARK = { width: 116, height: 44 };
// Keeps a quiet run of matches from looking dramatic.
const MIN_SPAN = 0.2;

function Sparkline({ levels }: { levels: number[] }): ReactElement {
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const yOf = (level: number): number => SPARK.height * (0.5 - (level - (low + high) / 2) / Math.max(high - low, MIN_SPAN));
  const points = levels.map((level, index) => `${(SPARK.width * index) / (levels.length - 1)},${yOf(level)}`).join(' ');
  return (
    <Svg width="100%" height="100%" viewBox={`-2 -2 ${SPARK.width + 4} ${SPARK.height + 4}`}>
      <Polyline points={points} fill="none" stroke={colors.green} strokeWidth={2.25} strokeLinejoin="round" strokeLinecap="round" />
    </Svg>
  );
}

export function LevelCard(): ReactElement {
  const { t } = useTranslation('level');
  const me = useMe();
  const { data } = useLevelQuery();
  const pending = usePendingCount() > 0;
  const { level, levelMatches } = data ?? me;
  const waiting = pending ? t('pending') : data?.updating && t('updating');

  return (
    <Card onPress={() => router.push('/level')} testID="level-card" style={styles.card}>
      <Column gap="none" style={styles.figures}>
        <Text variant="overline">{t('yours')}</Text>
        <Inline wrap>
          <Text variant="display" color="green" tabular>
            {formatLevel(level)}
          </Text>
          {waiting ? <Tag tone="gold" label={waiting} /> : typeof data?.lastChange === 'number' && <ChangeTag change={data.lastChange} />}
        </Inline>
        {levelMatches < LEVEL.settlingMatches && (
          <Text variant="caption">{t('settling', { played: levelMatches, total: LEVEL.settlingMatches })}</Text>
        )}
      </Column>
      <View aria-hidden style={styles.spark}>
        {data && data.trend.length > 1 && <Sparkline levels={data.trend} />}
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  figures: { flexShrink: 1 },
  spark: { flex: 1, height: SPARK.height + 4, maxWidth: SPARK.width + 4, marginLeft: 'auto' },
});
