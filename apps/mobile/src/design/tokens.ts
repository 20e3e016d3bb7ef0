import type { TextStyle } from 'react-native';

const dark = {
  background: '#101418',
  surface: '#151C22',
  surfaceRaised: '#1D262E',
  border: '#26313A',
  borderStrong: '#3C4650',
  text: '#F7FAFC',
  textMuted: '#93A1AB',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  bubbleOutbound: '#14384B',
  assistantAccent: '#C4B5FD',
  success: '#34D399',
  warning: '#F5B544',
  danger: '#F97878',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  background: '#F5F8FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EAF0F4',
  border: '#DCE4EA',
  borderStrong: '#B8C4CC',
  text: '#101418',
  textMuted: '#54636E',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  bubbleOutbound: '#D9EFFC',
  assistantAccent: '#6D28D9',
  success: '#046F50',
  warning: '#9F4807',
  danger: '#B92323',
};

export const palettes = { dark, light };

/** Colours that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#00000099',
  transparent: 'transparent',
} as const;

export const channelColors = {
  whatsapp: '#1FAF54',
  instagram: '#E1306C',
  facebook: '#0866FF',
  telegram: '#229ED9',
  email: '#7C6CF0',
  phone: '#0F8F83',
} as const;

const AVATAR_HUES = [330, 28, 265, 145, 200, 295, 75, 12, 175, 225];

/** Returns a stable colour pair for `name`. */
export function getAvatarColors(name: string, isDark: boolean) {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const hue = AVATAR_HUES[checksum % AVATAR_HUES.length];
  return isDark
    ? { background: `hsl(${hue}, 42%, 24%)`, text: `hsl(${hue}, 80%, 82%)` }
    : { background: `hsl(${hue}, 45%, 90%)`, text: `hsl(${hue}, 75%, 24%)` };
}

/** Returns the six-digit `hexColor` at 14% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}24`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = {
  chip: 10,
  control: 12,
  panel: 14,
  bubble: 16,
  sheet: 22,
  full: 999,
} as const;
export const durations = { fast: 120, normal: 200, slow: 320 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  amount: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  message: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type Tone = 'neutral' | 'accent' | 'assistant' | 'success' | 'warning' | 'danger';

export const toneColorNames: Record<Tone, ColorName> = {
  neutral: 'textMuted',
  accent: 'accent',
  assistant: 'assistantAccent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
};
