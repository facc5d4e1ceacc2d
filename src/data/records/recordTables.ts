import { accountTable } from '../accounts/accountTable';
import { categoryTable } from '../categories/categoryTable';
import { transactionTable } from '../transactions/transactionTable';
import type { RecordTable } from './recordTable';

/** Every table that syncs and that the export archive contains. */
export const RECORD_TABLES: readonly RecordTable[] = [
  // Referenced tables come before the tables that reference them.
  accountTable,
  categoryTable,
  transactionTable,
];
