import { create } from 'zustand';

import { readHomeCurrency } from '@/data/currencies/homeCurrency';
import { householdTable } from '@/data/currencies/householdTable';
import type { Database } from '@/data/database/database';
import { DEFAULT_HOME_CURRENCY } from '@/lib/currencies/household';

/** A read-only cache of the household record, so that formatting an amount needs no query. */
export const useHomeCurrencyStore = create<{ homeCurrency: string }>()(() => ({
  homeCurrency: DEFAULT_HOME_CURRENCY,
}));

async function loadHomeCurrency(database: Database): Promise<void> {
  useHomeCurrencyStore.setState({ homeCurrency: await database.runQuery(readHomeCurrency) });
}

/** Loads the home currency now, and after each edit, pull, restore or erase that changes it. */
export async function trackHomeCurrency(database: Database): Promise<void> {
  await loadHomeCurrency(database);
  database.subscribeToChanges((tableNames) => {
    if (tableNames.includes(householdTable.name)) void loadHomeCurrency(database);
  });
}
