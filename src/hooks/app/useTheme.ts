import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/colors';

interface Theme {
  colorScheme: 'dark' | 'light';
  colors: ThemeColors;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
