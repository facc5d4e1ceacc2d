import { formatDate, formatShortDate } from '@/lib/dates/formatDate';
import type { StatementPeriod } from '@/lib/statements/parsedStatement';

/** Formats `period` as `Mar 1 – Mar 31, 2027`. */
export function formatPeriod({ startDate, endDate }: StatementPeriod): string {
  if (startDate === endDate) return formatDate(endDate);
  return `${formatShortDate(startDate, endDate)} – ${formatDate(endDate)}`;
}

/** Joins the parts of a subtitle, leaving out those that are absent. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatRowTitle(payee: string): string {
  return payee || 'No description';
}
