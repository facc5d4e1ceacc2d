import { range, sum } from 'd3-array';

import type { SqlWriter } from '@/data/database/database';
import { merchantRuleTable } from '@/data/merchants/merchantRuleTable';
import { saveRecords } from '@/data/records/writeRecords';
import { transactionTable } from '@/data/transactions/transactionTable';
import { getDefaultCategoryId, type DefaultCategoryKey } from '@/lib/categories/defaultCategories';
import {
  addDaysToDate,
  getMonthOfDate,
  listMonths,
  type CalendarDate,
} from '@/lib/dates/calendarDate';
import { createMerchantRule } from '@/lib/merchants/merchantRule';
import { parsePayee } from '@/lib/merchants/parsePayee';
import { createTransaction, type Transaction } from '@/lib/transactions/transaction';

import { getFirstSampleMonth, SAMPLE_ACCOUNTS } from './accounts';
import { createSeededRandom, type SeededRandom } from './seededRandom';
import {
  CARD_ROWS,
  CHECKING_ROWS,
  PURCHASE_PATTERNS,
  UNCATEGORIZED_ROWS,
  YEARLY_ROWS,
} from './transactionSchedule';

const { brokerage, card, checking, mortgage, savings, travelSavings } = SAMPLE_ACCOUNTS;
const RECENT_MONTH_COUNT = 4;

type MonthRow = Pick<Transaction, 'accountId' | 'payee' | 'amountCents'> &
  Partial<Transaction> & { day: number };

function buildRow(
  account: { id: string },
  day: number,
  payee: string,
  category: DefaultCategoryKey,
  amountCents: number,
): MonthRow {
  const tags = category === 'travel' ? ['vacation'] : [];
  return {
    accountId: account.id,
    day,
    payee,
    amountCents,
    tags,
    categoryId: getDefaultCategoryId(category),
  };
}

function drawScheduledRows(
  random: SeededRandom,
  account: { id: string },
  rows: typeof CARD_ROWS = [],
): MonthRow[] {
  return rows.map(([day, payee, category, cents]) =>
    buildRow(
      account,
      day,
      payee,
      category,
      Array.isArray(cents) ? random.drawInteger(...cents) : cents,
    ),
  );
}

function drawPurchases(random: SeededRandom, isRecent: boolean): MonthRow[] {
  return PURCHASE_PATTERNS.flatMap(
    ({ payee, category, cents, tags = [], monthlyCount, recentMonthlyCount = monthlyCount }) => {
      const count = isRecent ? recentMonthlyCount : monthlyCount;
      return range(count).map((index) => {
        const day = Math.ceil((index * 28 + random.drawInteger(1, 28)) / count);
        return { ...buildRow(card, day, payee, category, -random.drawInteger(...cents)), tags };
      });
    },
  );
}

function drawSplitPurchase(random: SeededRandom): MonthRow {
  const splits = (['groceries', 'household'] as const).map((category) => ({
    amountCents: -random.drawInteger(1_800, 4_400),
    categoryId: getDefaultCategoryId(category),
    tags: [],
  }));
  const amountCents = sum(splits, (part) => part.amountCents);
  return { accountId: card.id, day: 5, payee: 'Corner General', amountCents, splits };
}

function buildTransferRows(
  day: number,
  destination: { id: string; name: string },
  amountCents: number,
): MonthRow[] {
  const [noun, category] =
    destination === card
      ? (['Payment', 'cardPayment'] as const)
      : (['Transfer', 'transfer'] as const);
  return [
    buildRow(checking, day, `${noun} to ${destination.name}`, category, -amountCents),
    buildRow(destination, day, `${noun} from ${checking.name}`, category, amountCents),
  ].map((row) => ({ ...row, isTransfer: true }));
}

function generateMonthlyTransactions(today: CalendarDate): Transaction[] {
  const random = createSeededRandom(1_807_331);
  const months = listMonths(getFirstSampleMonth(today), getMonthOfDate(today));
  let cardDebtCents = -card.openingBalanceCents;

  return months.flatMap((month, monthIndex) => {
    const cardRows = [
      ...drawScheduledRows(random, card, CARD_ROWS),
      ...drawScheduledRows(random, card, YEARLY_ROWS[Number(month.slice(5))]),
      ...drawPurchases(random, monthIndex >= months.length - RECENT_MONTH_COUNT),
      drawSplitPurchase(random),
    ];
    if (monthIndex % 4 === 3) {
      cardRows.push(
        buildRow(card, 28, 'Thistle & Thread', 'shopping', random.drawInteger(2_000, 4_200)),
      );
    }
    const rows = [
      ...drawScheduledRows(random, checking, CHECKING_ROWS),
      ...cardRows,
      buildRow(mortgage, 2, 'Principal payment', 'transfer', 61_000 + monthIndex * 215),
      buildRow(savings, 28, 'Interest earned', 'interest', 2_600 + monthIndex * 121),
      ...buildTransferRows(16, savings, 40_000),
      ...buildTransferRows(16, travelSavings, 15_000),
      ...buildTransferRows(18, brokerage, 150_000),
      ...buildTransferRows(24, card, cardDebtCents),
    ];
    cardDebtCents = -sum(cardRows, (row) => row.amountCents);

    const formatId = (rowIndex: number): string => `sample-transaction-${month}-${rowIndex}`;
    return rows.map(({ day, ...fields }, rowIndex) =>
      createTransaction({
        id: formatId(rowIndex),
        // The inflow of a transfer directly follows its outflow.
        transferPeerId: fields.isTransfer
          ? formatId(rowIndex - Math.sign(fields.amountCents))
          : null,
        date: `${month}-${String(day).padStart(2, '0')}`,
        ...fields,
      }),
    );
  });
}

export async function saveSampleTransactions(
  writer: SqlWriter,
  today: CalendarDate,
): Promise<void> {
  const uncategorizedTransactions = UNCATEGORIZED_ROWS.map(([daysAgo, payee, amountCents], index) =>
    createTransaction({
      id: `sample-uncategorized-${index}`,
      accountId: card.id,
      date: addDaysToDate(today, -daysAgo),
      payee,
      amountCents,
    }),
  );
  const pastTransactions = generateMonthlyTransactions(today).filter(({ date }) => date <= today);
  await saveRecords(writer, transactionTable, [...uncategorizedTransactions, ...pastTransactions]);

  const rules = PURCHASE_PATTERNS.map(({ payee, category, tags = [] }) =>
    createMerchantRule(parsePayee(payee).pattern, {
      categoryId: getDefaultCategoryId(category),
      tags,
    }),
  );
  await saveRecords(writer, merchantRuleTable, rules);
}
