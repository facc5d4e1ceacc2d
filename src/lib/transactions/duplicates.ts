import type { CalendarDate } from '../dates/calendarDate';
import {
  arePayeesSimilar,
  createComparablePayee,
  type ComparablePayee,
} from '../merchants/similarPayees';
import type { Transaction } from './transaction';

export const DUPLICATE_WINDOW_DAYS = 2;

export type DuplicateCandidate = Pick<Transaction, 'id' | 'payee' | 'rawPayee' | 'fitId'>;

/** Parsing costs far more than comparing, and a transaction can be compared with many others. */
const comparablePayeeCache = new WeakMap<DuplicateCandidate, ComparablePayee>();

function getComparablePayee(candidate: DuplicateCandidate): ComparablePayee {
  const cachedPayee = comparablePayeeCache.get(candidate);
  if (cachedPayee) return cachedPayee;
  const payee = createComparablePayee(candidate.rawPayee);
  comparablePayeeCache.set(candidate, payee);
  return payee;
}

export function listDates({ date, postedDate }: Transaction): CalendarDate[] {
  return postedDate === null ? [date] : [date, postedDate];
}

export function haveSimilarPayees(first: DuplicateCandidate, second: DuplicateCandidate): boolean {
  // A transaction added by hand without a payee has only its amount and date to go by.
  if (first.rawPayee === '' || second.rawPayee === '') return true;
  if (first.payee === second.payee) return true;
  return arePayeesSimilar(getComparablePayee(first), getComparablePayee(second));
}

/** Tells whether two transactions with the same account and amount, and close dates, can be one. */
export function arePossibleDuplicates(
  first: DuplicateCandidate,
  second: DuplicateCandidate,
): boolean {
  if (first.fitId !== null && first.fitId === second.fitId) return true;
  return haveSimilarPayees(first, second);
}
