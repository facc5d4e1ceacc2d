import { useEffect } from 'react';

import { useSettingsStore } from '@/stores/settingsStore';

import { useServices } from './useServices';

/** Applies the theme setting to the system's pickers and dialogs. */
export function useSystemAppearance(): void {
  const { appearance } = useServices();
  const theme = useSettingsStore((settings) => settings.theme);
  useEffect(() => {
    appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [appearance, theme]);
}
