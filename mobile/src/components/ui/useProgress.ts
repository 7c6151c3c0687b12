import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Runs once from 0 to 1 after mounting, and jumps to 1 under reduced motion. */
export function useProgress(duration: number, delay = 0): Animated.Value {
  const reduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(reduced ? 1 : 0));
  useEffect(() => {
    if (reduced) return progress.setValue(1);
    const easing = Easing.out(Easing.quad);
    const run = Animated.timing(progress, { toValue: 1, duration, delay, easing, useNativeDriver: Platform.OS !== 'web' });
    run.start();
    return () => run.stop();
  }, [progress, reduced, duration, delay]);
  return progress;
}
