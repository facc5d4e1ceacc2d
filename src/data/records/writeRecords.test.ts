import { buildTransaction } from '@test/support/ledgerFixtures';
import { openTestDatabase, readRecords, seedRecords } from '@test/support/testDatabase';

import { transactionTable } from '../transactions/transactionTable';
import { deleteRecords, insertGeneratedRecords } from './writeRecords';

const record = buildTransaction();
let database;

beforeEach(async () => {
  database = await openTestDatabase();
  jest.spyOn(Date, 'now').mockReturnValue(5_000);
});

const saveRecord = (overrides = {}) =>
  seedRecords(database, transactionTable, [buildTransaction(overrides)]);
const deleteRecord = () =>
  database.runTransaction((writer) => deleteRecords(writer, transactionTable, [record.id]));
const generateRecord = () =>
  database.runTransaction((writer) => insertGeneratedRecords(writer, transactionTable, [record]));
const queryRows = (sql) => database.runQuery((reader) => reader.queryRows(sql));

test('reads back text, boolean, null and JSON fields unchanged', async () => {
  const overrides = {
    payee: `"Café'); --😀`,
    note: '[1]',
    fitId: '007',
    tags: ['a'],
    isTransfer: true,
  };
  await saveRecord(overrides);

  expect(await readRecords(database, transactionTable)).toEqual([buildTransaction(overrides)]);
});

test('rejects a record that fails its schema', async () => {
  await expect(saveRecord({ date: '2027-02-30' })).rejects.toThrow('Choose a date.');
});

test('advances updatedAt when the clock moves backward', async () => {
  await saveRecord();
  jest.spyOn(Date, 'now').mockReturnValue(1_000);
  await saveRecord();

  expect(await queryRows('SELECT updatedAt FROM transactions')).toEqual([{ updatedAt: 5_001 }]);
});

test('gives each saved record its own change sequence number', async () => {
  await seedRecords(database, transactionTable, [record, buildTransaction({ id: 'second' })]);

  expect(await queryRows('SELECT changeSequence FROM transactions')).toEqual([
    { changeSequence: 1 },
    { changeSequence: 2 },
  ]);
});

test('leaves a tombstone that is later than the deleted version', async () => {
  await saveRecord();
  await deleteRecord();

  expect(await queryRows('SELECT * FROM tombstones')).toEqual([
    { tableName: 'transactions', recordId: record.id, deletedAt: 5_001, changeSequence: 2 },
  ]);
});

test('dates a record saved after its deletion later than the tombstone', async () => {
  await saveRecord();
  await deleteRecord();
  await saveRecord();

  expect(await queryRows('SELECT updatedAt FROM transactions')).toEqual([{ updatedAt: 5_002 }]);
});

test('removes the tombstone of a record saved after its deletion', async () => {
  await saveRecord();
  await deleteRecord();
  await saveRecord();

  expect(await queryRows('SELECT * FROM tombstones')).toEqual([]);
});

test('does not overwrite an edited record with a generated one', async () => {
  await saveRecord({ note: 'edited' });
  await generateRecord();

  expect(await queryRows('SELECT note FROM transactions')).toEqual([{ note: 'edited' }]);
});

test('does not generate a record that was deleted', async () => {
  await generateRecord();
  await deleteRecord();
  await generateRecord();

  expect(await readRecords(database, transactionTable)).toEqual([]);
});
