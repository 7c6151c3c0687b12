import type { LevelOverview } from '@padel/contract';
import { LEVEL } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Inline, Text } from '@/components/ui';
import { formatChange, formatLevel, joinFacts } from '@/lib/format';
import { useMe } from '@/store/session';
import { colors, radius } from '@/theme';

/** The level, and how far it is on the way to the next whole one. */
export function LevelBanner({ overview }: { overview?: LevelOverview }): ReactElement {
  const { t } = useTranslation('level');
  const me = useMe();
  const { level, levelMatches } = overview ?? me;
  const floor = Math.min(Math.floor(level), LEVEL.max / 100 - 1);
  const reached = { width: `${(level - floor) * 100}%` } as const;
  const count =
    levelMatches < LEVEL.settlingMatches
      ? t('settling', { played: levelMatches, total: LEVEL.settlingMatches })
      : t('ratedMatches', { count: levelMatches });

  return (
    <Column gap="xs">
      <Inline wrap gap="md">
        <Text variant="display" color="white" tabular testID="level" maxFontSizeMultiplier={1.3} style={styles.level}>
          {formatLevel(level)}
        </Text>
        <Column gap="none" style={styles.facts}>
          {overview && levelMatches > 0 && (
            <Text variant="caption" color="white">
              {joinFacts(t('in30Days', { change: formatChange(overview.change30Days) }), t('peak', { level: formatLevel(overview.peak) }))}
            </Text>
          )}
          <Text variant="caption" color="white">
            {count}
          </Text>
        </Column>
      </Inline>
      <Column aria-hidden gap="xs">
        <View style={styles.track}>
          <View style={[styles.fill, reached]} />
        </View>
        <Inline spread>
          {[floor, floor + 1].map((mark) => (
            <Text key={mark} variant="caption" color="onGreen">
              {mark.toFixed(1)}
            </Text>
          ))}
        </Inline>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  level: { fontSize: 56, lineHeight: 60, letterSpacing: -1.5 },
  facts: { flexGrow: 1, flexBasis: 130 },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.glass },
  fill: { height: 8, minWidth: 8, borderRadius: radius.pill, backgroundColor: colors.lime },
});
