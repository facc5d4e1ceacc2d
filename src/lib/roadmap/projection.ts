import { MONTHS_PER_YEAR } from '../calculators/term';
import type { Goal } from '../goals/goal';
import { planGoalFunding, type GoalShortfall } from './goalFunding';
import type { RoadmapColumn } from './roadmapColumn';
import { calculateYearlyBudget, type YearlyBudget } from './yearlyBudget';

export const PROJECTION_MONTH_COUNT = 120;

/** Today's position, which every column starts from. */
interface StartingPosition {
  year: number;
  netWorthCents: number;
  /** Cash and investments: the part of net worth that earns the return. */
  investedCents: number;
  /** The goals that are not reached yet, by target date. */
  shortfalls: GoalShortfall[];
}

export interface Milestone {
  goal: Goal;
  /** Months from today until the goal is funded; `null` beyond the projection. */
  monthCount: number | null;
}

export interface ColumnProjection {
  column: RoadmapColumn;
  budget: YearlyBudget;
  /** Net worth by months from today, in today's dollars. */
  netWorthCents: number[];
  finalCents: number;
  milestones: Milestone[];
}

/** Adds a twelfth of `yearlySavedCents` at the end of each month. A negative balance earns nothing. */
function projectBalance(
  startCents: number,
  yearlySavedCents: number,
  annualReturnPercent: number,
): number[] {
  const monthlyRate = (1 + annualReturnPercent / 100) ** (1 / MONTHS_PER_YEAR) - 1;
  const balances = [startCents];
  for (let monthIndex = 0; monthIndex < PROJECTION_MONTH_COUNT; monthIndex++) {
    const balance = balances[monthIndex];
    balances.push(
      balance + Math.max(0, balance) * monthlyRate + yearlySavedCents / MONTHS_PER_YEAR,
    );
  }
  return balances.map(Math.round);
}

export function projectColumn(column: RoadmapColumn, position: StartingPosition): ColumnProjection {
  const { annualReturnPercent } = column;
  const budget = calculateYearlyBudget(column, position.year);
  const constantCents = position.netWorthCents - position.investedCents;
  const investedCents = projectBalance(
    position.investedCents,
    budget.savedCents,
    annualReturnPercent,
  );
  const netWorthCents = investedCents.map((balanceCents) => balanceCents + constantCents);

  // Only new savings fund goals: today's balances may be locked in retirement accounts.
  const newSavingsCents = projectBalance(0, budget.savedCents, annualReturnPercent);
  const milestones = planGoalFunding(position.shortfalls).map(({ goal, cumulativeCents }) => {
    const monthCount = newSavingsCents.findIndex((balanceCents) => balanceCents >= cumulativeCents);
    return { goal, monthCount: monthCount === -1 ? null : monthCount };
  });
  return {
    column,
    budget,
    netWorthCents,
    finalCents: netWorthCents[PROJECTION_MONTH_COUNT],
    milestones,
  };
}

/** Near-term and Stretch each show the goals of their tier. Current shows both, for comparison. */
export function listColumnMilestones({ column, milestones }: ColumnProjection): Milestone[] {
  return milestones.filter(({ goal }) => column.id === 'current' || goal.tier === column.id);
}
