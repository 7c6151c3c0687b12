import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography, type ColorName, type TextVariant } from '@/theme';
import { inks } from './paints';

type Props = TextProps & {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Digits of equal width, for any number that changes. */
  tabular?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  /** Makes it a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
};

export function Text({ variant = 'body', color, center, tabular, grow, heading, style, ...rest }: Props): ReactElement {
  const quiet = variant === 'caption' || variant === 'overline';
  const ink = inks[color ?? (quiet ? 'muted' : 'ink')];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[variants[variant], ink, center ? styles.center : styles.left, tabular && styles.tabular, grow && styles.grow, style]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
