import { formatTransactionsCsv } from '@/lib/archive/ledgerCsv';
import { calculateBudgetProgress } from '@/lib/budgets/budgetProgress';
import { listSuggestions } from '@/lib/budgets/suggestions';
import { createCategoryFormSchema } from '@/lib/categories/categoryForm';
import { listMonths } from '@/lib/dates/calendarDate';
import { matchDuplicates } from '@/lib/import/matchDuplicates';
import { buildReport } from '@/lib/insights/report';
import { listCategoryTrends } from '@/lib/insights/spendingTrend';
import { buildMoneyFlow } from '@/lib/money-flow/moneyFlow';
import { summarizeCashFlow, type CashFlow } from '@/lib/spending/cashFlow';
import { countTrialDaysLeft } from '@/lib/subscription/trial';
import { createTaskQueue } from '@/lib/tasks/taskQueue';
import { formatDayHeading } from '@/lib/transactions/dayGroups';
import { parseTags } from '@/lib/transactions/tags';
import { calculateSetAside } from '@/lib/yearly-bills/yearlyBill';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';

const RANGE = { firstMonth: '2026-03', lastMonth: '2027-02' };
const GROCERIES = {
  id: 'groceries',
  name: 'Groceries',
  group: 'essentials',
  icon: 'cart',
} as const;
const SALARY = { id: 'salary', name: 'Salary', group: 'income', icon: 'cash' } as const;
const LIMITS = [{ category: GROCERIES, amountCents: 45_000 }];
const MONTHS = listMonths(RANGE.firstMonth, RANGE.lastMonth);
const CASH_FLOW: CashFlow = {
  income: MONTHS.map((month) => ({ month, category: SALARY, amountCents: 500_000, detail: '' })),
  spending: MONTHS.map((month, index) => ({
    month,
    category: GROCERIES,
    amountCents: 40_000 + 3_333 * index,
    detail: '',
  })),
  unconvertedCurrencies: [],
};

/** Calls on transactions and their totals, by directory of src/lib. */
export const LEDGER_CALLS: Record<string, () => unknown> = {
  archive: () =>
    formatTransactionsCsv({
      accounts: [buildAccount()],
      balancesByAccountId: new Map(),
      categories: [GROCERIES],
      transactions: [buildTransaction({ categoryId: GROCERIES.id })],
      holdings: [],
    }),
  budgets: () => [
    calculateBudgetProgress(LIMITS, CASH_FLOW.spending.slice(-1)),
    listSuggestions(LIMITS, CASH_FLOW.spending, '2027-03'),
  ],
  categories: () =>
    createCategoryFormSchema([GROCERIES]).safeParse({ ...GROCERIES, id: 'new' }).error?.issues,
  import: () => matchDuplicates([buildTransaction({ id: 'row' })], [buildTransaction()]),
  insights: () => [buildReport(CASH_FLOW, RANGE), listCategoryTrends(CASH_FLOW.spending, RANGE)],
  'money-flow': () => buildMoneyFlow(RANGE.lastMonth, CASH_FLOW, []),
  spending: () => summarizeCashFlow(CASH_FLOW),
  subscription: () => countTrialDaysLeft('2027-03-01', '2027-03-18'),
  tasks: () => createTaskQueue()(async () => 'done'),
  transactions: () => [parseTags('#Été, Trip'), formatDayHeading('2027-03-14', '2027-03-18')],
  'yearly-bills': () => calculateSetAside(100_000),
};
