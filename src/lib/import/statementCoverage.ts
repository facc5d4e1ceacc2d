import { extent, max, sum } from 'd3-array';

import type { CalendarDate } from '../dates/calendarDate';
import type { ParsedStatement, StatementPeriod } from '../statements/parsedStatement';
import type { ImportBatch } from './importBatch';

/** The dates and balances between which a statement runs. */
type StatementCoverage = Pick<ImportBatch, 'period' | 'startBalanceCents' | 'endBalanceCents'>;

export interface DatedBalance {
  date: CalendarDate;
  amountCents: number;
}

export function getDateRange(dates: readonly CalendarDate[]): StatementPeriod | null {
  const [startDate, endDate] = extent(dates);
  return startDate === undefined ? null : { startDate, endDate };
}

export function getRowPeriod({ rows }: ParsedStatement): StatementPeriod | null {
  return getDateRange(rows.map(({ date }) => date));
}

export function getStatementPeriod(statement: ParsedStatement): StatementPeriod | null {
  return statement.period ?? getRowPeriod(statement);
}

export function getCoverage(statement: ParsedStatement): StatementCoverage {
  const { startBalance, endBalance, rows } = statement;
  const impliedStartCents =
    endBalance && endBalance.amountCents - sum(rows, ({ amountCents }) => amountCents);
  return {
    period: getStatementPeriod(statement),
    startBalanceCents: startBalance?.amountCents ?? impliedStartCents,
    endBalanceCents: endBalance?.amountCents ?? null,
  };
}

/** Returns the date from which a bank's balance includes `row`. */
export function getPostingDate(row: {
  date: CalendarDate;
  postedDate: CalendarDate | null;
}): CalendarDate {
  return row.postedDate !== null && row.postedDate > row.date ? row.postedDate : row.date;
}

/** Returns the statement's end balance, dated no earlier than its last row. */
export function getEndBalance(statement: ParsedStatement): DatedBalance | null {
  const { endBalance, period, rows } = statement;
  if (!endBalance) return null;
  const date = max([endBalance.date ?? period?.endDate, max(rows, getPostingDate)], (day) => day);
  return date === undefined ? null : { date, amountCents: endBalance.amountCents };
}

function isContinuedBy(earlier: StatementCoverage, later: StatementCoverage): boolean {
  if (!earlier.period || !later.period || earlier.endBalanceCents === null) return false;
  return (
    earlier.endBalanceCents === later.startBalanceCents &&
    earlier.period.startDate < later.period.startDate &&
    earlier.period.endDate <= later.period.startDate
  );
}

/** Tests whether one statement starts where the other ends, so that they share no row. */
export function areConsecutive(first: StatementCoverage, second: StatementCoverage): boolean {
  return isContinuedBy(first, second) || isContinuedBy(second, first);
}
