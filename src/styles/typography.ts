import type { TextStyle } from 'react-native';

/** Each value is both the file name (Android) and the PostScript name (iOS). */
export const fontFamilies = {
  heading: 'Comfortaa-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
} as const;

/** Text follows the system font size up to this factor. */
export const MAX_FONT_SCALE = 1.6;

export const textVariants = {
  screenTitle: {
    fontFamily: fontFamilies.heading,
    fontSize: 30,
    lineHeight: 40,
  },
  heading: { fontFamily: fontFamilies.heading, fontSize: 23, lineHeight: 31 },
  cardTitle: { fontFamily: fontFamilies.heading, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fontFamilies.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 15,
    lineHeight: 21,
  },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 13,
    lineHeight: 18,
  },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  statistic: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 22,
    lineHeight: 28,
    fontVariant: ['tabular-nums'],
  },
  statisticLarge: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
