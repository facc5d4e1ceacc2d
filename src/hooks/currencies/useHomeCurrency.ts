import { useSettingsStore } from '@/stores/settingsStore';

/** Returns the ISO 4217 code of the currency that totals are shown in. */
export function useHomeCurrency(): string {
  return useSettingsStore((settings) => settings.homeCurrency);
}
