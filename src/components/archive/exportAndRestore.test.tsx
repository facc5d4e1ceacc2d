import { screen, waitFor } from '@testing-library/react-native';

import { accountTable } from '@/data/accounts/accountTable';
import { readAllRecords } from '@/data/archive/recordsByTable';
import { saveHomeCurrency } from '@/data/currencies/homeCurrency';
import { RECORD_TABLES } from '@/data/records/recordTables';
import { saveRecords } from '@/data/records/writeRecords';
import { useSettingsStore } from '@/stores/settingsStore';
import { createFakeFilePicker } from '@dev/fakes/fakeFilePicker';
import { loadSampleHousehold } from '@dev/sampleData/loadSampleHousehold';
import { exportBytes, openDeviceStorage, type DeviceStorage } from '@test/support/archiveFixtures';
import { createTestServices } from '@test/support/createTestServices';
import { buildAccount } from '@test/support/ledgerFixtures';
import { pressControl, renderApp } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

/** A price refresh would rewrite this month's holding snapshots during a comparison. */
const WITHOUT_QUOTES = { quoteSource: null };

async function readEveryTable({ database }: DeviceStorage) {
  const recordsByTable = await database.runQuery((reader) => readAllRecords(reader, RECORD_TABLES));
  return [...recordsByTable.values()].map((records) =>
    Object.fromEntries(records.map((record) => [record.id, record])),
  );
}

async function runArchiveTask(controlName: string) {
  await pressControl(controlName);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0), {
    timeout: 30_000,
  });
}

async function exportWithFakeTimers(storage: DeviceStorage) {
  const bytes = exportBytes(storage);
  await jest.runAllTimersAsync();
  return bytes;
}

async function createEmptyArchive() {
  return exportWithFakeTimers(await openDeviceStorage());
}

/** Picks `contents` for a restore on a phone that has one account. */
async function pickArchive(contents: string | Uint8Array) {
  const services = await renderApp('/settings', {
    seedDatabase: (writer) => saveRecords(writer, accountTable, [buildAccount()]),
    services: {
      ...WITHOUT_QUOTES,
      filePicker: createFakeFilePicker([{ name: 'export.zip', contents }]),
    },
  });
  await runArchiveTask('Restore');
  return services;
}

test('restores an export of the sample household identically on another phone', async () => {
  const source = { ...(await createTestServices()), ...WITHOUT_QUOTES };
  await loadSampleHousehold(source);
  await renderApp('/settings', { services: source });
  await runArchiveTask('Export');
  const [[{ contents }]] = jest.mocked(source.fileSharer.shareFile).mock.calls;
  screen.unmount();

  const target = await pickArchive(contents);
  await pressControl('Replace my data');
  expect(await readEveryTable(target)).toEqual(await readEveryTable(source));
});

test('restores the preferences and keeps the trial', async () => {
  await pickArchive(await createEmptyArchive());
  await pressControl('Replace my data');
  expect(useSettingsStore.getState()).toMatchObject({
    reminderDays: 14,
    trialStart: '2027-03-18',
  });
});

test('restores the home currency', async () => {
  const source = await openDeviceStorage();
  await source.database.runTransaction((writer) => saveHomeCurrency(writer, 'CAD'));
  await pickArchive(await exportWithFakeTimers(source));
  await pressControl('Replace my data');
  expect(screen.getByText('Totals in CAD')).toBeVisible();
});

test('changes nothing when the confirmation is cancelled', async () => {
  const { database } = await pickArchive(await createEmptyArchive());
  await pressControl('Cancel');
  expect(await readRecords(database, accountTable)).toEqual([buildAccount()]);
});

test('names a truncated archive and changes nothing', async () => {
  const { database } = await pickArchive((await createEmptyArchive()).slice(0, -30));
  expect(screen.getByText(/incomplete or damaged/)).toBeVisible();
  expect(await readRecords(database, accountTable)).toEqual([buildAccount()]);
});

test('names a foreign file and changes nothing', async () => {
  const { database } = await pickArchive('Date,Amount');
  expect(screen.getByText(/isn’t a Longtally export/)).toBeVisible();
  expect(await readRecords(database, accountTable)).toEqual([buildAccount()]);
});

test('reports an export that cannot be written', async () => {
  const fileSharer = { shareFile: () => Promise.reject(new Error('disk full')) };
  await renderApp('/settings', { services: { fileSharer } });
  await runArchiveTask('Export');
  expect(screen.getByText(/export didn’t finish/)).toBeVisible();
});
