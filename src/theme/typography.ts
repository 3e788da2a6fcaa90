import type { TextStyle } from 'react-native';

/** One family per weight, named as its PostScript name: Android resolves only regular and bold by `fontWeight`. */
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export type FontWeight = keyof typeof fonts;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 46, letterSpacing: -0.8 },
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  row: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14.5, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13.5, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12.5, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Font scale limit for text in a control of fixed size, such as a tab or a key. */
export const COMPACT_FONT_SCALE = 1.3;
