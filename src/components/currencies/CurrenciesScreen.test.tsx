import { screen } from '@testing-library/react-native';

import { readHomeCurrency, saveHomeCurrency } from '@/data/currencies/homeCurrency';
import { saveRecords } from '@/data/records/writeRecords';
import { roadmapColumnTable } from '@/data/roadmap/roadmapColumnTable';
import { createFakeCloudStore } from '@dev/fakes/cloud/fakeCloudStore';
import { buildRoadmapColumn, saveGoalWithAccount } from '@test/support/goalFixtures';
import { renderApp, selectOption } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/sync/testDevice';

test('stores the chosen home currency as a record', async () => {
  const { database } = await renderApp('/settings/currencies');
  await selectOption('Home currency', 'EUR');
  expect(await database.runQuery(readHomeCurrency)).toBe('EUR');
});

test('starts with the stored home currency', async () => {
  await renderApp('/settings', { seedDatabase: (writer) => saveHomeCurrency(writer, 'EUR') });
  expect(screen.getByText('Totals in EUR')).toBeVisible();
});

test('pulls the home currency after a reinstall', async () => {
  const cloudStore = createFakeCloudStore();
  const previousDevice = await createTestDevice(cloudStore);
  await previousDevice.database.runTransaction((writer) => saveHomeCurrency(writer, 'EUR'));
  await previousDevice.syncNow();

  await renderApp('/settings', { services: { cloudStore } });

  expect(screen.getByText('Totals in EUR')).toBeVisible();
});

test('offers a rate for the currency of a goal', async () => {
  await renderApp('/settings/currencies', {
    seedDatabase: (writer) => saveGoalWithAccount(writer, { currency: 'GBP' }),
  });
  expect(screen.getByRole('button', { name: /British pound/i })).toBeVisible();
});

test('offers a euro household a rate for the currency of its Roadmap', async () => {
  await renderApp('/settings/currencies', {
    async seedDatabase(writer) {
      await saveHomeCurrency(writer, 'EUR');
      await saveRecords(writer, roadmapColumnTable, [buildRoadmapColumn()]);
    },
  });
  expect(screen.getByRole('button', { name: /US dollar/i })).toBeVisible();
});
