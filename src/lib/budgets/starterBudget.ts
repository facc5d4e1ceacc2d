import { sumByCategory, sumGroupCents, type CategoryTotal } from '../spending/cashFlow';
import type { CashFlowHistory } from '../spending/monthlyAverages';
import { calculateMonthlyAverage, type MonthRange } from '../spending/monthRange';

export interface HistoryGap {
  accountName: string;
  missingRanges: MonthRange[];
}

export interface StarterBudget {
  /** The months that were averaged. */
  range: MonthRange;
  limits: CategoryTotal[];
  /** Average monthly spending that gets no line because it has no category. */
  uncategorizedCents: number;
  gaps: HistoryGap[];
  unconvertedCurrencies: string[];
}

/** Proposes each category's mean monthly spending as its limit. */
export function buildStarterBudget(
  { range, spending, unconvertedCurrencies }: CashFlowHistory,
  gaps: HistoryGap[],
): StarterBudget {
  const averages = sumByCategory(spending)
    .map(({ category, amountCents }) => ({
      category,
      amountCents: calculateMonthlyAverage(amountCents, range),
    }))
    .filter(({ amountCents }) => amountCents > 0);
  return {
    range,
    limits: averages.filter(({ category }) => category.group !== 'uncategorized'),
    uncategorizedCents: sumGroupCents(averages, 'uncategorized'),
    gaps,
    unconvertedCurrencies,
  };
}
