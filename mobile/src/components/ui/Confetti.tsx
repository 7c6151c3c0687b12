import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '@/theme';
import { useProgress } from './useProgress';

const PAPERS = [colors.lime, colors.gold, colors.white, colors.violet, colors.coral, colors.onGreen];

// Multiples of an irrational number scatter evenly, and look the same on every render.
const scatter = (index: number, step: number): number => (index * step) % 1;

/** Falls once over its parent. Under reduced motion it has already fallen. */
export function Confetti(): ReactElement {
  const { height } = useWindowDimensions();
  const progress = useProgress(2400);
  const opacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });
  const pieces = Array.from({ length: 36 }, (_, index) => {
    const pace = scatter(index, Math.SQRT2);
    return {
      left: `${scatter(index, Math.E) * 100}%` as const,
      backgroundColor: PAPERS[index % PAPERS.length],
      opacity,
      transform: [
        {
          translateY: progress.interpolate({
            inputRange: [0, 1],
            outputRange: [-20 - 200 * scatter(index, Math.PI), height * (0.4 + pace / 2)],
          }),
        },
        { rotate: progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', `${(pace - 0.5) * 1440}deg`] }) },
      ],
    };
  });
  return (
    <View aria-hidden style={styles.sky}>
      {pieces.map((piece, index) => (
        <Animated.View key={index} style={[styles.piece, piece]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 0, width: 8, height: 14, borderRadius: 2 },
});
