import { openTestConnection } from '@test/support/testDatabase';

import { openDatabase } from './openDatabase';

const CREATE_TABLE = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first')";
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN size INTEGER';

test('applies only the pending migrations', async () => {
  const connection = await openTestConnection();
  await openDatabase(connection, [CREATE_TABLE]);
  await openDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(await connection.queryRows('SELECT * FROM items')).toEqual([
    { name: 'first', size: null },
  ]);
});

test('rolls back a migration that fails midway', async () => {
  const connection = await openTestConnection();
  await openDatabase(connection, [CREATE_TABLE, `${ADD_COLUMN}; INVALID`]).catch(() => undefined);

  expect(await connection.queryRows('SELECT * FROM items')).toEqual([{ name: 'first' }]);
});

test('refuses a database written by a later release', async () => {
  const connection = await openTestConnection();
  await openDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  await expect(openDatabase(connection, [CREATE_TABLE])).rejects.toThrow('at most 1, found 2');
});

test('turns on the overwriting of deleted rows', async () => {
  const connection = await openTestConnection();
  await openDatabase(connection, []);

  expect(await connection.queryRows('PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);
});
