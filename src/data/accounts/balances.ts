import type { CalendarDate } from '@/lib/dates/calendarDate';

import type { SqlReader, SqlWriter } from '../database/database';
import { findRecord } from '../records/readRecords';
import { saveRecords } from '../records/writeRecords';
import { accountTable } from './accountTable';
import { balanceCheckpointTable } from './balanceCheckpointTable';

/** Selects each account's start-of-day balances: its opening balance and its other checkpoints. */
export const CHECKPOINTS_SQL = `
  SELECT id AS accountId, openingDate AS date, openingBalanceCents AS balanceCents FROM accounts
  UNION ALL
  SELECT accountId, date, balanceCents FROM balanceCheckpoints
  JOIN accounts ON accounts.id = accountId AND openingDate != date`;

/** Returns SQL that totals the transactions of the account of the row `checkpoint`. */
export function formatTransactionSum(dateCondition: string): string {
  return `(SELECT coalesce(sum(amountCents), 0) FROM transactions
    WHERE accountId = checkpoint.accountId AND ${dateCondition})`;
}

/** Counts forward from the latest checkpoint up to `?1`, or else backward from the earliest. */
const BALANCES_SQL = `
  SELECT accountId,
    balanceCents
      + ${formatTransactionSum('date BETWEEN checkpoint.date AND ?1')}
      - ${formatTransactionSum('date > ?1 AND date < checkpoint.date')} AS balanceCents
  FROM (
    SELECT *, row_number() OVER (
      PARTITION BY accountId ORDER BY date > ?1, abs(julianday(date) - julianday(?1))
    ) AS rank
    FROM (${CHECKPOINTS_SQL})
  ) AS checkpoint
  WHERE rank = 1`;

interface BalanceRow {
  accountId: string;
  balanceCents: number;
}

/** Returns each account's ledger balance at the end of `date`, by account id. Ignores holdings. */
export async function readAccountBalances(
  reader: SqlReader,
  date: CalendarDate,
): Promise<Map<string, number>> {
  const rows = await reader.queryRows<BalanceRow>(BALANCES_SQL, [date]);
  return new Map(rows.map(({ accountId, balanceCents }) => [accountId, balanceCents]));
}

/** Returns one account's ledger balance at the end of `date`; 0 when the account is missing. */
export async function readAccountBalance(
  reader: SqlReader,
  accountId: string,
  date: CalendarDate,
): Promise<number> {
  const sql = `${BALANCES_SQL} AND accountId = ?2`;
  const rows = await reader.queryRows<BalanceRow>(sql, [date, accountId]);
  return rows.at(0)?.balanceCents ?? 0;
}

/**
 * Makes the account's balance `balanceCents` at the end of `date`. It stores a checkpoint rather
 * than a transaction, so earlier rows that are imported later are not counted twice.
 */
export async function setAccountBalance(
  writer: SqlWriter,
  accountId: string,
  date: CalendarDate,
  balanceCents: number,
): Promise<void> {
  const account = await findRecord(writer, accountTable, accountId);
  if (!account) throw new Error(`accounts has no record with id ${accountId}`);
  const [{ dayTotalCents }] = await writer.queryRows<{ dayTotalCents: number }>(
    `SELECT coalesce(sum(amountCents), 0) AS dayTotalCents
     FROM transactions WHERE accountId = ? AND date = ?`,
    [accountId, date],
  );
  const startBalanceCents = balanceCents - dayTotalCents;

  if (date === account.openingDate) {
    await saveRecords(writer, accountTable, [
      { ...account, openingBalanceCents: startBalanceCents },
    ]);
  } else {
    await saveRecords(writer, balanceCheckpointTable, [
      { id: `${accountId}:${date}`, accountId, date, balanceCents: startBalanceCents },
    ]);
  }
}

/** A checkpoint as the user entered it: with the balance at the end of its day. */
export interface ValueUpdate {
  checkpointId: string;
  date: CalendarDate;
  endBalanceCents: number;
}

/** Lists an account's checkpoints other than its opening balance, newest first. */
export function listValueUpdates(reader: SqlReader, accountId: string): Promise<ValueUpdate[]> {
  return reader.queryRows(
    `SELECT id AS checkpointId, date,
       balanceCents + ${formatTransactionSum('date = checkpoint.date')} AS endBalanceCents
     FROM balanceCheckpoints AS checkpoint WHERE accountId = ? ORDER BY date DESC`,
    [accountId],
  );
}
