import initSqlJs from 'sql.js';

import type { Database, SqlConnection, SqlValue } from '@/data/database/database';
import { openDatabase } from '@/data/database/openDatabase';
import { listRecords } from '@/data/records/readRecords';
import type { IdentifiedRecord, RecordTable } from '@/data/records/recordTable';
import { saveRecords } from '@/data/records/writeRecords';

const STRING_OR_PLACEHOLDER_PATTERN = /'[^']*'|\?(\d*)/g;

/** Makes each number parameter a REAL, as expo-sqlite binds it on iOS. */
function convertNumbersToReal(sql: string, parameters: SqlValue[]): string {
  let highestPosition = 0;
  return sql.replace(STRING_OR_PLACEHOLDER_PATTERN, (token, digits?: string) => {
    if (digits === undefined) return token;
    const position = Number(digits) || highestPosition + 1;
    highestPosition = Math.max(highestPosition, position);
    return typeof parameters[position - 1] === 'number' ? `(${token} + 0.0)` : token;
  });
}

/** Opens an in-memory SQLite database: an empty one, or a copy of the file in `fileBytes`. */
export async function openTestConnection(fileBytes?: Uint8Array): Promise<SqlConnection> {
  const sqlite = new (await initSqlJs()).Database(fileBytes);
  return {
    async executeScript(sql) {
      sqlite.exec(sql);
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      // Android binds a whole number as an INTEGER, as sql.js does.
      const platformSql =
        process.env.EXPO_OS === 'ios' ? convertNumbersToReal(sql, parameters) : sql;
      const statement = sqlite.prepare(platformSql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

export async function openTestDatabase(): Promise<Database> {
  return openDatabase(await openTestConnection());
}

export function seedRecords<Entity extends IdentifiedRecord>(
  database: Database,
  table: RecordTable<Entity>,
  records: Entity[],
): Promise<void> {
  return database.runTransaction((writer) => saveRecords(writer, table, records));
}

export function readRecords<Entity extends IdentifiedRecord>(
  database: Database,
  table: RecordTable<Entity>,
): Promise<Entity[]> {
  return database.runQuery((reader) => listRecords(reader, table));
}
