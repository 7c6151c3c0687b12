import { figureOf, otherTeam, type Pair, type Team } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Inline, Text } from '@/components/ui';
import { colors, radius } from '@/theme';

/** The team that is shown first and in green, and both teams' names. */
export type Sides = { side: Team; own: string; other: string };

type Props = { label: string; figures: Pair; /** Makes it "2/5". */ outOf?: Pair; sides: Sides };

export function StatBar({ label, figures, outOf, sides: { side, own, other } }: Props): ReactElement {
  const { t } = useTranslation('history');
  const textOf = (team: Team): string => [figures, ...(outOf ? [outOf] : [])].map((pair) => figureOf(pair, team)).join('/');
  const [ownFigure, otherFigure] = [textOf(side), textOf(otherTeam(side))];
  const share = (team: Team, paint: object): ReactElement | false => {
    const width = { flex: figureOf(figures, team) };
    return width.flex > 0 && <View style={[styles.bar, paint, width]} />;
  };
  return (
    <Column gap="xs" accessible role="img" aria-label={t('stats.compared', { label, own, other, ownFigure, otherFigure })}>
      <Inline>
        <Text variant="button" tabular style={styles.figure}>
          {ownFigure}
        </Text>
        <Text variant="caption" center grow>
          {label}
        </Text>
        <Text variant="button" tabular style={[styles.figure, styles.right]}>
          {otherFigure}
        </Text>
      </Inline>
      <View style={[styles.track, figures.every((figure) => figure === 0) && styles.idle]}>
        {share(side, teamPaints.own)}
        {share(otherTeam(side), teamPaints.other)}
      </View>
    </Column>
  );
}

export function TeamKey({ sides }: { sides: Sides }): ReactElement {
  return (
    <Inline spread gap="md">
      {(['own', 'other'] as const).map((team) => (
        <Inline key={team} style={styles.shrink}>
          <View style={[styles.dot, teamPaints[team]]} />
          <Text variant="label" numberOfLines={1} style={styles.shrink}>
            {sides[team]}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

export const teamPaints = StyleSheet.create({
  own: { backgroundColor: colors.green },
  other: { backgroundColor: colors.lime, borderWidth: 1, borderColor: colors.courtLineOnTint },
});

const styles = StyleSheet.create({
  figure: { minWidth: 36 },
  right: { textAlign: 'right' },
  track: { flexDirection: 'row', gap: 2, height: 7, borderRadius: radius.pill },
  idle: { backgroundColor: colors.field },
  bar: { borderRadius: radius.pill },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  shrink: { flexShrink: 1 },
});
