import { CREATE_BUDGETS } from './createBudgets';
import { CREATE_CHANGE_TRACKING } from './createChangeTracking';
import { CREATE_ACCOUNTS } from './createAccounts';
import { CREATE_GOALS } from './createGoals';
import { CREATE_HELD_RECORDS } from './createHeldRecords';
import { CREATE_HOLDINGS } from './createHoldings';
import { CREATE_IMPORT_BATCHES } from './createImportBatches';
import { CREATE_RETIREMENT_PLANS } from './createRetirementPlans';
import { CREATE_TRANSACTIONS } from './createTransactions';

/**
 * The migration at index N takes `PRAGMA user_version` from N to N + 1.
 * Append to this list; never edit or reorder a released migration.
 *
 * Tables declare no foreign keys, because sync can deliver a record before the one it references.
 */
export const MIGRATIONS: readonly string[] = [
  CREATE_CHANGE_TRACKING,
  CREATE_RETIREMENT_PLANS,
  CREATE_ACCOUNTS,
  CREATE_HOLDINGS,
  CREATE_TRANSACTIONS,
  CREATE_HELD_RECORDS,
  CREATE_IMPORT_BATCHES,
  CREATE_GOALS,
  CREATE_BUDGETS,
];
