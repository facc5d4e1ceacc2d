import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import { arePayeesSimilar } from '../merchants/similarPayees';
import type { Transaction } from './transaction';

export const DUPLICATE_WINDOW_DAYS = 2;

export type DuplicateCandidate = Pick<
  Transaction,
  'id' | 'date' | 'postedDate' | 'payee' | 'rawPayee' | 'fitId'
>;

export function listDates({ date, postedDate }: DuplicateCandidate): CalendarDate[] {
  return postedDate === null ? [date] : [date, postedDate];
}

function areDatesClose(first: DuplicateCandidate, second: DuplicateCandidate): boolean {
  return listDates(first).some((firstDate) =>
    listDates(second).some(
      (secondDate) => Math.abs(countDaysBetween(firstDate, secondDate)) <= DUPLICATE_WINDOW_DAYS,
    ),
  );
}

export function haveSimilarPayees(first: DuplicateCandidate, second: DuplicateCandidate): boolean {
  // A transaction added by hand without a payee has only its amount and date to go by.
  if (first.rawPayee === '' || second.rawPayee === '') return true;
  return first.payee === second.payee || arePayeesSimilar(first.rawPayee, second.rawPayee);
}

/** Tells whether two stored transactions with the same account and amount can be one event. */
export function arePossibleDuplicates(
  first: DuplicateCandidate,
  second: DuplicateCandidate,
): boolean {
  if (!areDatesClose(first, second)) return false;
  if (first.fitId !== null && first.fitId === second.fitId) return true;
  return haveSimilarPayees(first, second);
}
