import { accountTable } from '../accounts/accountTable';
import { balanceCheckpointTable } from '../accounts/balanceCheckpointTable';
import { budgetTable } from '../budgets/budgetTable';
import { categoryTable } from '../categories/categoryTable';
import { exchangeRateTable } from '../currencies/exchangeRateTable';
import { householdTable } from '../currencies/householdTable';
import { goalTable } from '../goals/goalTable';
import { holdingTable } from '../holdings/holdingTable';
import { csvMappingTable, importBatchTable, skippedRowTable } from '../import/importTables';
import { merchantRuleTable } from '../merchants/merchantRuleTable';
import { holdingSnapshotTable } from '../net-worth/holdingSnapshotTable';
import { planTable } from '../retirement/planTable';
import { roadmapColumnTable } from '../roadmap/roadmapColumnTable';
import { transactionTable } from '../transactions/transactionTable';
import { plannedYearTable, withdrawalTable } from '../withdrawals/withdrawalTables';
import { yearlyBillTable } from '../yearly-bills/yearlyBillTable';
import type { RecordTable } from './recordTable';

/** Every table that syncs and that the export archive contains. */
export const RECORD_TABLES: readonly RecordTable[] = [
  // Referenced tables come before the tables that reference them.
  householdTable,
  planTable,
  plannedYearTable,
  withdrawalTable,
  accountTable,
  balanceCheckpointTable,
  exchangeRateTable,
  holdingTable,
  holdingSnapshotTable,
  categoryTable,
  importBatchTable,
  csvMappingTable,
  transactionTable,
  skippedRowTable,
  merchantRuleTable,
  goalTable,
  roadmapColumnTable,
  budgetTable,
  yearlyBillTable,
];
