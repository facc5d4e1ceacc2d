import { buildHolding, readSnapshotValues } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { openTestDatabase, seedRecords } from '@test/support/testDatabase';

import { accountTable } from '../accounts/accountTable';
import { editHoldings } from './editHoldings';
import { holdingTable } from './holdingTable';

const CASH = buildHolding({ id: 'cash', accountId: 'brokerage', kind: 'cash', quantity: '100' });
const OTHER_CASH = { ...CASH, id: 'other-cash', accountId: 'ira', quantity: '50' };

/** Applies `edit` to two accounts that hold 100 and 50, and returns the snapshots that it wrote. */
async function applyEdit(edit) {
  const database = await openTestDatabase();
  const accounts = ['brokerage', 'ira'].map((id) => buildAccount({ id, type: 'investment' }));
  await seedRecords(database, accountTable, accounts);
  await seedRecords(database, holdingTable, [CASH, OTHER_CASH]);
  await database.runTransaction((writer) => editHoldings(writer, edit, '2027-03-18'));
  return readSnapshotValues(database);
}

test('records a snapshot of the edited account only', async () => {
  expect(await applyEdit({ savedHoldings: [{ ...CASH, quantity: '200' }] })).toEqual({
    'brokerage:2027-03': 20_000,
  });
});

test('marks the month in which the last holding is deleted', async () => {
  expect(await applyEdit({ deletedIds: ['cash'] })).toEqual({ 'brokerage:2027-03': null });
});

test('records both accounts when a holding moves', async () => {
  expect(await applyEdit({ savedHoldings: [{ ...CASH, accountId: 'ira' }] })).toEqual({
    'brokerage:2027-03': null,
    'ira:2027-03': 15_000,
  });
});
