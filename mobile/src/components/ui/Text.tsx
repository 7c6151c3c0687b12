import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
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
    <PaperText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[variants[variant], ink, center && styles.center, tabular && styles.tabular, grow && styles.grow, style]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
