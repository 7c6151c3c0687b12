import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, spacing } from '@/theme';
import { Gradient } from './Gradient';

/** A padel court's lines from above, with the net upright, filling their parent. */
export function CourtLines({ onTint }: { onTint?: boolean }): ReactElement {
  const paint = onTint ? styles.green : styles.white;
  return (
    <View aria-hidden style={[styles.walls, paint]}>
      <View style={[styles.serviceLines, paint]} />
      <View style={[styles.centreLine, paint]} />
      <View style={[styles.net, paint]} />
    </View>
  );
}

/** A green court, with its children laid over it. */
export function CourtDrawing({ children, style }: { children?: ReactNode; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Gradient style={[styles.court, style]}>
      <CourtLines />
      {children}
    </Gradient>
  );
}

// The service lines are 6.95 m from the net on a court of 20 m.
const BACK_COURT = '15.25%';

const styles = StyleSheet.create({
  court: { minHeight: 196, borderRadius: radius.lg, backgroundColor: colors.green, ...shadows.card },
  walls: { position: 'absolute', inset: spacing.md, borderWidth: 1.5, borderRadius: radius.xs, pointerEvents: 'none' },
  serviceLines: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: BACK_COURT,
    right: BACK_COURT,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
  },
  centreLine: { position: 'absolute', top: '50%', left: BACK_COURT, right: BACK_COURT, borderTopWidth: 1.5 },
  net: { position: 'absolute', top: -2, bottom: -2, left: '50%', marginLeft: -1.5, borderLeftWidth: 3 },
  white: { borderColor: colors.courtLine },
  green: { borderColor: colors.courtLineOnTint },
});
