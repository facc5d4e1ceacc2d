import { buildImportBatch } from '@test/support/importFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { openTestDatabase, seedRecords } from '@test/support/testDatabase';

import { accountTable } from '../accounts/accountTable';
import { listDueImportReminders } from './importReminders';
import { importBatchTable } from './importTables';

const MARCH_1_BATCH = buildImportBatch({ createdAt: new Date(2027, 2, 1, 23).getTime() });

async function listReminders(today, batches, account = buildAccount()) {
  const database = await openTestDatabase();
  await seedRecords(database, accountTable, [account]);
  await seedRecords(database, importBatchTable, batches);
  return database.runQuery((reader) => listDueImportReminders(reader, today, 30));
}

test('lists an account whose last import is older than reminderDays', async () => {
  expect(await listReminders('2027-04-01', [MARCH_1_BATCH])).toMatchObject([
    { account: { id: 'account-1' }, lastImportDate: '2027-03-01', daysSinceImport: 31 },
  ]);
});

test('omits an account imported exactly reminderDays ago', async () => {
  expect(await listReminders('2027-03-31', [MARCH_1_BATCH])).toEqual([]);
});

test('measures from the latest batch', async () => {
  const laterBatch = buildImportBatch({ id: 'later', createdAt: new Date(2027, 2, 20).getTime() });

  expect(await listReminders('2027-04-01', [MARCH_1_BATCH, laterBatch])).toEqual([]);
});

test('omits an account that was never imported', async () => {
  expect(await listReminders('2027-04-01', [])).toEqual([]);
});

test('omits an archived account', async () => {
  const account = buildAccount({ isArchived: true });

  expect(await listReminders('2027-04-01', [MARCH_1_BATCH], account)).toEqual([]);
});
