import { budgetTable } from '@/data/budgets/budgetTable';
import type { SqlWriter } from '@/data/database/database';
import { saveRecords } from '@/data/records/writeRecords';
import { buildBudget, type Budget } from '@/lib/budgets/budget';
import {
  DEFAULT_CATEGORIES,
  getDefaultCategoryId,
  type DefaultCategoryKey,
} from '@/lib/categories/defaultCategories';
import { UNCATEGORIZED, type MonthlyTotal } from '@/lib/spending/cashFlow';
import type { Transaction } from '@/lib/transactions/transaction';
import type { YearlyBill } from '@/lib/yearly-bills/yearlyBill';

import { saveTestLedger } from './testLedger';

/** @param key - `null` for uncategorized. */
export function buildTotal(
  key: DefaultCategoryKey | null,
  amountCents: number,
  month = '2027-03',
): MonthlyTotal {
  const category = DEFAULT_CATEGORIES.find(({ id }) => key && id === getDefaultCategoryId(key));
  return { category: category ?? UNCATEGORIZED, amountCents, month, detail: '' };
}

export function buildPurchase(
  key: DefaultCategoryKey,
  spentCents: number,
  date = '2027-03-10',
  overrides: Partial<Transaction> = {},
): Partial<Transaction> {
  return { categoryId: getDefaultCategoryId(key), amountCents: -spentCents, date, ...overrides };
}

export function buildSalary(amountCents: number, date = '2027-03-01'): Partial<Transaction> {
  return { categoryId: getDefaultCategoryId('salary'), payee: 'Payroll', amountCents, date };
}

export function buildTestBudget(
  year: number,
  limits: Partial<Record<DefaultCategoryKey, number>>,
): Budget {
  const lines = Object.entries(limits).map(([key, monthlyCents]) => ({
    categoryId: getDefaultCategoryId(key as DefaultCategoryKey),
    monthlyCents,
  }));
  return buildBudget(year, lines);
}

export function buildYearlyBill(overrides: Partial<YearlyBill> = {}): YearlyBill {
  return {
    id: 'bill-1',
    name: 'Car insurance',
    amountCents: 132_000,
    dueMonth: 4,
    categoryId: null,
    ...overrides,
  };
}

/** Returns a `seedDatabase` function that saves the test ledger and `budgets`. */
export function createLedgerSeed(
  transactions: Partial<Transaction>[],
  budgets: Budget[] = [],
): (writer: SqlWriter) => Promise<void> {
  return async (writer) => {
    await saveTestLedger(writer, transactions);
    await saveRecords(writer, budgetTable, budgets);
  };
}
