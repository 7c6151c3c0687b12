import { Platform, type TextStyle } from 'react-native';

// A phone picks its own font for a letter that ours lacks; a browser would pick a serif.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  heading: family('BricolageGrotesque_700Bold'),
  headingHeavy: family('BricolageGrotesque_800ExtraBold'),
  body: family('SchibstedGrotesk_400Regular'),
  bodyStrong: family('SchibstedGrotesk_600SemiBold'),
};

export const typography = {
  display: { fontFamily: fonts.headingHeavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  screenTitle: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.heading, fontSize: 26, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  figure: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22, fontVariant: ['tabular-nums'] },
  button: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.bodyStrong, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: fonts.bodyStrong, fontSize: 11, lineHeight: 16, letterSpacing: 0.9, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
