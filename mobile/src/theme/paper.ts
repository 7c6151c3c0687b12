import { configureFonts } from 'react-native-paper';
import { colors, radius } from './tokens';
import { fonts } from './typography';

/** Not built on Paper's own light theme, whose import brings the whole library into the bundle. */
export const paperTheme = {
  dark: false,
  roundness: radius.xs,
  fonts: configureFonts({ config: { fontFamily: fonts.body, letterSpacing: 0 } }),
  colors: {
    primary: colors.green,
    onPrimary: colors.white,
    primaryContainer: colors.greenTint,
    onPrimaryContainer: colors.green,
    secondary: colors.violet,
    background: colors.page,
    onBackground: colors.ink,
    surface: colors.card,
    onSurface: colors.ink,
    surfaceVariant: colors.field,
    onSurfaceVariant: colors.muted,
    outline: colors.line,
    outlineVariant: colors.line,
    error: colors.coral,
    onError: colors.white,
    backdrop: colors.scrim,
  },
};
