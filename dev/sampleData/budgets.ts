import { range } from 'd3-array';

import { budgetTable } from '@/data/budgets/budgetTable';
import type { SqlWriter } from '@/data/database/database';
import { saveRecords } from '@/data/records/writeRecords';
import { buildBudget } from '@/lib/budgets/budget';
import { getDefaultCategoryId, type DefaultCategoryKey } from '@/lib/categories/defaultCategories';
import { getYearOfDate, type CalendarDate } from '@/lib/dates/calendarDate';

import { getFirstSampleMonth } from './accounts';

// Dining out is below its recent spending, and Personal care has no line.
const MONTHLY_LIMITS: [DefaultCategoryKey, number][] = [
  ['housing', 224_000],
  ['loans', 41_500],
  ['insurance', 30_500],
  ['phone', 16_500],
  ['groceries', 95_000],
  ['utilities', 26_000],
  ['fuel', 21_000],
  ['transportation', 5_500],
  ['health', 11_000],
  ['household', 15_000],
  ['pets', 9_000],
  ['dining', 40_000],
  ['shopping', 24_000],
  ['entertainment', 10_000],
  ['subscriptions', 3_500],
  ['fitness', 7_000],
  ['travel', 16_500],
  ['gifts', 4_000],
];

export function saveSampleBudgets(writer: SqlWriter, today: CalendarDate): Promise<void> {
  const lines = MONTHLY_LIMITS.map(([key, monthlyCents]) => ({
    categoryId: getDefaultCategoryId(key),
    monthlyCents,
  }));
  const years = range(getYearOfDate(getFirstSampleMonth(today)), getYearOfDate(today) + 1);
  const budgets = years.map((year) => buildBudget(year, lines));
  return saveRecords(writer, budgetTable, budgets);
}
