import { maxIndex } from 'd3-array';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getDaysInYear } from 'date-fns/getDaysInYear';

import { convertToLocalDate, getYearOfDate, type CalendarDate } from '../dates/calendarDate';
import { convertToCents } from '../money/cents';
import { buildYearlyTable } from '../retirement/analysis/yearlyTable';
import { buildMeanMarketPath } from '../retirement/engine/marketPath';
import type { SimulationPlan } from '../retirement/plan';
import {
  WITHDRAWAL_SOURCES,
  type CentsBySource,
  type PlannedYear,
  type Withdrawal,
} from './withdrawal';

type PlannedAmounts = Pick<PlannedYear, 'centsBySource' | 'rmdCents'>;

export interface WithdrawalYear {
  year: number;
  /** The share of the year that has passed. */
  elapsedFraction: number;
  planned: PlannedAmounts;
  actual: CentsBySource;
  withdrawals: Withdrawal[];
}

/** Returns what the plan takes from savings, tax included, in a run that starts in `year`. */
export function calculatePlannedWithdrawals(plan: SimulationPlan, year: number): PlannedAmounts {
  const oneYearPlan = { ...plan, startYear: year, endAge: year - plan.birthYear };
  const [row] = buildYearlyTable(oneYearPlan, buildMeanMarketPath(oneYearPlan));
  return {
    centsBySource: {
      taxable: convertToCents(row.taxableWithdrawal),
      traditional: convertToCents(row.traditionalWithdrawal + row.rmd),
      roth: convertToCents(row.rothWithdrawal),
    },
    rmdCents: convertToCents(row.rmd),
  };
}

function sumBySource(withdrawals: Withdrawal[]): CentsBySource {
  const totals = { taxable: 0, traditional: 0, roth: 0 };
  for (const { source, amountCents } of withdrawals) totals[source] += amountCents;
  return totals;
}

/** Lists the current year and each year with a withdrawal, latest first. */
export function listWithdrawalYears(
  plan: SimulationPlan,
  allWithdrawals: Withdrawal[],
  plannedYears: PlannedYear[],
  today: CalendarDate,
): WithdrawalYear[] {
  const currentYear = getYearOfDate(today);
  const years = new Set([currentYear, ...allWithdrawals.map(({ date }) => getYearOfDate(date))]);
  const localToday = convertToLocalDate(today);

  return [...years]
    .sort((left, right) => right - left)
    .map((year) => {
      const withdrawals = allWithdrawals.filter(({ date }) => getYearOfDate(date) === year);
      const storedYear =
        withdrawals.length > 0
          ? plannedYears.find((plannedYear) => plannedYear.year === year)
          : undefined;
      return {
        year,
        elapsedFraction:
          year === currentYear ? getDayOfYear(localToday) / getDaysInYear(localToday) : 1,
        planned: storedYear ?? calculatePlannedWithdrawals(plan, year),
        actual: sumBySource(withdrawals),
        withdrawals,
      };
    });
}

/** Returns the source of the year's latest withdrawal or, before the first, of most of its plan. */
export function selectDefaultSource({
  withdrawals,
  planned,
}: WithdrawalYear): Withdrawal['source'] {
  const largestIndex = maxIndex(WITHDRAWAL_SOURCES, (source) => planned.centsBySource[source]);
  return withdrawals.at(0)?.source ?? WITHDRAWAL_SOURCES[largestIndex];
}
