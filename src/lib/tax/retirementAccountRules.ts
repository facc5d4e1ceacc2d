'worklet';

import PARAMETERS from './federalParameters2027.json';

export const RMD_START_AGES = PARAMETERS.rmdStartAge;

export const EARLY_WITHDRAWAL_PENALTY = PARAMETERS.earlyWithdrawalPenalty;

/** Returns the share of a traditional balance that must be withdrawn at `age`, from 72 to 120. */
export function getRmdRate(age: number): number {
  const { firstAge, divisors } = PARAMETERS.uniformLifetimeTable;
  return 1 / divisors[age - firstAge];
}
