import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '@/theme';

function perColor<Style extends object>(styleOf: (color: string) => Style): Record<ColorName, Style> {
  const entries = Object.entries(colors).map(([name, color]) => [name, styleOf(color)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** A text style for each colour of the theme. */
export const inks = perColor((color) => ({ color }));

/** A background style for each colour of the theme. */
export const grounds = perColor((backgroundColor) => ({ backgroundColor }));
