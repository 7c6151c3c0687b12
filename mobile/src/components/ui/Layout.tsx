import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type Space } from '@/theme';

type Props = ViewProps & { gap?: Space | 'none'; grow?: boolean; center?: boolean };

export function Column({ gap = 'md', grow, center, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, center && styles.centerColumn, style]} />;
}

export function Inline({
  gap = 'sm',
  grow,
  center,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  const options = [grow && styles.grow, center && styles.centerInline, wrap && styles.wrap, spread && styles.spread];
  return <View {...rest} style={[styles.inline, gaps[gap], options, style]} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  centerColumn: { alignItems: 'center' },
  centerInline: { justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
