import { group, index, sum } from 'd3-array';

import { addDaysToDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { listParts, type Transaction } from '@/lib/transactions/transaction';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { accountTable } from '../accounts/accountTable';
import { categoryTable } from '../categories/categoryTable';
import type { SqlReader } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import { listRecords } from '../records/readRecords';
import { buildFilterCondition, type ResolvedFilter } from './filterCondition';
import { TRANSACTION_LINES_SQL } from './transactionLines';
import { transactionTable } from './transactionTable';

const PAGE_LINE_COUNT = 60;
const RECENT_DAY_COUNT = 120;
const MAXIMUM_DATE = '9999-12-31';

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
  /** Selects this page and those after it. The last page lists its ids, which saves a second search. */
  totalFilter: ResolvedFilter;
}

/** Lists the transactions with the given ids, newest first. */
export function listTransactionsByIds(
  reader: SqlReader,
  ids: readonly string[],
): Promise<Transaction[]> {
  return listRecords(
    reader,
    transactionTable,
    `WHERE id ${IN_JSON_LIST} ORDER BY date DESC, rowid DESC`,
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

/** Searches the most recent days first, so a common filter sorts few lines. */
async function listNewestLines(
  reader: SqlReader,
  filter: ResolvedFilter,
  lineCount: number,
): Promise<MatchedLine[]> {
  const [{ lastDate }] = await reader.queryRows<{ lastDate: CalendarDate | null }>(
    'SELECT max(date) AS lastDate FROM transactions WHERE date <= ?',
    [filter.endDate ?? MAXIMUM_DATE],
  );
  if (lastDate === null) return [];
  const startDate = addDaysToDate(lastDate, -RECENT_DAY_COUNT);
  if (filter.startDate && filter.startDate >= startDate)
    return listMatchedLines(reader, filter, lineCount);

  const recentLines = await listMatchedLines(reader, { ...filter, startDate }, lineCount);
  if (recentLines.length === lineCount) return recentLines;
  const olderFilter = { ...filter, endDate: addDaysToDate(startDate, -1) };
  return recentLines.concat(
    await listMatchedLines(reader, olderFilter, lineCount - recentLines.length),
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
  const lines = await listNewestLines(reader, filter, lineCount);
  if (lines.length < lineCount) {
    return {
      entries: await loadEntries(reader, lines),
      nextEndDate: null,
      totalFilter: { ...filter, transactionIds: lines.map((line) => line.transactionId) },
    };
  }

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
    totalFilter: filter,
  };
}

/** Lists up to `limit` of the newest transactions that `filter` selects. */
export async function listTransactionEntries(
  reader: SqlReader,
  filter: ResolvedFilter,
  limit: number,
): Promise<TransactionEntry[]> {
  // The extra lines make up for splits, which have several lines each.
  const lines = await listNewestLines(reader, filter, limit + PAGE_LINE_COUNT);
  return (await loadEntries(reader, lines)).slice(0, limit);
}

export async function findTransactionEntry(
  reader: SqlReader,
  id: string,
): Promise<TransactionEntry | null> {
  const entries = await loadEntries(
    reader,
    await listMatchedLines(reader, { transactionIds: [id] }),
  );
  return entries[0] ?? null;
}

export async function listTransactionIds(
  reader: SqlReader,
  filter: ResolvedFilter,
): Promise<string[]> {
  const { sql, parameters } = buildFilterCondition(filter);
  const [{ ids }] = await reader.queryRows<{ ids: string }>(
    `SELECT json_group_array(DISTINCT transactionId) AS ids FROM (${TRANSACTION_LINES_SQL}) WHERE ${sql}`,
    parameters,
  );
  return JSON.parse(ids);
}

/** Lists the tags in use, most used first. */
export async function listTags(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ tag: string }>(
    `SELECT tag.value AS tag FROM (${TRANSACTION_LINES_SQL}) CROSS JOIN json_each(tags) AS tag
     WHERE tags <> '[]' GROUP BY tag.value ORDER BY count(*) DESC, tag.value`,
  );
  return rows.map(({ tag }) => tag);
}
