import { addMonthsToMonth } from '../dates/calendarDate';
import { sumCents, sumGroupCents, type CashFlow, type ReportGroup } from './cashFlow';
import { calculateMonthlyAverage, countRangeMonths, type MonthRange } from './monthRange';

export const RECENT_MONTH_COUNT = 3;

/** The cash flow of the last 12 full months, or of fewer when the ledger is younger. */
export interface CashFlowHistory extends CashFlow {
  range: MonthRange;
}

/** Amounts per month, in the home currency. */
export interface MonthlyAverages {
  /** The number of full months averaged, from 1 to 12. */
  monthCount: number;
  incomeCents: number;
  spendingCents: number;
  spendingCentsByGroup: Record<ReportGroup, number>;
  unconvertedCurrencies: string[];
}

export function calculateMonthlyAverages(history: CashFlowHistory): MonthlyAverages {
  const { range, income, spending, unconvertedCurrencies } = history;

  function calculateGroupAverage(group: ReportGroup): number {
    return calculateMonthlyAverage(sumGroupCents(spending, group), range);
  }

  return {
    monthCount: countRangeMonths(range),
    incomeCents: calculateMonthlyAverage(sumCents(income), range),
    spendingCents: calculateMonthlyAverage(sumCents(spending), range),
    spendingCentsByGroup: {
      fixed: calculateGroupAverage('fixed'),
      essentials: calculateGroupAverage('essentials'),
      extras: calculateGroupAverage('extras'),
      uncategorized: calculateGroupAverage('uncategorized'),
    },
    unconvertedCurrencies,
  };
}

/** Returns the last 3 months of `range`, or all of a shorter one. */
export function getRecentRange(range: MonthRange): MonthRange {
  const monthCount = Math.min(countRangeMonths(range), RECENT_MONTH_COUNT);
  return { ...range, firstMonth: addMonthsToMonth(range.lastMonth, 1 - monthCount) };
}
