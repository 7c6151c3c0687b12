import { StyleSheet } from 'react-native';
import { colors, fonts, radius, sizes, spacing } from '@/theme';

/** The look that all inputs share. */
export const field = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  // Safari zooms the page when a field with smaller type is focused.
  text: { fontFamily: fonts.body, fontSize: 16, color: colors.ink },
  invalid: { borderColor: colors.coral },
});
