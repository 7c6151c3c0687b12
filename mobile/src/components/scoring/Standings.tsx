import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { boardSizes } from './boardSizes';
import { playerName, type Scored } from './format';
import { board } from './Scoreboard';

/** Americano's four totals side by side, best first. */
export function Standings({ match, dark, scale = 1 }: { match: Scored; dark?: boolean; scale?: number }): ReactElement | null {
  const { t } = useTranslation('scoring');
  const { americano, pointsPlayed } = match.score;
  if (!americano) return null;
  const size = boardSizes(scale);
  const [ink, lead] = dark ? (['white', 'lime'] as const) : (['ink', 'green'] as const);
  return (
    <View role="list" aria-label={t('board.standings')} style={[board.card, size.card, dark && board.dark, styles.table]}>
      {americano.standings.map(({ slot, place, points }) => {
        const name = playerName(match.players, slot);
        const color = place === 1 && pointsPlayed > 0 ? lead : ink;
        return (
          <View
            key={slot}
            accessible
            role="listitem"
            aria-label={t('board.place', { place, name, points })}
            style={[styles.cell, size.row]}
          >
            <Text variant="strong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.name, size.caption]}>
              {pointsPlayed > 0 ? `${place}. ${name}` : name}
            </Text>
            <Text variant="heading" tabular color={color} allowFontScaling={false} style={size.figure}>
              {points}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', columnGap: 4 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 6 },
  name: { maxWidth: '100%' },
});
