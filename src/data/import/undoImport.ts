import type { SqlWriter } from '../database/database';
import { listRecords } from '../records/readRecords';
import { deleteRecords, deleteRecordsWhere, saveRecords } from '../records/writeRecords';
import { transactionTable } from '../transactions/transactionTable';
import { editTransactions } from '../transactions/transactionWrites';
import { importBatchTable, skippedRowTable } from './importTables';

/** A SELECT with a row for each transaction and each other batch whose statement also lists it. */
export const SHARED_TRANSACTIONS_SQL = `
  SELECT transactionId, transactions.importBatchId AS batchId, importBatches.id AS otherBatchId
  FROM skippedRows
  CROSS JOIN transactions ON transactions.id = transactionId
  CROSS JOIN importBatches ON importBatches.id = skippedRows.importBatchId
  WHERE batchId <> otherBatchId`;

async function moveSharedTransactions(writer: SqlWriter, batchId: string): Promise<void> {
  const rows = await writer.queryRows<{ transactionId: string; otherBatchId: string }>(
    `SELECT transactionId, otherBatchId FROM (${SHARED_TRANSACTIONS_SQL}) WHERE batchId = ?`,
    [batchId],
  );
  const otherBatchIds = new Map(rows.map((row) => [row.transactionId, row.otherBatchId]));
  await editTransactions(writer, [...otherBatchIds.keys()], (transaction) => ({
    ...transaction,
    importBatchId: otherBatchIds.get(transaction.id) ?? batchId,
  }));
}

async function unpairTransfers(writer: SqlWriter, batchId: string): Promise<void> {
  const peers = await listRecords(
    writer,
    transactionTable,
    'WHERE (id, transferPeerId) IN (SELECT transferPeerId, id FROM transactions WHERE importBatchId = ?)',
    [batchId],
  );
  const unpairedPeers = peers.map((peer) => ({ ...peer, isTransfer: false, transferPeerId: null }));
  await saveRecords(writer, transactionTable, unpairedPeers);
}

/**
 * Deletes a batch and its transactions, and unpairs their transfers in other accounts.
 * A transaction that another batch skipped as a duplicate moves to that batch instead.
 */
export async function undoImport(writer: SqlWriter, batchId: string): Promise<void> {
  await moveSharedTransactions(writer, batchId);
  await unpairTransfers(writer, batchId);
  await deleteRecordsWhere(writer, transactionTable, 'importBatchId = ?', [batchId]);
  await deleteRecordsWhere(writer, skippedRowTable, 'importBatchId = ?', [batchId]);
  await deleteRecords(writer, importBatchTable, [batchId]);
}
