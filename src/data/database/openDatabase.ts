import { MIGRATIONS } from '../migrations/migrations';
import { createDatabase, runInTransaction, type Database, type SqlConnection } from './database';

/** With SQLite's default of 2 MiB, writes to a large ledger keep rereading its index pages. */
const PAGE_CACHE_KIB = 32_768;

/** Applies the pending migrations, each in its own transaction, and returns the database. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  await connection.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  // Overwrites deleted rows, which would otherwise remain in free pages even after an erase.
  await connection.executeScript('PRAGMA secure_delete = ON');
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
