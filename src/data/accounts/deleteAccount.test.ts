import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { openTestDatabase, readRecords } from '@test/support/testDatabase';

import { holdingTable } from '../holdings/holdingTable';
import { recordEditedSnapshots } from '../net-worth/recordHoldingSnapshots';
import { RECORD_TABLES } from '../records/recordTables';
import { saveRecords } from '../records/writeRecords';
import { transactionTable } from '../transactions/transactionTable';
import { accountTable } from './accountTable';
import { setAccountBalance } from './balances';
import { deleteAccount } from './deleteAccount';

async function saveAccountWithRecords(writer, id) {
  await saveRecords(writer, accountTable, [buildAccount({ id })]);
  await saveRecords(writer, transactionTable, [buildTransaction({ id, accountId: id })]);
  await saveRecords(writer, holdingTable, [buildHolding({ id, accountId: id })]);
  await setAccountBalance(writer, id, '2027-03-01', 500);
  await recordEditedSnapshots(writer, new Set([id]), '2027-03-18');
}

test('deletes every record of the account and none of another', async () => {
  const database = await openTestDatabase();
  const readAllRecords = () =>
    Promise.all(RECORD_TABLES.map((table) => readRecords(database, table)));
  await database.runTransaction((writer) => saveAccountWithRecords(writer, 'kept'));
  const expectedRecords = await readAllRecords();
  await database.runTransaction((writer) => saveAccountWithRecords(writer, 'deleted'));

  await database.runTransaction((writer) => deleteAccount(writer, 'deleted'));

  expect(await readAllRecords()).toEqual(expectedRecords);
});
