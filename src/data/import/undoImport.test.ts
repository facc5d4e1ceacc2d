import { buildCsv, importFiles, openDatabaseWithAccounts } from '@test/support/importHarness';
import { readRecords } from '@test/support/testDatabase';

import { transactionTable } from '../transactions/transactionTable';
import { undoImport } from './undoImport';

const FUEL_ROW = '2026-07-01,QUILLON FUEL,-40.00';
const BAKERY_ROW = '2026-07-10,PENNYFERN BAKERY,-6.00';
const BOOKS_ROW = '2026-07-20,WRENFIELD BOOKS,-18.00';

let database;

beforeEach(async () => {
  database = await openDatabaseWithAccounts([
    { id: 'checking' },
    { id: 'savings', type: 'savings' },
  ]);
});

async function importRows(rows, accountId = 'checking') {
  const [{ batchId }] = await importFiles(database, [accountId, buildCsv(...rows)]);
  return batchId;
}

function undoBatch(batchId) {
  return database.runTransaction((writer) => undoImport(writer, batchId));
}

async function listPayees() {
  return (await readRecords(database, transactionTable)).map(({ payee }) => payee);
}

test('returns the opposite side of a transfer to its state before the import', async () => {
  await importRows(['2026-07-13,ONLINE TRANSFER TO SAV,-500.00']);
  const transactionsBefore = await readRecords(database, transactionTable);

  await undoBatch(await importRows(['2026-07-14,ONLINE TRANSFER FROM CHK,500.00'], 'savings'));

  expect(await readRecords(database, transactionTable)).toEqual(transactionsBefore);
});

describe('two overlapping statements', () => {
  let firstBatchId;
  let secondBatchId;

  beforeEach(async () => {
    firstBatchId = await importRows([FUEL_ROW, BAKERY_ROW]);
    secondBatchId = await importRows([BAKERY_ROW, BOOKS_ROW]);
  });

  test('undoing the first keeps the row that the second skipped', async () => {
    await undoBatch(firstBatchId);

    expect(await listPayees()).toEqual(['Pennyfern Bakery', 'Wrenfield Books']);
  });

  test('undoing the second keeps every row of the first', async () => {
    await undoBatch(secondBatchId);

    expect(await listPayees()).toEqual(['Quillon Fuel', 'Pennyfern Bakery']);
  });

  test('undoing both leaves no row', async () => {
    await undoBatch(firstBatchId);
    await undoBatch(secondBatchId);

    expect(await listPayees()).toEqual([]);
  });
});
