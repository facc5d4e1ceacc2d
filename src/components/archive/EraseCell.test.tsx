import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { accountTable } from '@/data/accounts/accountTable';
import type { Database } from '@/data/database/database';
import { saveRecords } from '@/data/records/writeRecords';
import { updateCalculator } from '@/stores/calculatorStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { createFakeCloudStore, type FakeCloudStore } from '@dev/fakes/cloud/fakeCloudStore';
import { buildAccount } from '@test/support/ledgerFixtures';
import { pressControl, renderApp } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

let cloudStore: FakeCloudStore;

beforeEach(() => {
  cloudStore = createFakeCloudStore();
});

function renderEndedTrial() {
  return renderApp('/settings', {
    services: { cloudStore },
    settings: { trialStart: '2027-01-01' },
    async seedDatabase(writer) {
      await saveRecords(writer, accountTable, [buildAccount()]);
      await writer.executeStatement('quotes', "INSERT INTO quotes VALUES ('VTI', '300', 0)");
    },
  });
}

async function eraseEverything() {
  await pressControl('Erase all data');
  await pressControl('This phone and iCloud');
  await pressControl('Erase everything');
}

function listNonEmptyTables(database: Database) {
  return database.runQuery(async (reader) => {
    const tables = await reader.queryRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const selects = tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name}`);
    return reader.queryRows(`${selects.join(' UNION ')} ORDER BY 1`);
  });
}

function hasCloudAccount() {
  return cloudStore.listStoredRecords().some(({ tableName }) => tableName === 'accounts');
}

test('leaves only the default categories and the change counter', async () => {
  const { database } = await renderEndedTrial();
  await eraseEverything();
  expect(await listNonEmptyTables(database)).toEqual([
    { name: 'categories' },
    { name: 'changeCounter' },
  ]);
});

test('deletes the cloud copy', async () => {
  await renderEndedTrial();
  expect(hasCloudAccount()).toBe(true);
  await eraseEverything();
  expect(hasCloudAccount()).toBe(false);
});

test('deletes images', async () => {
  const { imageStore } = await renderEndedTrial();
  await imageStore.saveImage(Uint8Array.of(1));
  await eraseEverything();
  expect(await imageStore.listImageNames()).toEqual([]);
});

test('deletes the stored calculator inputs', async () => {
  await renderEndedTrial();
  updateCalculator('loan', { edits: { amount: 987_654 } });
  await eraseEverything();
  expect(await AsyncStorage.getItem('calculators')).not.toContain('987654');
});

test('deletes cached simulation results', async () => {
  await renderEndedTrial();
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const cacheOptions = { gcTime: Infinity, meta: { readsDatabase: false } };
  await client.fetchQuery({ ...cacheOptions, queryKey: ['simulation'], queryFn: () => 0.85 });
  await eraseEverything();
  expect(client.getQueryData(['simulation'])).toBeUndefined();
});

test('does not restart the trial', async () => {
  await renderEndedTrial();
  await eraseEverything();
  expect(useSettingsStore.getState().trialStart).toBe('2027-01-01');
});

test('keeps the phone’s data when the cloud copy cannot be deleted', async () => {
  const { database } = await renderEndedTrial();
  cloudStore.setConditions({ outage: 'unreachable' });
  await eraseEverything();
  expect(screen.getByText(/this phone wasn’t erased/)).toBeOnTheScreen();
  expect(await readRecords(database, accountTable)).toEqual([buildAccount()]);
});

test('keeps the cloud copy when erasing this phone only', async () => {
  const { database } = await renderEndedTrial();
  await pressControl('Erase all data');
  await pressControl('This phone only');
  await pressControl('Erase from this phone');
  expect(await readRecords(database, accountTable)).toEqual([]);
  expect(hasCloudAccount()).toBe(true);
});

test('warns that a phone that never synced has the only copy', async () => {
  cloudStore.setConditions({ accountId: null });
  await renderEndedTrial();
  await pressControl('Erase all data');
  await pressControl('This phone only');
  expect(screen.getByText(/will be lost for good/)).toBeOnTheScreen();
});
