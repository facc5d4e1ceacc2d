import { accountTable } from '@/data/accounts/accountTable';
import { insertDefaultCategories } from '@/data/categories/categoryWrites';
import type { Database, SqlWriter } from '@/data/database/database';
import { saveRecords } from '@/data/records/writeRecords';
import { transactionTable } from '@/data/transactions/transactionTable';
import type { Transaction } from '@/lib/transactions/transaction';

import { buildAccount, buildTransaction } from './ledgerFixtures';
import { openTestDatabase } from './testDatabase';

const ACCOUNTS = [
  buildAccount(),
  buildAccount({ id: 'savings', name: 'Savings', type: 'savings' }),
  buildAccount({ id: 'card', name: 'Rewards card', type: 'creditCard' }),
  buildAccount({ id: 'loan', name: 'Home loan', type: 'loan' }),
  buildAccount({ id: 'euro', name: 'Paris checking', currency: 'EUR' }),
];

/** Saves five accounts, the default categories and `transactions`, whose ids default to `t0`, `t1`… */
export async function saveTestLedger(
  writer: SqlWriter,
  transactions: Partial<Transaction>[],
): Promise<void> {
  await insertDefaultCategories(writer);
  await saveRecords(writer, accountTable, ACCOUNTS);
  await saveRecords(
    writer,
    transactionTable,
    transactions.map((fields, index) => buildTransaction({ id: `t${index}`, ...fields })),
  );
}

export async function openTestLedger(transactions: Partial<Transaction>[]): Promise<Database> {
  const database = await openTestDatabase();
  await database.runTransaction((writer) => saveTestLedger(writer, transactions));
  return database;
}
