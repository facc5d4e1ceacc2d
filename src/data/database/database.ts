import { createTaskQueue } from '@/lib/tasks/taskQueue';

export type SqlValue = string | number | null;

export interface SqlReader {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection: expo-sqlite in the app, sql.js in tests and benchmarks. */
export interface SqlConnection extends SqlReader {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
}

export interface SqlWriter extends SqlReader {
  /** Executes a statement that changes `tableName`, which subscribers learn after the commit. */
  executeStatement(tableName: string, sql: string, parameters?: SqlValue[]): Promise<void>;
}

export type ChangeListener = (changedTableNames: string[]) => void;

/**
 * Runs one callback at a time, so a query never sees a partial transaction.
 * A callback must use the reader or writer that it receives: awaiting `Database` in it deadlocks.
 */
export interface Database {
  runQuery<Result>(read: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /** Commits when `write` resolves and rolls back when it rejects. */
  runTransaction<Result>(write: (writer: SqlWriter) => Promise<Result>): Promise<Result>;
  /** @returns A function that removes `listener`. */
  subscribeToChanges(listener: ChangeListener): () => void;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<ChangeListener>();
  const enqueueTask = createTaskQueue();

  return {
    runQuery: (read) => enqueueTask(() => read(connection)),

    async runTransaction(write) {
      const changedTableNames = new Set<string>();
      const writer: SqlWriter = {
        queryRows: connection.queryRows,
        async executeStatement(tableName, sql, parameters) {
          changedTableNames.add(tableName);
          await connection.queryRows(sql, parameters);
        },
      };
      const result = await enqueueTask(() => runInTransaction(connection, () => write(writer)));
      if (changedTableNames.size > 0) {
        listeners.forEach((listener) => listener([...changedTableNames]));
      }
      return result;
    },

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
