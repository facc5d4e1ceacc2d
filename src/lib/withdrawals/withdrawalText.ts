import { convertFromCents } from '@/lib/money/cents';
import { formatDollars } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';
import { sumBalances } from '@/lib/retirement/planFigures';

import type { WithdrawalYear } from './withdrawalYears';

function roundToDollars(amountCents: number): number {
  return Math.round(convertFromCents(amountCents));
}

/** Compares in whole dollars, as the year's card shows its amounts. */
export function describeYearProgress({
  year,
  planned,
  actual,
  elapsedFraction,
}: WithdrawalYear): string {
  const plannedAmount = roundToDollars(sumBalances(planned.centsBySource));
  const actualAmount = roundToDollars(sumBalances(actual));
  const difference = formatDollars(Math.abs(actualAmount - plannedAmount));
  if (plannedAmount === 0) return `Your plan takes nothing from savings in ${year}.`;
  if (actualAmount === plannedAmount) return 'That’s exactly the amount planned for the year.';
  if (actualAmount > plannedAmount)
    return `That’s ${difference} more than planned for the whole year.`;
  if (elapsedFraction === 1) return `That’s ${difference} less than planned.`;
  return `You’ve taken ${formatPercent(actualAmount / plannedAmount)} of the planned amount, with ${formatPercent(elapsedFraction)} of the year gone.`;
}

function describeRemainder(requiredAmount: number, loggedAmount: number): string {
  if (loggedAmount === 0) return 'None of it is logged yet.';
  if (loggedAmount >= requiredAmount) return 'You’ve logged at least that much.';
  return `${formatDollars(requiredAmount - loggedAmount)} of it isn’t logged yet.`;
}

/** Returns `null` for a year without a required minimum distribution. */
export function describeRmdProgress({ planned, actual }: WithdrawalYear): string | null {
  const rmd = roundToDollars(planned.rmdCents);
  if (rmd === 0) return null;
  return `About ${formatDollars(rmd)} from traditional savings is required (RMD), by this plan’s estimate. ${describeRemainder(rmd, roundToDollars(actual.traditional))} Your account provider has the exact figure.`;
}
