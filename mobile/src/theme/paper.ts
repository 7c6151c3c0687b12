import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, radius } from './tokens';
import { fonts } from './typography';

export const paperTheme: typeof MD3LightTheme = {
  ...MD3LightTheme,
  roundness: radius.xs,
  fonts: configureFonts({ config: { fontFamily: fonts.body, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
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
