import type { TextStyle } from 'react-native';

export const colors = {
  black: '#0F0F0F',
  blackRaised: '#221F1D',
  blackBorder: '#57504B',
  text: '#1F1A19',
  textSecondary: '#6B625E',
  textOnBlack: '#FFFFFF',
  textSecondaryOnBlack: '#D8D2C8',
  gold: '#8B6A1E',
  goldOnBlack: '#D9B861',
  surface: '#FFFFFF',
  surfaceTinted: '#FAF7F0',
  imageWell: '#F4EFE3',
  border: '#E7E1D6',
  borderStrong: '#C9C0B2',
  advice: '#FFF9EC',
  adviceBorder: '#D9C28A',
  success: '#1E6B41',
  successFill: '#E6F2EA',
  warning: '#7A5A10',
  warningFill: '#FFF3D6',
  danger: '#B3261E',
  dangerFill: '#FCEBEA',
} as const;
export type ColorName = keyof typeof colors;

export const radii = { swatch: 10, control: 14, card: 18, panel: 22, pill: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  display: 'PlayfairDisplay-SemiBold',
} as const;

const display: TextStyle = { fontFamily: fonts.display, fontVariant: ['lining-nums'] };

export const typography = {
  hero: { ...display, fontSize: 44, lineHeight: 52 },
  title: { ...display, fontSize: 28, lineHeight: 34 },
  subtitle: { ...display, fontSize: 22, lineHeight: 28 },
  amount: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TypographyName = keyof typeof typography;
