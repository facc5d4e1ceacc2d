import { range } from 'd3-array';
import fc from 'fast-check';

import { accountTable } from '@/data/accounts/accountTable';
import { goalTable } from '@/data/goals/goalTable';
import { transactionTable } from '@/data/transactions/transactionTable';
import type { Transaction } from '@/lib/transactions/transaction';
import { exportBytes, openDeviceStorage, restoreBytes } from '@test/support/archiveFixtures';
import { buildGoal } from '@test/support/goalFixtures';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { readRecords, seedRecords } from '@test/support/testDatabase';

async function openLedger(transactions: Transaction[], account = buildAccount()) {
  const storage = await openDeviceStorage();
  await seedRecords(storage.database, accountTable, [account]);
  await seedRecords(storage.database, transactionTable, transactions);
  return storage;
}

async function roundTripTransactions(transactions: Transaction[]) {
  const target = await openDeviceStorage();
  await restoreBytes(target, await exportBytes(await openLedger(transactions)));
  return readRecords(target.database, transactionTable);
}

afterEach(() => jest.restoreAllMocks());

test.each([0, 5_000, 5_001])('restores %i transactions identically', async (count) => {
  const transactions = range(count).map((index) =>
    buildTransaction({ id: `transaction-${index}`, note: '🏠 Café' }),
  );
  expect(await roundTripTransactions(transactions)).toEqual(transactions);
});

test('restores arbitrary text identically', async () => {
  const texts = fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), { seed: 1, numRuns: 200 });
  const transactions = [...texts, '=1+1', '"a",\r\n\\b'].map((text, index) =>
    buildTransaction({ id: `transaction-${index}`, payee: text, tags: [text] }),
  );
  expect(await roundTripTransactions(transactions)).toEqual(transactions);
});

test('restores the images that goals reference, and no others', async () => {
  const source = await openDeviceStorage();
  const imageName = await source.imageStore.saveImage(Uint8Array.of(1, 2, 3));
  await source.imageStore.saveImage(Uint8Array.of(4));
  await seedRecords(source.database, goalTable, [
    buildGoal({ imageName }),
    buildGoal({ id: 'image-not-downloaded', imageName: 'f'.repeat(64) }),
  ]);

  const target = await openDeviceStorage();
  await restoreBytes(target, await exportBytes(source));
  expect(await target.imageStore.listImageNames()).toEqual([imageName]);
});

test('leaves a tombstone for a record that the archive lacks', async () => {
  const target = await openLedger([buildTransaction({ id: 'newer' })]);
  await restoreBytes(target, await exportBytes(await openLedger([])));
  const tombstones = await target.database.runQuery((reader) =>
    reader.queryRows('SELECT recordId FROM tombstones'),
  );
  expect(tombstones).toEqual([{ recordId: 'newer' }]);
});

test('gives a restored record an updatedAt after the version that it replaces', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(5_000);
  const storage = await openLedger([]);
  await restoreBytes(storage, await exportBytes(storage));
  const rows = await storage.database.runQuery((reader) =>
    reader.queryRows('SELECT updatedAt FROM accounts'),
  );
  expect(rows).toEqual([{ updatedAt: 5_001 }]);
});

test('leaves the indexes as they were', async () => {
  const storage = await openLedger([buildTransaction()]);
  const readSchema = () =>
    storage.database.runQuery((reader) =>
      reader.queryRows('SELECT sql FROM sqlite_schema ORDER BY name'),
    );
  const originalSchema = await readSchema();
  await restoreBytes(storage, await exportBytes(storage));
  expect(await readSchema()).toEqual(originalSchema);
});

test('rolls back the earlier tables when a later write fails', async () => {
  const bytes = await exportBytes(await openLedger([buildTransaction()]));
  const target = await openLedger([], buildAccount({ id: 'kept' }));
  await target.database.runQuery((reader) =>
    reader.queryRows(`CREATE TRIGGER failInsert BEFORE INSERT ON transactions
      BEGIN SELECT raise(ABORT, 'disk full'); END`),
  );
  await expect(restoreBytes(target, bytes)).rejects.toThrow('disk full');
  expect(await readRecords(target.database, accountTable)).toEqual([buildAccount({ id: 'kept' })]);
});
