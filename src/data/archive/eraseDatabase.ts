import { insertDefaultCategories } from '../categories/categoryWrites';
import type { SqlWriter } from '../database/database';

/** Returns the database to its state after a first launch. It leaves no tombstone. */
export async function eraseDatabase(writer: SqlWriter): Promise<void> {
  // changeCounter is kept, so that no change sequence number is used twice.
  const tables = await writer.queryRows<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name != 'changeCounter' AND name NOT GLOB 'sqlite_*'`,
  );
  for (const { name } of tables) await writer.executeStatement(name, `DELETE FROM "${name}"`);
  await insertDefaultCategories(writer);
}
