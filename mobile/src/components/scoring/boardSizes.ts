import type { TextStyle, ViewStyle } from 'react-native';
import { radius, spacing } from '@/theme';

type Sizes = Record<'card' | 'row' | 'mark' | 'names' | 'set' | 'box', ViewStyle> &
  Record<'name' | 'figure' | 'tiebreak' | 'caption', TextStyle>;

/** The same board from a phone (scale 1) to a TV. */
export function boardSizes(scale: number): Sizes {
  const at = (size: number): number => Math.round(size * scale);
  return {
    card: { paddingHorizontal: at(spacing.lg), paddingVertical: at(6), borderRadius: Math.min(at(radius.lg), 2 * radius.xl) },
    row: { minHeight: at(50), gap: at(6) },
    mark: { width: at(9), height: at(32) },
    names: { gap: at(6), paddingLeft: at(6) },
    name: { fontSize: at(16), lineHeight: at(20) },
    set: { minWidth: at(28) },
    box: { minWidth: at(42), paddingHorizontal: at(spacing.xs), paddingVertical: at(1), borderRadius: at(radius.sm) },
    figure: { fontSize: at(24), lineHeight: at(30) },
    tiebreak: { fontSize: at(11), lineHeight: at(16) },
    caption: { fontSize: at(15), lineHeight: at(20) },
  };
}
