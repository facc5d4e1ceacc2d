import { sum } from 'd3-array';

import type { AccountValue } from '../accounts/account';
import type { Goal } from './goal';

export function selectLinkedAccounts<Value extends AccountValue>(
  goal: Goal,
  values: readonly Value[],
): Value[] {
  return values.filter(({ account }) => goal.linkedAccountIds.includes(account.id));
}

/** Totals the accounts that `goal` links, leaving out those without an exchange rate. */
export function sumLinkedValue(goal: Goal, values: readonly AccountValue[]): number {
  return sum(selectLinkedAccounts(goal, values), ({ homeValueCents }) => homeValueCents);
}
