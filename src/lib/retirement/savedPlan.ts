import type { CalendarDate } from '../dates/calendarDate';
import {
  planInputsSchema,
  type PlanInputs,
  type RetirementPlan,
  type SimulationPlan,
} from './plan';
import type { Analysis } from './runAnalysis';

/** Increment when the engine, the tax figures or `Analysis` change, to discard stored results. */
export const ENGINE_VERSION = 1;

export interface PlanResult {
  /** The inputs of the run. */
  plan: SimulationPlan;
  runDate: CalendarDate;
  analysis: Analysis;
}

export interface SavedPlan {
  record: RetirementPlan;
  /** The inputs of a run that starts now. */
  plan: SimulationPlan;
  lastResult: PlanResult | null;
  /** `lastResult`, unless it is out of date. */
  currentResult: PlanResult | null;
}

export function convertToSimulationPlan(inputs: PlanInputs, startYear: number): SimulationPlan {
  // Parsing drops the id and the name, and fixes the key order that getInputKey depends on.
  return { ...planInputsSchema.parse(inputs), startYear };
}

/** Returns a string that is equal for two runs exactly when their inputs are. */
export function getInputKey(plan: SimulationPlan): string {
  return JSON.stringify({ engineVersion: ENGINE_VERSION, plan });
}

export function buildSavedPlan(
  record: RetirementPlan,
  lastResult: PlanResult | null,
  startYear: number,
): SavedPlan {
  const plan = convertToSimulationPlan(record, startYear);
  const isCurrent = lastResult !== null && getInputKey(lastResult.plan) === getInputKey(plan);
  return { record, plan, lastResult, currentResult: isCurrent ? lastResult : null };
}
