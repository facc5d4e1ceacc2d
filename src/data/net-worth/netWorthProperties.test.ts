import { sum } from 'd3-array';
import fc from 'fast-check';

import { accountSchema } from '@/lib/accounts/account';
import { groupAccounts } from '@/lib/accounts/groupAccounts';
import { buildExchangeRate } from '@/lib/currencies/exchangeRate';
import { addDaysToDate, getLastDateOfMonth } from '@/lib/dates/calendarDate';
import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { openTestDatabase } from '@test/support/testDatabase';

import { accountTable } from '../accounts/accountTable';
import { balanceCheckpointTable } from '../accounts/balanceCheckpointTable';
import { exchangeRateTable } from '../currencies/exchangeRateTable';
import { holdingTable } from '../holdings/holdingTable';
import { RECORD_TABLES } from '../records/recordTables';
import { saveRecords } from '../records/writeRecords';
import { transactionTable } from '../transactions/transactionTable';
import { readNetWorth } from './readNetWorth';

const TODAY = '2027-03-18';
const RUN_OPTIONS = { seed: 20_270_318, numRuns: 50 };

// The dates reach 20 days past TODAY.
const datedAmount = fc.record({
  date: fc.integer({ min: -150, max: 20 }).map((dayCount) => addDaysToDate(TODAY, dayCount)),
  amountCents: fc.integer({ min: -50_000_000, max: 50_000_000 }),
});
const accountModel = fc.record({
  type: fc.constantFrom(...accountSchema.shape.type.options),
  currency: fc.constantFrom('USD', 'USD', 'EUR', 'GBP'),
  isArchived: fc.boolean(),
  /** The first is the opening balance. */
  checkpoints: fc.uniqueArray(datedAmount, {
    minLength: 1,
    maxLength: 4,
    selector: ({ date }) => date,
  }),
  transactions: fc.array(datedAmount, { maxLength: 12 }),
  holdings: fc.array(
    fc.record({
      kind: fc.constantFrom('stock', 'etf', 'option', 'crypto'),
      quantityThousandths: fc.integer({ min: 1, max: 900_000 }),
      priceThousandths: fc.integer({ min: 1, max: 900_000 }),
    }),
    { maxLength: 2 },
  ),
});
// GBP never has a rate.
const householdModel = fc.record({
  accounts: fc.array(accountModel, { maxLength: 7 }),
  euroRateThousandths: fc.integer({ min: 500, max: 2_000 }),
});

let database;

beforeAll(async () => {
  database = await openTestDatabase();
});

async function saveAccountModel(
  writer,
  accountId,
  { checkpoints, transactions, holdings, ...fields },
) {
  const saveRows = (table, rows) =>
    saveRecords(
      writer,
      table,
      rows.map((row, index) => ({ ...row, id: `${accountId}:${index}`, accountId })),
    );
  const [{ date: openingDate, amountCents: openingBalanceCents }, ...updates] = checkpoints;

  await saveRecords(writer, accountTable, [
    buildAccount({ ...fields, id: accountId, openingDate, openingBalanceCents }),
  ]);
  await saveRows(
    balanceCheckpointTable,
    updates.map(({ date, amountCents }) => ({ date, balanceCents: amountCents })),
  );
  await saveRows(transactionTable, transactions.map(buildTransaction));
  await saveRows(
    holdingTable,
    holdings.map(({ kind, quantityThousandths, priceThousandths }) =>
      buildHolding({
        kind,
        quantity: (quantityThousandths / 1_000).toFixed(3),
        typedPrice: (priceThousandths / 1_000).toFixed(3),
        typedPriceAt: 1,
      }),
    ),
  );
}

function readHouseholdNetWorth({ accounts, euroRateThousandths }) {
  return database.runTransaction(async (writer) => {
    for (const { name } of RECORD_TABLES)
      await writer.executeStatement(name, `DELETE FROM ${name}`);
    const euroRate = buildExchangeRate('EUR', 'USD', (euroRateThousandths / 1_000).toFixed(3));
    await saveRecords(writer, exchangeRateTable, [euroRate]);
    for (const [index, account] of accounts.entries())
      await saveAccountModel(writer, String(index), account);
    return readNetWorth(writer, TODAY, 'USD');
  });
}

/** Divides BigInts, rounding half away from zero. */
function divideAndRound(dividend, divisor) {
  return Number((dividend + (dividend < 0n ? -divisor : divisor) / 2n) / divisor);
}

function calculateExpectedBalance({ checkpoints, transactions }, endDate) {
  const sorted = [...checkpoints].sort((left, right) => left.date.localeCompare(right.date));
  const checkpoint = sorted.findLast(({ date }) => date <= endDate) ?? sorted[0];
  const centsThroughEnd = sum(transactions, (row) => (row.date <= endDate ? row.amountCents : 0));
  const centsBeforeCheckpoint = sum(transactions, (row) =>
    row.date < checkpoint.date ? row.amountCents : 0,
  );
  return checkpoint.amountCents + centsThroughEnd - centsBeforeCheckpoint;
}

function calculateExpectedValue(account) {
  if (account.holdings.length === 0) return calculateExpectedBalance(account, TODAY);
  return sum(account.holdings, ({ kind, quantityThousandths, priceThousandths }) =>
    divideAndRound(
      BigInt(quantityThousandths * priceThousandths),
      kind === 'option' ? 100n : 10_000n,
    ),
  );
}

test('net worth equals the sum of the rows of the Accounts list', () =>
  fc.assert(
    fc.asyncProperty(householdModel, async (household) => {
      const { accounts, current } = await readHouseholdNetWorth(household);
      const rows = groupAccounts(accounts).flatMap((group) => group.accounts);

      expect(current.valueCents).toBe(sum(rows, (row) => row.homeValueCents));
    }),
    RUN_OPTIONS,
  ));

test('net worth equals an independent total in integer arithmetic', () =>
  fc.assert(
    fc.asyncProperty(householdModel, async (household) => {
      const rateThousandths = { USD: 1_000n, EUR: BigInt(household.euroRateThousandths), GBP: 0n };
      const expectedCents = sum(household.accounts, (account) =>
        divideAndRound(
          BigInt(calculateExpectedValue(account)) * rateThousandths[account.currency],
          1_000n,
        ),
      );

      expect((await readHouseholdNetWorth(household)).current.valueCents).toBe(expectedCents);
    }),
    RUN_OPTIONS,
  ));

test('each past month of an account has its balance on the last day of that month', () =>
  fc.assert(
    fc.asyncProperty(householdModel, async (household) => {
      for (const { account, monthlyValues } of (await readHouseholdNetWorth(household)).accounts) {
        for (const { month, valueCents } of monthlyValues.slice(0, -1)) {
          const model = household.accounts[account.id];
          expect(valueCents).toBe(calculateExpectedBalance(model, getLastDateOfMonth(month)));
        }
      }
    }),
    RUN_OPTIONS,
  ));
