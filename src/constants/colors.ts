export const DARK_COLORS = {
  background: '#070709',
  surface: '#151517',
  surfaceRaised: '#222226',
  surfaceSelected: '#3A3A42',
  border: '#2C2C2E',
  borderStrong: '#6E6E80',
  scrim: '#000000A6',
  textPrimary: '#FFFFFF',
  textSecondary: '#C8C8D8',
  textMuted: '#9090A2',
  primary: '#FFFFFF',
  onPrimary: '#070709',
  positive: '#22C55E',
  negative: '#F87171',
  warning: '#FBBF24',
  info: '#60A5FA',
  positiveFill: '#22C55E',
  warningFill: '#FBBF24',
  positiveSurface: '#172C20',
  negativeSurface: '#332123',
  warningSurface: '#2E2718',
  infoSurface: '#1F2835',
  series1: '#60A5FA',
  series2: '#2DD4BF',
  series3: '#A78BFA',
  series4: '#F472B6',
  series5: '#9090A2',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

export const LIGHT_COLORS: ThemeColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E9E9F0',
  surfaceSelected: '#FFFFFF',
  border: '#DEDEE6',
  borderStrong: '#82828F',
  scrim: '#0A0A0F66',
  textPrimary: '#0A0A0F',
  textSecondary: '#3C3C4A',
  textMuted: '#646472',
  primary: '#0A0A0F',
  onPrimary: '#FFFFFF',
  positive: '#147638',
  negative: '#C62828',
  warning: '#A14A08',
  info: '#1D5FD1',
  positiveFill: '#16A34A',
  warningFill: '#D97706',
  positiveSurface: '#E3F4E9',
  negativeSurface: '#FCEAEA',
  warningSurface: '#FDF1DC',
  infoSurface: '#E6EFFD',
  series1: '#1D5FD1',
  series2: '#0D8F83',
  series3: '#7C4DE0',
  series4: '#CF3A85',
  series5: '#82828F',
};

export type Tone = 'neutral' | 'positive' | 'warning' | 'negative' | 'info';

/** `text` has 4.5 contrast on `surface`; `fill` is for rings, bars and lines only. */
export const TONE_TOKENS: Record<Tone, Record<'text' | 'fill' | 'surface', ColorToken>> = {
  neutral: { text: 'textSecondary', fill: 'borderStrong', surface: 'surfaceRaised' },
  positive: { text: 'positive', fill: 'positiveFill', surface: 'positiveSurface' },
  warning: { text: 'warning', fill: 'warningFill', surface: 'warningSurface' },
  negative: { text: 'negative', fill: 'negative', surface: 'negativeSurface' },
  info: { text: 'info', fill: 'info', surface: 'infoSurface' },
};
