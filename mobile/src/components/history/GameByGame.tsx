import type { Match } from '@padel/contract';
import { isMatchTiebreak, type GameRecord, type SetRecord } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pairText, setTexts } from '@/components/scoring/format';
import { Card, Column, Icon, Inline, Section, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { radius, spacing } from '@/theme';
import { teamPaints, type Sides } from './StatBar';

const MINUTE_MS = 60_000;

function Game({ game, sides }: { game: GameRecord; sides: Sides }): ReactElement {
  const { t } = useTranslation('history');
  const team = game.winner === sides.side ? 'own' : 'other';
  const ink = team === 'own' ? 'white' : 'ink';
  const score = pairText(game.kind === 'matchTiebreak' ? game.points : game.games, sides.side);
  const kind = game.kind !== 'game' ? 'tiebreak' : game.isBreak ? 'break' : 'hold';
  return (
    <View accessible role="img" aria-label={t(`stats.${kind}`, { score, names: sides[team] })} style={[styles.game, teamPaints[team]]}>
      {game.isBreak && <Icon name="flash" size={11} color={ink} />}
      <Text variant="label" color={ink}>
        {score}
      </Text>
    </View>
  );
}

/** How long a set or round took, or that it was typed in. */
export function useSetFact(): (set: SetRecord | undefined) => string {
  const { t } = useTranslation('history');
  const dates = useDates();
  return (set) => {
    const minutes = Math.round((set?.durationMs ?? 0) / MINUTE_MS);
    return set?.typed ? t('stats.typedSet') : minutes > 0 ? dates.duration(minutes) : '';
  };
}

export function GameByGame({ match, sets, sides }: { match: Match; sets: readonly SetRecord[]; sides: Sides }): ReactElement {
  const { t } = useTranslation('history');
  const factOf = useSetFact();
  const scores = setTexts(match, sides.side);
  return (
    <Section title={t('stats.games')}>
      <Card>
        {sets.map((set, index) => (
          <Column key={index} gap="sm">
            <Inline>
              <Text variant="strong">{isMatchTiebreak(match, index) ? t('matchTiebreak') : t('set', { number: index + 1 })}</Text>
              <Text variant="caption" grow>
                {factOf(set)}
              </Text>
              <Text variant="figure">{scores[index] ?? t('result.unfinished')}</Text>
            </Inline>
            <Inline wrap gap="xs">
              {set.games.map((game, number) => (
                <Game key={number} game={game} sides={sides} />
              ))}
            </Inline>
          </Column>
        ))}
        <Text variant="caption">{t('stats.gameLegend')}</Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  game: {
    minWidth: 50,
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
  },
});
