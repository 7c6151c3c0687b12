/** Every colour has a job; LOOK.md lists them. All text colours keep a contrast of 4.5 on their ground. */
export const colors = {
  page: '#EFEADF',
  card: '#FFFFFF',
  field: '#F5F2EA',
  line: '#E7E1D4',
  ink: '#15211C',
  muted: '#5D6A62',
  white: '#FFFFFF',
  switchOff: '#8B958E',

  green: '#0C6A57',
  greenDark: '#084C3F',
  greenBright: '#0E7A64',
  greenTint: '#DCEBE4',
  onGreen: '#BFEAD9',

  violet: '#5B4FC9',
  violetDark: '#43389F',
  violetTint: '#E7E3FA',

  gold: '#C29A3A',
  goldText: '#826413',
  goldTint: '#F3E7CC',

  coral: '#B6452D',
  coralTint: '#FBE7DF',

  lime: '#C6F24A',

  night: '#07130F',
  nightRaised: '#14261F',

  scrim: 'rgba(12, 26, 22, 0.55)',
  /** Keeps text readable on a white photo. */
  photoScrim: 'rgba(7, 19, 15, 0.72)',
  glass: 'rgba(255, 255, 255, 0.16)',
  courtLine: 'rgba(255, 255, 255, 0.35)',
  courtLineOnTint: 'rgba(12, 106, 87, 0.25)',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** A ground and the text colour that reads on it. */
export const tones = {
  green: { ground: 'greenTint', text: 'green' },
  violet: { ground: 'violetTint', text: 'violet' },
  gold: { ground: 'goldTint', text: 'goldText' },
  coral: { ground: 'coralTint', text: 'coral' },
  lime: { ground: 'lime', text: 'ink' },
  neutral: { ground: 'field', text: 'muted' },
  glass: { ground: 'glass', text: 'white' },
} as const satisfies Record<string, { ground: ColorName; text: ColorName }>;

export type Tone = keyof typeof tones;

export const gradients = {
  green: [colors.greenBright, colors.green, colors.greenDark],
  violet: [colors.violet, colors.violetDark],
  soft: [colors.greenTint, colors.page],
  ring: [colors.green, colors.gold],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export type Space = keyof typeof spacing;

export const radius = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, pill: 999 } as const;

export const sizes = { touch: 44, button: 52, column: 480 } as const;

export const shadows = {
  card: { boxShadow: '0 4px 12px rgba(26, 42, 32, 0.06)' },
  raised: { boxShadow: '0 10px 24px rgba(26, 42, 32, 0.1)' },
  sheet: { boxShadow: '0 20px 40px rgba(12, 26, 22, 0.18)' },
  bar: { boxShadow: '0 -4px 12px rgba(26, 42, 32, 0.06)' },
} as const;
