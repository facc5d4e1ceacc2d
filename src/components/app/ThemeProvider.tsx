import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, THEMES } from '@/hooks/app/useTheme';
import { useSettingsStore } from '@/stores/settingsStore';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[themeSetting === 'system' ? systemScheme : themeSetting];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
