import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

const TABULAR: Pick<TextStyle, 'fontVariant'> = { fontVariant: ['tabular-nums'] };

/** Words are Plus Jakarta Sans and figures are Inter. The family selects the weight. */
export const TEXT_STYLES = {
  display: { fontFamily: 'JakartaExtraBold', fontSize: 36, lineHeight: 42, letterSpacing: -1.2 },
  largeTitle: { fontFamily: 'JakartaExtraBold', fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: 'JakartaExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: 'JakartaBold', fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: 'JakartaSemiBold', fontSize: 15, lineHeight: 20 },
  button: { fontFamily: 'JakartaBold', fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: 'JakartaMedium', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'JakartaMedium', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'JakartaSemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'JakartaMedium', fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: 'JakartaBold', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'JakartaBold',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  amountHero: {
    ...TABULAR,
    fontFamily: 'InterBold',
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1.4,
  },
  amountLarge: {
    ...TABULAR,
    fontFamily: 'InterBold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.9,
  },
  amountMedium: {
    ...TABULAR,
    fontFamily: 'InterBold',
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  amount: {
    ...TABULAR,
    fontFamily: 'InterSemiBold',
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.2,
  },
  amountSmall: { ...TABULAR, fontFamily: 'InterSemiBold', fontSize: 13, lineHeight: 18 },
  tableCell: { ...TABULAR, fontFamily: 'InterMedium', fontSize: 13, lineHeight: 18 },
  axis: { ...TABULAR, fontFamily: 'InterMedium', fontSize: 11, lineHeight: 14 },
  axisBold: { ...TABULAR, fontFamily: 'InterBold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle & { fontFamily: FontFamily }>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Upper bound of the system text scale, and a lower one for labels in fixed geometry. */
export const MAXIMUM_FONT_SCALE = 2;
export const MAXIMUM_GRAPHIC_FONT_SCALE = 1.2;
