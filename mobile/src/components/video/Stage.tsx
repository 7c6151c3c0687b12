import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius } from '@/theme';

/** The frame of a picture: all the room that it is given, or 16:9 and never taller than the window. */
export function Stage({ fill, children }: { fill?: boolean; children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  const widest = { maxWidth: (height * 0.8 * 16) / 9 };
  return <View style={[styles.stage, fill ? styles.fill : [styles.wide, widest]]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.nightRaised },
  fill: { flex: 1, minHeight: 140 },
  wide: { width: '100%', aspectRatio: 16 / 9, alignSelf: 'center' },
});
