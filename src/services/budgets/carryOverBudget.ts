import { carryBudgetIntoYear } from '@/data/budgets/budgetWrites';
import type { Database } from '@/data/database/database';

/** Stores the budget of a new `year`. It never rejects. */
export function carryOverBudget(database: Database, year: number): Promise<void> {
  // After a failed write, queries fall back to the earlier budget until the next call succeeds.
  return database
    .runTransaction((writer) => carryBudgetIntoYear(writer, year))
    .catch(() => undefined);
}
