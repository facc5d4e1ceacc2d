import { buildAccount } from '@test/support/ledgerFixtures';
import { openTestDatabase, readRecords, seedRecords } from '@test/support/testDatabase';

import { accountTable } from '../accounts/accountTable';
import { saveRecords } from '../records/writeRecords';

function runFailingTransaction(database) {
  return database.runTransaction(async (writer) => {
    await saveRecords(writer, accountTable, [buildAccount()]);
    throw new Error('write failed');
  });
}

test('rejects with the error of a failed transaction', async () => {
  await expect(runFailingTransaction(await openTestDatabase())).rejects.toThrow('write failed');
});

test('hides the rows of a failing transaction from a concurrent query', async () => {
  const database = await openTestDatabase();
  runFailingTransaction(database).catch(() => undefined);

  expect(await readRecords(database, accountTable)).toEqual([]);
});

test('commits both of two overlapping transactions', async () => {
  const database = await openTestDatabase();
  await Promise.all(
    ['a', 'b'].map((id) => seedRecords(database, accountTable, [buildAccount({ id })])),
  );

  expect(await readRecords(database, accountTable)).toHaveLength(2);
});

test('reports the changed tables after a commit', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);
  await seedRecords(database, accountTable, [buildAccount()]);

  expect(listener).toHaveBeenCalledWith(expect.arrayContaining(['accounts']));
});
