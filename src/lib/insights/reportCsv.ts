import { CATEGORY_GROUP_LABELS } from '../categories/category';
import { formatCentsAsDecimal } from '../money/formatMoney';
import { filterByCategory, sumMonthCents, type CashFlowKind } from '../spending/cashFlow';
import type { Report } from './report';

interface ReportCsv {
  fileName: string;
  header: string[];
  rows: string[][];
}

function formatFileName(grouping: string, { range }: Report): string {
  return `longtally-by-${grouping}-${range.firstMonth}-to-${range.lastMonth}.csv`;
}

/** One row per category, with one column per month. */
export function buildCategoryCsv(report: Report, currency: string): ReportCsv {
  const months = report.months.map(({ month }) => month);

  function buildRows(kind: CashFlowKind, kindLabel: string): string[][] {
    return report.categories[kind].map(({ category, amountCents }) => {
      const totals = filterByCategory(report.cashFlow[kind], category.id);
      return [
        kindLabel,
        category.group === 'uncategorized' ? '' : CATEGORY_GROUP_LABELS[category.group],
        category.name,
        ...months.map((month) => formatCentsAsDecimal(sumMonthCents(totals, month))),
        formatCentsAsDecimal(amountCents),
        currency,
      ];
    });
  }

  return {
    fileName: formatFileName('category', report),
    header: ['Type', 'Group', 'Category', ...months, 'Total', 'Currency'],
    rows: [...buildRows('spending', 'Spending'), ...buildRows('income', 'Income')],
  };
}

export function buildMonthCsv(report: Report, currency: string): ReportCsv {
  return {
    fileName: formatFileName('month', report),
    header: ['Month', 'Income', 'Spent', 'Saved', 'Currency'],
    rows: report.months.map(({ month, incomeCents, spendingCents, savedCents }) => [
      month,
      ...[incomeCents, spendingCents, savedCents].map(formatCentsAsDecimal),
      currency,
    ]),
  };
}
