import { formatDollars } from '@/lib/money/formatMoney';

import type { BaseResults } from './analysis/baseResults';
import { EARLY_YEAR_COUNT } from './analysis/downMarket';
import type { ShortfallResults } from './analysis/shortfall';
import type { SimulationPlan } from './plan';
import { countRetirementYears, hasRetired } from './planFigures';
import { countPointChange, getSuccessPercent } from './successDisplay';

/** The arithmetic mean of the stock returns in the historical data, rounded. */
const HISTORICAL_STOCK_MEAN_PCT = 12;

export function describeSuccess(successRate: number, endAge: number): string {
  const outcome = `your savings last to age ${endAge}`;
  if (successRate === 1) return `In all 10,000 scenarios, ${outcome}.`;
  const percent = getSuccessPercent(successRate);
  return `In ${percent === 0 ? 'fewer than 1' : percent} of every 100 scenarios, ${outcome}.`;
}

/** Names the years whose returns define a down market. */
export function describeEarlyYears(plan: SimulationPlan): string {
  const yearCount = Math.min(EARLY_YEAR_COUNT, countRetirementYears(plan));
  if (yearCount === 1) return hasRetired(plan) ? 'the current year' : 'your first retired year';
  return hasRetired(plan) ? `the next ${yearCount} years` : `your first ${yearCount} retired years`;
}

export function describeMedianOutcome({
  balancePercentiles,
  shortfall,
}: Pick<BaseResults, 'balancePercentiles' | 'shortfall'>): string {
  const failureYear = shortfall?.years.find(({ fundedRate }) => fundedRate <= 0.5);
  if (failureYear)
    return `In at least half of the scenarios, savings run out by age ${failureYear.age}.`;
  const { age, p50 } = balancePercentiles[balancePercentiles.length - 1];
  return `The median scenario leaves ${formatDollars(p50)} at age ${age}.`;
}

/** Explains the difference between Sustainable Spending with and without the floor's cuts. */
export function describeFloorEffect(
  floorMonthly: number | null,
  amountWithCuts: number | null,
  amountWithoutCuts: number | null,
): string {
  if (amountWithCuts === null)
    return 'No amount of spending reaches 85% success, with or without cuts.';
  if (!floorMonthly)
    return 'This plan never cuts back. A Spending Floor can let you spend more in good years by spending less when stocks fall.';
  if (amountWithCuts <= floorMonthly)
    return 'Sustainable Spending is at or below your floor, so it doesn’t rely on any cuts.';
  const gain = amountWithCuts - (amountWithoutCuts ?? 0);
  if (gain <= 0) return 'Cutting back doesn’t raise Sustainable Spending in this plan.';
  return `${formatDollars(gain)} a month of your Sustainable Spending depends on really dropping to ${formatDollars(floorMonthly)} whenever stocks fall.`;
}

/** Explains how the historical success rate relates to the simulated one. */
export function describeHistoryGap(
  historicalRate: number,
  simulatedRate: number,
  stockMeanPct: number,
): string {
  const pointChange = countPointChange(simulatedRate, historicalRate);
  const comparison = `US stocks averaged about ${HISTORICAL_STOCK_MEAN_PCT}% a year over this period, while this plan assumes ${stockMeanPct}%.`;
  if (pointChange > 0 && stockMeanPct < HISTORICAL_STOCK_MEAN_PCT)
    return `History reads higher: ${comparison}`;
  if (pointChange < 0)
    return `History reads lower here: real markets had long runs of losses and high inflation. ${comparison}`;
  return comparison;
}

/** Says what income there is from the median failure age on. */
export function describeFallbackIncome({ years, medianFailureAge }: ShortfallResults): string {
  const incomeYear = years.find(
    ({ age, monthlyIncome }) => age >= medianFailureAge && monthlyIncome > 0,
  );
  if (!incomeYear)
    return 'This plan has no Social Security, pension or other income to fall back on.';
  if (incomeYear.age > medianFailureAge)
    return `This plan has no income to fall back on until age ${incomeYear.age}, when ${formatDollars(incomeYear.monthlyIncome)} a month starts.`;
  return 'Running out of savings doesn’t mean having nothing. Any Social Security, pension or other income keeps coming.';
}
