import { insertDefaultCategories } from '@/data/categories/categoryWrites';
import type { Services } from '@/services/services';
import { loadAppLock } from '@/stores/appLockStore';
import { useCalculatorStore } from '@/stores/calculatorStore';
import { trackHomeCurrency } from '@/stores/homeCurrencyStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** Loads what the first screen needs. It runs behind the splash screen. */
export async function initializeApp(services: Services): Promise<Services> {
  await useSettingsStore.persist.rehydrate();
  await loadAppLock(services.deviceLock);
  await services.database.runTransaction(insertDefaultCategories);
  await trackHomeCurrency(services.database);
  await useCalculatorStore.persist.rehydrate();
  return services;
}
