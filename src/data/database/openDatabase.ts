import { MIGRATIONS } from '../migrations/migrations';
import { createDatabase, runInTransaction, type Database, type SqlConnection } from './database';

/** Applies the pending migrations, each in its own transaction, and returns the database. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const [{ user_version: storedVersion }] = await connection.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, found ${storedVersion}`);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await runInTransaction(connection, async () => {
      await connection.executeScript(migrations[version - 1]);
      await connection.executeScript(`PRAGMA user_version = ${version}`);
    });
  }
  return createDatabase(connection);
}
