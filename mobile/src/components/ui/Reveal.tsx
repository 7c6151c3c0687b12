import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useProgress } from './useProgress';

/** Content rises and fades in when it first appears. */
export function Reveal({ delay, rise = 12, style, ...rest }: ViewProps & { delay?: number; rise?: number }): ReactElement {
  const progress = useProgress(200, delay);
  const motion = { opacity: progress, transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] }) }] };
  return <Animated.View {...rest} style={[style, motion]} />;
}
