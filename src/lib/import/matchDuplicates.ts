import { range } from 'd3-array';

import type { ProgressReporter } from '../statements/progress';
import { DUPLICATE_WINDOW_DAYS, haveSimilarPayees, listDates } from '../transactions/duplicates';
import type { Transaction } from '../transactions/transaction';
import { isAddedByHand } from '../transactions/transactionEdits';
import { pairTransactions, type PairingPass } from './pairTransactions';
import { hasTransferWording } from './proposeTransfers';

const DAY_DISTANCES = range(DUPLICATE_WINDOW_DAYS + 1);

/** The payee of a transfer added by hand names an account, not what the bank prints. */
function canPair(row: Transaction, stored: Transaction): boolean {
  if (stored.isTransfer && isAddedByHand(stored) && hasTransferWording(row)) return true;
  return haveSimilarPayees(row, stored);
}

function createSameDatePasses(listEqualDates: PairingPass['listDates']): PairingPass[] {
  return [
    { dayDistance: 0, listDates: listEqualDates, getSharedText: ({ rawPayee }) => rawPayee },
    { dayDistance: 0, listDates: listEqualDates, canPair },
  ];
}

// Dates of one kind come before the nearest date of either kind. Otherwise a daily purchase would
// pair with the one of the day before, which posts on its date.
const PASSES: PairingPass[] = [
  ...DAY_DISTANCES.map((dayDistance) => ({
    dayDistance,
    listDates,
    getSharedText: ({ fitId }: Transaction) => fitId,
  })),
  ...createSameDatePasses(({ postedDate }) => (postedDate === null ? [] : [postedDate])),
  ...createSameDatePasses(({ date }) => [date]),
  ...DAY_DISTANCES.map((dayDistance) => ({ dayDistance, listDates, canPair })),
];

/** Returns the stored transaction that each duplicate row repeats, by row id. */
export function matchDuplicates(
  rows: readonly Transaction[],
  accountTransactions: readonly Transaction[],
  reportProgress?: ProgressReporter,
): Promise<Map<string, Transaction>> {
  return pairTransactions(rows, accountTransactions, PASSES, reportProgress);
}
