import { readAccountBalance } from '@/data/accounts/balances';
import type { SqlWriter } from '@/data/database/database';
import { importBatchTable } from '@/data/import/importTables';
import { listRecords } from '@/data/records/readRecords';
import { saveRecords } from '@/data/records/writeRecords';
import { transactionTable } from '@/data/transactions/transactionTable';
import { addDaysToDate, convertToLocalDate, type CalendarDate } from '@/lib/dates/calendarDate';

import { SAMPLE_ACCOUNTS } from './accounts';

const BATCH_COUNT = 6;
const BATCH_DAY_COUNT = 30;

const IMPORTED_ACCOUNTS = [
  { accountKey: 'checking', format: 'ofx', daysSinceImport: 2 },
  { accountKey: 'savings', format: 'pdf', daysSinceImport: 12 },
  // Overdue under the default reminder of 30 days.
  { accountKey: 'card', format: 'csv', daysSinceImport: 34 },
] as const;

/** Saves a batch that ends on `endDate`, and makes the sample transactions of its period its own. */
async function saveBatch(
  writer: SqlWriter,
  { accountKey, format }: (typeof IMPORTED_ACCOUNTS)[number],
  id: string,
  endDate: CalendarDate,
): Promise<void> {
  const accountId = SAMPLE_ACCOUNTS[accountKey].id;
  const startDate = addDaysToDate(endDate, 1 - BATCH_DAY_COUNT);
  const endBalanceCents = await readAccountBalance(writer, accountId, endDate);
  const transactions = await listRecords(
    writer,
    transactionTable,
    'WHERE accountId = ? AND date BETWEEN ? AND ?',
    [accountId, startDate, endDate],
  );
  const importedTransactions = transactions.map((row) => ({ ...row, importBatchId: id }));
  await saveRecords(writer, transactionTable, importedTransactions);
  await saveRecords(writer, importBatchTable, [
    {
      id,
      accountId,
      fileName: `${accountKey}-${endDate}.${format}`,
      format,
      originKey: null,
      period: { startDate, endDate },
      startBalanceCents: await readAccountBalance(writer, accountId, addDaysToDate(startDate, -1)),
      endBalanceCents,
      computedEndCents: endBalanceCents,
      status: 'validated',
      createdAt: convertToLocalDate(endDate).getTime(),
    },
  ]);
}

export async function saveSampleImports(writer: SqlWriter, today: CalendarDate): Promise<void> {
  for (const source of IMPORTED_ACCOUNTS) {
    for (let index = 0; index < BATCH_COUNT; index++) {
      const endDate = addDaysToDate(today, -source.daysSinceImport - index * BATCH_DAY_COUNT);
      await saveBatch(writer, source, `sample-import-${source.accountKey}-${index}`, endDate);
    }
  }
}
