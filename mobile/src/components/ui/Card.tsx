import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, spacing } from '@/theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  label?: string;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ onPress, label, flush, style, ...rest }: Props): ReactElement {
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? <Touchable {...rest} label={label} onPress={() => onPress()} style={look} /> : <View {...rest} style={look} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.lg, borderWidth: 1, borderColor: colors.line, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
});
