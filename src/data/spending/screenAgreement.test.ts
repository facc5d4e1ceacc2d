import { sum } from 'd3-array';
import fc from 'fast-check';

import { buildExchangeRate } from '@/lib/currencies/exchangeRate';
import { sumCents, sumGroupCents } from '@/lib/spending/cashFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';
import { buildTotalFilter } from '@/lib/spending/totalFilter';
import { buildTestBudget } from '@test/support/budgetFixtures';
import { seedRecords } from '@test/support/testDatabase';
import { openTestLedger } from '@test/support/testLedger';

import { readBudgetMonth } from '../budgets/budgetQueries';
import { budgetTable } from '../budgets/budgetTable';
import { exchangeRateTable } from '../currencies/exchangeRateTable';
import { readReport } from '../insights/readReport';
import { readMoneyFlow } from '../money-flow/readMoneyFlow';
import { listCurrencyTotals } from '../transactions/transactionTotals';

const MONTH = '2027-01';
const SPENDING_IDS = ['category-housing', 'category-groceries', 'category-fuel', 'category-dining'];
const OTHER_IDS = ['category-salary', 'category-cardPayment', 'deleted', null];

// A positive amount in a spending category is a refund.
const partArbitrary = fc.record({
  amountCents: fc.integer({ min: -90_000, max: 40_000 }),
  categoryId: fc.constantFrom(...SPENDING_IDS, ...OTHER_IDS),
  tags: fc.subarray(['kids', 'trip', 'work']),
});

const transactionArbitrary = fc
  .record({
    accountId: fc.constantFrom('account-1', 'card', 'loan', 'euro'),
    date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-15', '2027-01-31', '2027-02-01'),
    isTransfer: fc.constantFrom(false, false, false, true),
    parts: fc.array(partArbitrary, { minLength: 1, maxLength: 3 }),
  })
  .map(({ parts, ...fields }) => ({
    ...fields,
    ...parts[0],
    amountCents: sumCents(parts),
    splits: parts.length > 1 ? parts : null,
  }));

async function readScreens(reader) {
  const filter = buildTotalFilter('spending', buildSingleMonthRange(MONTH));
  return {
    // The Dashboard and the Budget tab both show this result.
    budget: await readBudgetMonth(reader, MONTH, 'USD'),
    report: await readReport(reader, { firstMonth: '2026-12', lastMonth: '2027-02' }, 'USD'),
    flow: await readMoneyFlow(reader, MONTH, 'USD'),
    listedTotals: await listCurrencyTotals(reader, filter),
  };
}

function checkRandomLedgers(checkScreens, euroRates = ['1.0837', '0.006731', null]) {
  const property = fc.asyncProperty(
    fc.array(transactionArbitrary, { maxLength: 60, size: 'max' }),
    fc.constantFrom(...euroRates),
    async (transactions, euroRate) => {
      const database = await openTestLedger(transactions);
      const rates = euroRate ? [buildExchangeRate('EUR', 'USD', euroRate)] : [];
      await seedRecords(database, exchangeRateTable, rates);
      await seedRecords(database, budgetTable, [buildTestBudget(2027, { groceries: 50_000 })]);
      checkScreens(await database.runQuery(readScreens), transactions);
    },
  );
  return fc.assert(property, { seed: 20_270_107, numRuns: 40 });
}

/** Applies the spending rule to each part without SQL, at 2 dollars per euro. */
function calculateExpectedSpending(transactions) {
  return sum(transactions, (transaction) => {
    const { accountId, date, isTransfer, splits } = transaction;
    if (isTransfer || !date.startsWith(MONTH)) return 0;
    const spendingParts = (splits ?? [transaction]).filter(({ categoryId, amountCents }) => {
      if (categoryId !== null && categoryId !== 'deleted') return SPENDING_IDS.includes(categoryId);
      return accountId === 'card' || (accountId !== 'loan' && amountCents < 0);
    });
    return -sumCents(spendingParts) * (accountId === 'euro' ? 2 : 1);
  });
}

test('Dashboard, Budgets, Reports and Money Flow agree on a month to the cent', () =>
  checkRandomLedgers(({ budget, report, flow }) => {
    const totals = {
      spendingCents: budget.spentCents,
      incomeCents: sumCents(budget.cashFlow.income),
    };
    expect([report.months[1], flow]).toMatchObject([totals, totals]);
  }));

test('spending equals a calculation without SQL', () =>
  checkRandomLedgers(
    ({ budget }, transactions) => {
      expect(budget.spentCents).toBe(calculateExpectedSpending(transactions));
    },
    ['2'],
  ));

test('the transactions behind the spending total add up to it', () =>
  checkRandomLedgers(
    ({ budget, listedTotals }) => {
      expect(sum(listedTotals, (total) => total.outflowCents - total.inflowCents)).toBe(
        budget.spentCents,
      );
    },
    ['1'],
  ));

test('the budget groups and uncategorized spending add up to the total', () =>
  checkRandomLedgers(({ budget }) => {
    const groupCents = sum(budget.groups, ({ spentCents }) => spentCents);
    expect(groupCents + sumGroupCents(budget.unbudgeted, 'uncategorized')).toBe(budget.spentCents);
  }));

test('the reports by category and by month have the same total', () =>
  checkRandomLedgers(({ report }) => {
    expect(sumCents(report.categories.spending)).toBe(
      sum(report.months, (month) => month.spendingCents),
    );
  }));

test('the flow in equals the flow out', () =>
  checkRandomLedgers(({ flow }) => {
    expect(sumCents(flow.sources)).toBe(sumCents(flow.destinations));
  }));

test('the tags of each category add up to it', () =>
  checkRandomLedgers(({ flow }) => {
    const categories = flow.destinations.filter(({ tags }) => tags);
    expect(categories.map(({ tags }) => sumCents(tags))).toEqual(
      categories.map(({ amountCents }) => amountCents),
    );
  }));
