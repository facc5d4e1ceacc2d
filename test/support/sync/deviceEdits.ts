import { deleteRecords } from '@/data/records/writeRecords';
import { transactionTable } from '@/data/transactions/transactionTable';

import { buildTransaction } from '../ledgerFixtures';
import { readRecords, seedRecords } from '../testDatabase';
import type { TestDevice } from './testDevice';

/** Saves a transaction for each entry of `notesById`. */
export function saveNotes(
  { database }: TestDevice,
  notesById: Record<string, string>,
): Promise<void> {
  const transactions = Object.entries(notesById).map(([id, note]) =>
    buildTransaction({ id, note }),
  );
  return seedRecords(database, transactionTable, transactions);
}

/** Returns the note of each transaction, by id. */
export async function readNotes({ database }: TestDevice): Promise<Record<string, string>> {
  const transactions = await readRecords(database, transactionTable);
  return Object.fromEntries(transactions.map(({ id, note }) => [id, note]));
}

export function deleteTransaction({ database }: TestDevice, id: string): Promise<void> {
  return database.runTransaction((writer) => deleteRecords(writer, transactionTable, [id]));
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.syncNow();
}
