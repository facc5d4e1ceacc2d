'worklet';

import type { ScheduledYear } from '../engine/schedule';
import type { SimulationPlan } from '../plan';
import { calculateMedian } from './statistics';

export interface ShortfallResults {
  /** The median age at which a failed path runs out. */
  medianFailureAge: number;
  years: {
    age: number;
    /** The share of paths that cover this year. */
    fundedRate: number;
    /** Benefits, pensions and other income before tax, at mean inflation. */
    monthlyIncome: number;
  }[];
}

/** Returns `null` when no path fails. */
export function summarizeShortfall(
  plan: SimulationPlan,
  schedule: ScheduledYear[],
  fundedYearCounts: number[],
): ShortfallResults | null {
  const failureYearIndexes = fundedYearCounts.filter((count) => count < schedule.length);
  if (failureYearIndexes.length === 0) return null;

  const failureCounts = schedule.map(() => 0);
  for (const failureYearIndex of failureYearIndexes) failureCounts[failureYearIndex]++;

  let fundedCount = fundedYearCounts.length;
  const years = schedule.map(
    ({ age, socialSecurity, otherIncome, nominalOtherIncome }, yearIndex) => {
      fundedCount -= failureCounts[yearIndex];
      const priceIndex = Math.pow(1 + plan.assumptions.inflationMeanPct / 100, yearIndex);
      return {
        age,
        fundedRate: fundedCount / fundedYearCounts.length,
        monthlyIncome: (socialSecurity + otherIncome + nominalOtherIncome / priceIndex) / 12,
      };
    },
  );
  return { medianFailureAge: schedule[calculateMedian(failureYearIndexes)].age, years };
}
