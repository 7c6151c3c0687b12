import type { OverlayLook } from '@padel/contract';
import { overlayFigures, TEAMS } from '@padel/rules';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pairingIn, teamName, type Scored } from '@/components/scoring/format';
import { Icon, Text } from '@/components/ui';
import { colors, radius, spacing } from '@/theme';

type Props = {
  match: Pick<Scored, 'players' | 'score'>;
  look: OverlayLook;
  /** Keeps clear of a video player's controls. */
  aboveControls?: boolean;
};

/** The score over a picture, in the preview, the viewer and playback. It grows with the picture. */
export function ScoreOverlay({ match, look, aboveControls }: Props): ReactElement {
  const [scale, setScale] = useState(1);
  const { score } = match;
  const type = { fontSize: 13 * scale, lineHeight: 22 * scale };
  const cell = [type, { minWidth: 20 * scale }];
  const figure = { variant: 'heading', tabular: true, center: true, allowFontScaling: false } as const;

  return (
    <View
      style={[styles.layer, styles[look.overlayPosition], aboveControls && styles.aboveControls]}
      onLayout={({ nativeEvent }) => setScale(Math.max(1, nativeEvent.layout.width / 640))}
    >
      <LinearGradient testID="overlay" colors={[colors.night, colors.nightRaised]} style={styles.board}>
        {TEAMS.map((team) => {
          const { sets, games, points } = overlayFigures(score, team);
          const mark = { width: 8 * scale, backgroundColor: look[`color${team}`] };
          const serves = !score.decided && pairingIn(score)[team].includes(score.servingSlot);
          const pointCell = [styles.points, type, { width: 32 * scale }];
          return (
            <View key={team} style={styles.row}>
              <View testID={`overlay-colour-${team}`} style={[styles.mark, mark]} />
              <Text variant="strong" color="white" numberOfLines={1} allowFontScaling={false} style={[styles.name, type]}>
                {teamName(match, team)}
              </Text>
              <Icon name="tennisball" size={10 * scale} color={serves ? 'lime' : 'clear'} />
              {sets.map((won, index) => (
                <Text key={index} {...figure} color="onGreen" style={cell}>
                  {won}
                </Text>
              ))}
              {games !== null && (
                <Text {...figure} color="white" style={cell}>
                  {games}
                </Text>
              )}
              {points !== null && (
                <Text {...figure} color="ink" testID={`overlay-points-${team}`} style={pointCell}>
                  {points}
                </Text>
              )}
            </View>
          );
        })}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, padding: spacing.sm, alignItems: 'flex-start', pointerEvents: 'none' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  aboveControls: { paddingBottom: spacing.xxxl + spacing.xl },
  board: { maxWidth: '100%', gap: 1, overflow: 'hidden', borderRadius: radius.xs, backgroundColor: colors.night },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  mark: { alignSelf: 'stretch' },
  name: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  points: { backgroundColor: colors.white },
});
