import type { ViewProps } from 'react-native';

/** A phone presses the moment that the finger lifts, so it needs nothing more. */
export const instantTap: (press: () => void) => Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'> = () => ({});
