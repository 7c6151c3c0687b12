import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { colors } from '@/theme';

const options = { headerShown: false, animation: 'slide_from_right', contentStyle: { backgroundColor: colors.page } } as const;

/** Screens enter from the right and draw their own header. */
export function ScreenStack(): ReactElement {
  return <Stack screenOptions={options} />;
}
