'worklet';

import type { PathState } from '../engine/pathState';

/** The tax rate assumed for a traditional balance that is left at the end. */
export const END_BALANCE_TAX_RATE = 0.22;

/** An end balance that a few IRMAA surcharges, with their lost growth, could consume. */
const MARGINAL_END_BALANCE = 100_000;

/** The outcome of each path of a pass, which later jobs start from. Flags are 0 or 1. */
export interface PathOutcomes {
  successFlags: Uint8Array;
  marginalFlags: Uint8Array;
  lifetimeTaxes: Float64Array;
  afterTaxEndBalances: Float64Array;
}

/** Tells whether an IRMAA threshold could reverse this outcome in a slightly different plan. */
export function isMarginalOutcome(state: PathState): boolean {
  return (
    state.hasApproachedIrmaa &&
    state.taxable + state.traditional + state.roth < MARGINAL_END_BALANCE
  );
}

export function createPathOutcomes(pathCount: number): PathOutcomes {
  return {
    successFlags: new Uint8Array(pathCount),
    marginalFlags: new Uint8Array(pathCount),
    lifetimeTaxes: new Float64Array(pathCount),
    afterTaxEndBalances: new Float64Array(pathCount),
  };
}

export function recordOutcome(
  outcomes: PathOutcomes,
  pathIndex: number,
  state: PathState,
  yearCount: number,
): void {
  outcomes.successFlags[pathIndex] = state.fundedYearCount === yearCount ? 1 : 0;
  outcomes.marginalFlags[pathIndex] = isMarginalOutcome(state) ? 1 : 0;
  outcomes.lifetimeTaxes[pathIndex] = state.lifetimeTax;
  outcomes.afterTaxEndBalances[pathIndex] =
    state.taxable + state.roth + state.traditional * (1 - END_BALANCE_TAX_RATE);
}

export function getSuccessRate({ successFlags }: PathOutcomes): number {
  return successFlags.reduce((count, flag) => count + flag, 0) / successFlags.length;
}
