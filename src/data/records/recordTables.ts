import { accountTable } from '../accounts/accountTable';
import { balanceCheckpointTable } from '../accounts/balanceCheckpointTable';
import { categoryTable } from '../categories/categoryTable';
import { exchangeRateTable } from '../currencies/exchangeRateTable';
import { holdingTable } from '../holdings/holdingTable';
import { holdingSnapshotTable } from '../net-worth/holdingSnapshotTable';
import { transactionTable } from '../transactions/transactionTable';
import type { RecordTable } from './recordTable';

/** Every table that syncs and that the export archive contains. */
export const RECORD_TABLES: readonly RecordTable[] = [
  // Referenced tables come before the tables that reference them.
  accountTable,
  balanceCheckpointTable,
  exchangeRateTable,
  holdingTable,
  holdingSnapshotTable,
  categoryTable,
  transactionTable,
];
