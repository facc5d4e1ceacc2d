import { formatMonthRange } from '@/lib/spending/monthRange';
import { buildPurchase } from '@test/support/budgetFixtures';
import { buildImportBatch } from '@test/support/importFixtures';
import { seedRecords } from '@test/support/testDatabase';
import { openTestLedger } from '@test/support/testLedger';

import { importBatchTable } from '../import/importTables';
import { readStarterBudget } from './readStarterBudget';

const CARD_PURCHASES = ['2026-10-05', '2026-11-05', '2027-02-05'].map((date) =>
  buildPurchase('fuel', 4_000, date, { accountId: 'card' }),
);

async function readStarter(transactions, batches = []) {
  const database = await openTestLedger(transactions);
  await seedRecords(database, importBatchTable, batches);
  return database.runQuery((reader) => readStarterBudget(reader, '2027-03-18', 'USD'));
}

function listMissingCardMonths({ gaps }) {
  return gaps
    .find(({ accountName }) => accountName === 'Rewards card')
    .missingRanges.map(formatMonthRange);
}

test('divides by the full months of the ledger, not those of the category', async () => {
  const { limits } = await readStarter([
    buildPurchase('fuel', 3_000, '2026-12-20'),
    buildPurchase('travel', 100_000, '2027-02-01'),
  ]);
  expect(limits).toMatchObject([
    { category: { name: 'Travel' }, amountCents: 33_333 },
    { category: { name: 'Fuel' }, amountCents: 1_000 },
  ]);
});

test('proposes no line for a category whose refunds exceed its outflows', async () => {
  const { limits } = await readStarter([buildPurchase('shopping', -3_000, '2027-02-01')]);
  expect(limits).toEqual([]);
});

test('reports uncategorized spending apart from the lines', async () => {
  const starter = await readStarter([{ date: '2027-02-01', amountCents: -2_500 }]);
  expect(starter).toMatchObject({ limits: [], uncategorizedCents: 2_500 });
});

test('names the months in which an account has no transactions', async () => {
  expect(listMissingCardMonths(await readStarter(CARD_PURCHASES))).toEqual(['Dec 2026–Jan 2027']);
});

test('does not name an empty month that an imported statement covers', async () => {
  const batch = buildImportBatch({
    accountId: 'card',
    period: { startDate: '2026-12-01', endDate: '2026-12-31' },
  });
  expect(listMissingCardMonths(await readStarter(CARD_PURCHASES, [batch]))).toEqual(['Jan 2027']);
});

test('names the missing exchange rate when all spending is in another currency', async () => {
  const starter = await readStarter([{ date: '2027-02-01', accountId: 'euro' }]);
  expect(starter.unconvertedCurrencies).toEqual(['EUR']);
});
