import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { formatCount } from '../money/formatNumber';

export function isPriceStale(ageMs: number): boolean {
  return ageMs > millisecondsInDay;
}

/** Formats an age as `just now`, `15 min ago`, `3 hr ago` or `2 days ago`. */
export function formatPriceAge(ageMs: number): string {
  if (ageMs < millisecondsInMinute) return 'just now';
  if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)} min ago`;
  if (ageMs < millisecondsInDay) return `${Math.floor(ageMs / millisecondsInHour)} hr ago`;
  return `${formatCount(Math.floor(ageMs / millisecondsInDay), 'day')} ago`;
}
