import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/data/database/database';
import { openDatabase } from '@/data/database/openDatabase';

export async function openDeviceDatabase(): Promise<Database> {
  const sqlite = await openDatabaseAsync('longtally.db');
  return openDatabase({
    executeScript: (sql) => sqlite.execAsync(sql),
    queryRows: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
  });
}
