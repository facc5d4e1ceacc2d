import { applyRowChoice } from '@/lib/import/statementPreview';
import { generateCsvStatement } from '@test/statements/generateStatements';
import {
  buildCsv,
  commitPreviews,
  importFiles,
  openDatabaseWithAccounts,
  previewFiles,
} from '@test/support/importHarness';
import { readStatementFixture } from '@test/statements/parseHelpers';
import { readRecords } from '@test/support/testDatabase';

import { deleteAccount } from '../accounts/deleteAccount';
import { transactionTable } from '../transactions/transactionTable';
import { csvMappingTable, importBatchTable, skippedRowTable } from './importTables';

const OUTFLOW = ['checking', buildCsv('2026-07-13,ONLINE TRANSFER TO SAV,-500.00')];
const INFLOW = ['savings', buildCsv('2026-07-14,ONLINE TRANSFER FROM CHK,500.00')];

let database;

beforeEach(async () => {
  database = await openDatabaseWithAccounts([
    { id: 'checking' },
    { id: 'savings', type: 'savings' },
  ]);
});

async function listTransferFlags() {
  return (await readRecords(database, transactionTable)).map(({ isTransfer }) => isTransfer);
}

test('refuses a mismatch that was not accepted', async () => {
  const previews = await previewFiles(database, [
    'checking',
    readStatementFixture('acceptance-missing-row.csv'),
  ]);

  await expect(commitPreviews(database, previews)).rejects.toThrow('isMismatchAccepted');
});

test('stores nothing when cancelled after the first rows were written', async () => {
  const previews = await previewFiles(database, ['checking', generateCsvStatement(1_500)]);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(commitPreviews(database, previews, options)).rejects.toThrow('cancelled');

  expect(await readRecords(database, transactionTable)).toEqual([]);
});

test('refuses a preview that predates other rows of its account', async () => {
  const previews = await previewFiles(database, OUTFLOW);
  await importFiles(database, OUTFLOW);

  expect(await commitPreviews(database, previews)).toBe('accountChanged');
});

test('refuses a preview whose account was deleted', async () => {
  const previews = await previewFiles(database, OUTFLOW);
  await database.runTransaction((writer) => deleteAccount(writer, 'checking'));

  expect(await commitPreviews(database, previews)).toBe('accountDeleted');
});

test('pairs a transfer whose sides are committed together', async () => {
  await importFiles(database, OUTFLOW, INFLOW);

  expect(await listTransferFlags()).toEqual([true, true]);
});

test('leaves a side unpaired when the statement of its opposite side is not committed', async () => {
  const [, inflowPreview] = await previewFiles(database, OUTFLOW, INFLOW);

  await commitPreviews(database, [inflowPreview]);

  expect(await listTransferFlags()).toEqual([false]);
});

test('leaves a declined transfer unpaired', async () => {
  await importFiles(database, OUTFLOW);
  const [preview] = await previewFiles(database, INFLOW);

  await commitPreviews(database, [applyRowChoice(preview, 0, { isTransferDeclined: true })]);

  expect(await listTransferFlags()).toEqual([false, false]);
});

test.each([importBatchTable, csvMappingTable, skippedRowTable])(
  'deleting an account empties $name',
  async (table) => {
    await importFiles(database, OUTFLOW, OUTFLOW);

    await database.runTransaction((writer) => deleteAccount(writer, 'checking'));

    expect(await readRecords(database, table)).toEqual([]);
  },
);
