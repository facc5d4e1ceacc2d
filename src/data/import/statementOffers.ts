// What a committed statement can set besides transactions: the account's balance or its holdings.
import { convertToCalendarDate } from '@/lib/dates/calendarDate';
import { convertPositions, type HoldingChanges } from '@/lib/import/convertPositions';
import {
  getEndBalance,
  getStatementPeriod,
  type DatedBalance,
} from '@/lib/import/statementCoverage';
import type { AssignedStatement } from '@/lib/import/statementPreview';

import { setAccountBalance } from '../accounts/balances';
import type { SqlReader, SqlWriter } from '../database/database';
import { editHoldings } from '../holdings/editHoldings';
import { holdingTable } from '../holdings/holdingTable';
import { listRecords } from '../records/readRecords';
import { listAccountBatches } from './importHistory';
import { readPostedBalance, sumUnpostedCents } from './ledgerQueries';

export type StatementOffer =
  | { type: 'balance'; endBalance: DatedBalance; ledgerCents: number }
  | ({ type: 'holdings' } & HoldingChanges);

async function hasLaterStatement(
  reader: SqlReader,
  { account, statement }: AssignedStatement,
): Promise<boolean> {
  const endDate = getStatementPeriod(statement)?.endDate;
  const batches = await listAccountBatches(reader, account.id);
  return endDate !== undefined && batches.some(({ period }) => period && period.endDate > endDate);
}

/** Offers the latest statement's positions, or an end balance that differs from the account's. */
export async function readStatementOffer(
  reader: SqlReader,
  source: AssignedStatement,
  createId: () => string,
): Promise<StatementOffer | null> {
  const { account, statement } = source;
  const holdings = await listRecords(reader, holdingTable, 'WHERE accountId = ?', [account.id]);
  if (statement.positions.length > 0) {
    if (await hasLaterStatement(reader, source)) return null;
    const options = { accountId: account.id, createId, now: Date.now() };
    return { type: 'holdings', ...convertPositions(statement, holdings, options) };
  }
  const endBalance = getEndBalance(statement);
  if (!endBalance || holdings.length > 0) return null;
  const ledgerCents = await readPostedBalance(reader, account.id, endBalance.date);
  if (ledgerCents === endBalance.amountCents) return null;
  return { type: 'balance', endBalance, ledgerCents };
}

export async function acceptStatementOffer(
  writer: SqlWriter,
  accountId: string,
  offer: StatementOffer,
): Promise<void> {
  if (offer.type === 'holdings') {
    const deletedIds = offer.removedHoldings.map(({ id }) => id);
    const today = convertToCalendarDate(Date.now());
    await editHoldings(writer, { savedHoldings: offer.savedHoldings, deletedIds }, today);
    return;
  }
  const { date, amountCents } = offer.endBalance;
  const unpostedCents = await sumUnpostedCents(writer, accountId, date);
  await setAccountBalance(writer, accountId, date, amountCents + unpostedCents);
}
