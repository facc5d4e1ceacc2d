import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import type { ProgressReporter } from '../statements/progress';
import type { Transaction } from '../transactions/transaction';

const EPOCH_DATE = '1970-01-01';
const COMPARISONS_PER_CHUNK = 20_000;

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
): Map<string, Set<Transaction>> {
  const candidatesByKey = new Map<string, Set<Transaction>>();
  for (const candidate of candidates) {
    for (const key of listKeys(candidate, 0)) {
      const bucket = candidatesByKey.get(key) ?? new Set();
      candidatesByKey.set(key, bucket.add(candidate));
    }
  }
  return candidatesByKey;
}

function searchBuckets(
  row: Transaction,
  buckets: readonly ReadonlySet<Transaction>[],
  { canPair = () => true }: PairingPass,
): { match: Transaction | null; comparisonCount: number } {
  let comparisonCount = 0;
  for (const bucket of buckets) {
    for (const candidate of bucket) {
      comparisonCount++;
      if (canPair(row, candidate)) return { match: candidate, comparisonCount };
    }
  }
  return { match: null, comparisonCount };
}

/**
 * Pairs rows with candidates of an equal amount, one to one. Each pass takes only what the passes
 * before it left, so the strongest evidence goes first.
 *
 * @param reportProgress - Awaited during long work: rows that share an amount and a date are
 *   compared with every such candidate.
 * @returns The candidate of each paired row, by row id.
 */
export async function pairTransactions(
  rows: readonly Transaction[],
  candidates: readonly Transaction[],
  passes: readonly PairingPass[],
  reportProgress?: ProgressReporter,
): Promise<Map<string, Transaction>> {
  const candidateAmounts = new Set(candidates.map(({ amountCents }) => amountCents));
  const unpairedRows = new Set(rows.filter(({ amountCents }) => candidateAmounts.has(amountCents)));
  const unpairedCandidates = new Set(candidates);
  const candidateByRowId = new Map<string, Transaction>();
  const dayNumbers = new Map<CalendarDate, number>();
  let chunkComparisonCount = 0;

  for (const [passIndex, pass] of passes.entries()) {
    if (unpairedRows.size === 0) break;
    const listKeys = createKeyLister(pass, dayNumbers);
    const candidatesByKey = indexCandidates(unpairedCandidates, listKeys);
    const dayOffsets = pass.dayDistance === 0 ? [0] : [-pass.dayDistance, pass.dayDistance];

    for (const row of unpairedRows) {
      if (chunkComparisonCount >= COMPARISONS_PER_CHUNK) {
        chunkComparisonCount = 0;
        await reportProgress?.(passIndex / passes.length);
      }
      const buckets = dayOffsets
        .flatMap((dayOffset) => listKeys(row, dayOffset))
        .flatMap((key) => candidatesByKey.get(key) ?? []);
      const { match, comparisonCount } = searchBuckets(row, buckets, pass);
      chunkComparisonCount += comparisonCount;
      if (!match) continue;
      candidateByRowId.set(row.id, match);
      unpairedRows.delete(row);
      unpairedCandidates.delete(match);
      for (const key of listKeys(match, 0)) candidatesByKey.get(key)?.delete(match);
    }
  }
  return candidateByRowId;
}
