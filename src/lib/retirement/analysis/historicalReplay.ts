'worklet';

import { buildMarketPath, type MarketYear } from '../engine/marketPath';
import type { Simulation } from '../engine/pathRunner';
import { buildSchedule, countWorkingYears, type ScheduledYear } from '../engine/schedule';
import { simulatePath } from '../engine/simulatePath';
import type { SimulationPlan } from '../plan';
import HISTORY from './historicalReturns.json';

const NAMED_START_YEARS = [1929, 1966, 1973, 2000, 2008];

/** A start year counts toward the success rate when this many years of data begin with it. */
const MINIMUM_DATA_YEAR_COUNT = 30;

export interface HistoricalRun {
  startYear: number;
  /** The end balance of each year of the plan; 0 from a failure on. */
  endBalances: number[];
  failureAge: number | null;
}

interface HistoricalResults {
  successRate: number;
  startYears: number[];
  failedStartYears: number[];
  namedRuns: HistoricalRun[];
  lastDataYear: number;
}

/** Returns the constant rate that compounds like a volatile one: mean - sd^2 / 2. */
function calculateCompoundRate(meanPct: number, standardDeviationPct: number): number {
  return meanPct / 100 - Math.pow(standardDeviationPct / 100, 2) / 2;
}

/** Gives the first retirement year the markets of `startYear`, and later years those that follow. */
function replayStartYear(
  plan: SimulationPlan,
  schedule: ScheduledYear[],
  startYear: number,
): HistoricalRun {
  const { assumptions } = plan;
  const assumedYear: MarketYear = {
    stockReturn: calculateCompoundRate(assumptions.stockMeanPct, assumptions.stockSdPct),
    bondReturn: calculateCompoundRate(assumptions.bondMeanPct, assumptions.bondSdPct),
    inflation: calculateCompoundRate(assumptions.inflationMeanPct, assumptions.inflationSdPct),
  };
  const dataYears = HISTORY.years.filter(({ year }) => year >= startYear);
  const workingYearCount = countWorkingYears(plan);
  const market = buildMarketPath(
    plan,
    (yearIndex) => dataYears[yearIndex - workingYearCount] ?? assumedYear,
  );

  const endBalances = schedule.map(() => 0);
  const { fundedYearCount } = simulatePath(plan, schedule, market, (state, yearIndex) => {
    endBalances[yearIndex] = state.taxable + state.traditional + state.roth;
  });
  return { startYear, endBalances, failureAge: schedule[fundedYearCount]?.age ?? null };
}

export function replayHistory({ plan }: Simulation): HistoricalResults {
  const schedule = buildSchedule(plan);
  const dataYears = HISTORY.years.map(({ year }) => year);
  const startYears = dataYears.slice(0, dataYears.length - MINIMUM_DATA_YEAR_COUNT + 1);
  const failedStartYears = startYears.filter(
    (year) => replayStartYear(plan, schedule, year).failureAge !== null,
  );
  return {
    successRate: 1 - failedStartYears.length / startYears.length,
    startYears,
    failedStartYears,
    namedRuns: NAMED_START_YEARS.map((year) => replayStartYear(plan, schedule, year)),
    lastDataYear: dataYears[dataYears.length - 1],
  };
}
