import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { openTestDatabase, readRecords, seedRecords } from '@test/support/testDatabase';

import { accountTable } from '../accounts/accountTable';
import { addHoldingFromCash } from './cashFunding';
import { holdingTable } from './holdingTable';

/** Adds a holding worth 300 to an account with a balance of 5,000, and lists the cash amounts. */
async function listCashAfterAdding(existingHoldings) {
  const database = await openTestDatabase();
  await seedRecords(database, accountTable, [buildAccount({ openingBalanceCents: 500_000 })]);
  await seedRecords(database, holdingTable, existingHoldings.map(buildHolding));
  const added = buildHolding({ id: 'added', quantity: '10', typedPrice: '30', typedPriceAt: 1 });
  await database.runTransaction((writer) =>
    addHoldingFromCash(writer, added, '2027-03-18', () => 'cash'),
  );
  const holdings = await readRecords(database, holdingTable);
  return holdings.filter(({ kind }) => kind === 'cash').map(({ quantity }) => quantity);
}

test('turns the rest of the balance into cash with the first holding', async () => {
  expect(await listCashAfterAdding([])).toEqual(['4700.00']);
});

test('reduces the existing cash holding', async () => {
  expect(await listCashAfterAdding([{ kind: 'cash', quantity: '1000' }])).toEqual(['700.00']);
});

test('removes a cash holding that the new holding uses up', async () => {
  expect(await listCashAfterAdding([{ kind: 'cash', quantity: '250' }])).toEqual([]);
});

test('does not count the balance again once the account has holdings', async () => {
  expect(await listCashAfterAdding([{ symbol: 'BND' }])).toEqual([]);
});
