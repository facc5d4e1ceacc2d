import { useHomeCurrencyStore } from '@/stores/homeCurrencyStore';

/** Returns the ISO 4217 code of the currency that totals are shown in. */
export function useHomeCurrency(): string {
  return useHomeCurrencyStore((state) => state.homeCurrency);
}
