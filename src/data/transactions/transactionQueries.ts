import { group, index, sum } from 'd3-array';

import { addDaysToDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { listParts, type Transaction } from '@/lib/transactions/transaction';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { accountTable } from '../accounts/accountTable';
import { categoryTable } from '../categories/categoryTable';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { buildFilterCondition, type ResolvedFilter } from './filterCondition';
import { TRANSACTION_LINES_SQL } from './transactionLines';
import { transactionTable } from './transactionTable';

const PAGE_LINE_COUNT = 60;

interface MatchedLine {
  transactionId: string;
  date: CalendarDate;
  amountCents: number;
  isTransfer: 0 | 1;
}

export interface TransactionPage {
  /** Newest first. */
  entries: TransactionEntry[];
  /** The `endDate` of the filter that gives the next page; `null` on the last page. */
  nextEndDate: CalendarDate | null;
}

/** Lists the transactions with the given ids, newest first. */
export function listTransactionsByIds(
  reader: SqlReader,
  ids: readonly string[],
): Promise<Transaction[]> {
  return listRecords(
    reader,
    transactionTable,
    'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY date DESC, rowid DESC',
    [JSON.stringify(ids)],
  );
}

/** @param limit - The default, -1, is no limit. */
function listMatchedLines(
  reader: SqlReader,
  filter: ResolvedFilter,
  limit = -1,
): Promise<MatchedLine[]> {
  const { sql, parameters } = buildFilterCondition(filter);
  return reader.queryRows(
    `SELECT transactionId, date, amountCents, isTransfer FROM (${TRANSACTION_LINES_SQL})
     WHERE ${sql} ORDER BY date DESC LIMIT ?`,
    [...parameters, limit],
  );
}

async function loadEntries(reader: SqlReader, lines: MatchedLine[]): Promise<TransactionEntry[]> {
  const linesByTransactionId = group(lines, ({ transactionId }) => transactionId);
  const transactions = await listTransactionsByIds(reader, [...linesByTransactionId.keys()]);
  const accountsById = index(await listRecords(reader, accountTable), ({ id }) => id);
  const categoriesById = index(
    await listRecords(reader, categoryTable),
    ({ id }): string | null => id,
  );

  return transactions.flatMap((transaction) => {
    const account = accountsById.get(transaction.accountId);
    const matchedLines = linesByTransactionId.get(transaction.id);
    if (!account || !matchedLines) return [];
    return {
      transaction,
      account,
      categories: listParts(transaction).map((part) => categoriesById.get(part.categoryId) ?? null),
      isTransfer: matchedLines.every((line) => line.isTransfer),
      matchedCents: sum(matchedLines, (line) => line.amountCents),
    };
  });
}

/**
 * Loads the transactions of the newest `lineCount` lines that `filter` selects, and the rest of
 * the last day, so that a day's total is never partial.
 */
export async function loadTransactionPage(
  reader: SqlReader,
  filter: ResolvedFilter,
  lineCount = PAGE_LINE_COUNT,
): Promise<TransactionPage> {
  const lines = await listMatchedLines(reader, filter, lineCount);
  if (lines.length < lineCount)
    return { entries: await loadEntries(reader, lines), nextEndDate: null };

  const lastDate = lines[lines.length - 1].date;
  const lastDayLines = await listMatchedLines(reader, {
    ...filter,
    startDate: lastDate,
    endDate: lastDate,
  });
  return {
    entries: await loadEntries(
      reader,
      lines.filter(({ date }) => date > lastDate).concat(lastDayLines),
    ),
    nextEndDate: addDaysToDate(lastDate, -1),
  };
}

/** Lists up to `limit` of the newest transactions that `filter` selects. */
export async function listTransactionEntries(
  reader: SqlReader,
  filter: ResolvedFilter,
  limit: number,
): Promise<TransactionEntry[]> {
  // The extra lines make up for splits, which have several lines each.
  const lines = await listMatchedLines(reader, filter, limit + PAGE_LINE_COUNT);
  return (await loadEntries(reader, lines)).slice(0, limit);
}
