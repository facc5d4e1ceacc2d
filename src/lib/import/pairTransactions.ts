import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import type { Transaction } from '../transactions/transaction';

const EPOCH_DATE = '1970-01-01';

/** The conditions, besides an equal amount, under which a row pairs with a candidate. */
export interface PairingPass {
  /** One of the row's dates is exactly this many days from one of the candidate's. */
  dayDistance: number;
  listDates: (transaction: Transaction) => CalendarDate[];
  /** Returns text that both must have. A transaction with `null` does not pair in this pass. */
  getSharedText?: (transaction: Transaction) => string | null;
  canPair?: (row: Transaction, candidate: Transaction) => boolean;
}

type KeyLister = (transaction: Transaction, dayOffset: number) => string[];

/** Caches day numbers, because date-fns is slow without a JIT and dates repeat. */
function createKeyLister(pass: PairingPass, dayNumbers: Map<CalendarDate, number>): KeyLister {
  const { listDates, getSharedText = () => '' } = pass;
  return (transaction, dayOffset) => {
    const text = getSharedText(transaction);
    if (text === null) return [];
    return listDates(transaction).map((date) => {
      const dayNumber = dayNumbers.get(date) ?? countDaysBetween(EPOCH_DATE, date);
      dayNumbers.set(date, dayNumber);
      return `${transaction.amountCents} ${dayNumber + dayOffset} ${text}`;
    });
  };
}

function indexCandidates(
  candidates: ReadonlySet<Transaction>,
  listKeys: KeyLister,
): Map<string, Transaction[]> {
  const candidatesByKey = new Map<string, Transaction[]>();
  for (const candidate of candidates) {
    for (const key of listKeys(candidate, 0)) {
      const bucket = candidatesByKey.get(key);
      if (bucket) bucket.push(candidate);
      else candidatesByKey.set(key, [candidate]);
    }
  }
  return candidatesByKey;
}

/**
 * Pairs rows with candidates of an equal amount, one to one. Each pass takes only what the passes
 * before it left, so the strongest evidence goes first.
 *
 * @returns The candidate of each paired row, by row id.
 */
export function pairTransactions(
  rows: readonly Transaction[],
  candidates: readonly Transaction[],
  passes: readonly PairingPass[],
): Map<string, Transaction> {
  const candidateAmounts = new Set(candidates.map(({ amountCents }) => amountCents));
  const unpairedRows = new Set(rows.filter(({ amountCents }) => candidateAmounts.has(amountCents)));
  const unpairedCandidates = new Set(candidates);
  const candidateByRowId = new Map<string, Transaction>();
  const dayNumbers = new Map<CalendarDate, number>();

  for (const pass of passes) {
    if (unpairedRows.size === 0) break;
    const { dayDistance, canPair = () => true } = pass;
    const listKeys = createKeyLister(pass, dayNumbers);
    const candidatesByKey = indexCandidates(unpairedCandidates, listKeys);
    const dayOffsets = dayDistance === 0 ? [0] : [-dayDistance, dayDistance];

    for (const row of unpairedRows) {
      const match = dayOffsets
        .flatMap((dayOffset) => listKeys(row, dayOffset))
        .flatMap((key) => candidatesByKey.get(key) ?? [])
        .find((candidate) => unpairedCandidates.has(candidate) && canPair(row, candidate));
      if (!match) continue;
      candidateByRowId.set(row.id, match);
      unpairedRows.delete(row);
      unpairedCandidates.delete(match);
    }
  }
  return candidateByRowId;
}
