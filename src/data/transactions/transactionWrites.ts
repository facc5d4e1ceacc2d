import { TRANSFER_ACCOUNT_TYPES, type Category } from '@/lib/categories/category';
import type { Transaction } from '@/lib/transactions/transaction';
import { assignCategory, isAddedByHand } from '@/lib/transactions/transactionEdits';
import {
  applyEditForm,
  getEditFormValues,
  type EditFormValues,
} from '@/lib/transactions/transactionForm';

import { listAccounts } from '../accounts/listAccounts';
import type { SqlReader, SqlWriter } from '../database/database';
import { learnRules, restoreRules, type RuleSnapshot } from '../merchants/merchantRuleWrites';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { listTransactionsByIds } from './transactionQueries';
import { transactionTable } from './transactionTable';

/** The records that a write changed, as they were before it. */
export interface UndoSnapshot {
  transactions: Transaction[];
  rules?: RuleSnapshot;
}

export async function restoreSnapshot(writer: SqlWriter, snapshot: UndoSnapshot): Promise<void> {
  await saveRecords(writer, transactionTable, snapshot.transactions);
  if (snapshot.rules) await restoreRules(writer, snapshot.rules);
}

/** @param learnsCategory - Whether the user chose the category, rather than accepting a suggestion. */
export async function addTransactions(
  writer: SqlWriter,
  transactions: readonly Transaction[],
  learnsCategory: boolean,
): Promise<void> {
  await saveRecords(writer, transactionTable, transactions);
  const [{ rawPayee, categoryId, transferPeerId }] = transactions;
  if (learnsCategory && categoryId && !transferPeerId)
    await learnRules(writer, [rawPayee], { categoryId });
}

export async function editTransactions(
  writer: SqlWriter,
  ids: readonly string[],
  editTransaction: (transaction: Transaction) => Transaction,
): Promise<UndoSnapshot> {
  const transactions = await listTransactionsByIds(writer, ids);
  await saveRecords(writer, transactionTable, transactions.map(editTransaction));
  return { transactions };
}

/** A loan's side of a payment must not teach that the paying side is a transfer too. */
async function listLearnablePayees(
  reader: SqlReader,
  transactions: Transaction[],
  category: Category,
): Promise<string[]> {
  const accountIds = (await listAccounts(reader))
    .filter(({ type }) => category.group === 'income' || !TRANSFER_ACCOUNT_TYPES.includes(type))
    .map(({ id }) => id);
  return transactions
    .filter(({ accountId }) => accountIds.includes(accountId))
    .map(({ rawPayee }) => rawPayee);
}

/** Sets the category of the transactions that are not split, and of their merchants' rules. */
export async function changeCategory(
  writer: SqlWriter,
  ids: readonly string[],
  category: Category | null,
  { learnsRules = true } = {},
): Promise<UndoSnapshot> {
  const transactions = (await listTransactionsByIds(writer, ids)).filter(({ splits }) => !splits);
  await saveRecords(
    writer,
    transactionTable,
    transactions.map((transaction) => assignCategory(transaction, category)),
  );
  if (!category || !learnsRules) return { transactions };
  const rawPayees = await listLearnablePayees(writer, transactions, category);
  return { transactions, rules: await learnRules(writer, rawPayees, { categoryId: category.id }) };
}

/** Lists the opposite sides of the transfers that were added by hand, as one entry, in both accounts. */
async function listLinkedPeers(
  reader: SqlReader,
  transactions: readonly Transaction[],
): Promise<Transaction[]> {
  const peerIds = transactions
    .filter(isAddedByHand)
    .flatMap(({ transferPeerId }) => transferPeerId ?? []);
  return (await listTransactionsByIds(reader, peerIds)).filter(isAddedByHand);
}

/** The opposite side of a transfer gets the new date, and the new amount unless it was converted. */
export async function saveEditForm(
  writer: SqlWriter,
  id: string,
  changes: Partial<EditFormValues>,
): Promise<void> {
  const [transaction] = await listTransactionsByIds(writer, [id]);
  const values = { ...getEditFormValues(transaction), ...changes };
  const editedTransaction = applyEditForm(transaction, values);
  const { rawPayee, payee, tags, date, amountCents } = editedTransaction;
  const peers = (await listLinkedPeers(writer, [transaction])).map((peer) => ({
    ...peer,
    date: peer.date === transaction.date ? date : peer.date,
    amountCents:
      peer.amountCents === -transaction.amountCents && !peer.splits
        ? -amountCents
        : peer.amountCents,
  }));
  await saveRecords(writer, transactionTable, [editedTransaction, ...peers]);
  if (values.updatesRule) await learnRules(writer, [rawPayee], { payee: payee || null, tags });
}

/** Deletes the transactions, and both sides of a transfer that was added by hand. */
export async function deleteTransactions(
  writer: SqlWriter,
  ids: readonly string[],
): Promise<UndoSnapshot> {
  const peers = await listLinkedPeers(writer, await listTransactionsByIds(writer, ids));
  const deletedIds = ids.concat(peers.map(({ id }) => id));
  const transactions = await listTransactionsByIds(writer, deletedIds);
  await deleteRecords(writer, transactionTable, deletedIds);
  // Restoring the oldest first keeps the order of each day's transactions.
  return { transactions: transactions.reverse() };
}
