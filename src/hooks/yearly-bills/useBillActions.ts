import { deleteRecords, saveRecords } from '@/data/records/writeRecords';
import { yearlyBillTable } from '@/data/yearly-bills/yearlyBillTable';
import type { YearlyBill } from '@/lib/yearly-bills/yearlyBill';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

interface BillActions {
  saveBill(bill: YearlyBill): Promise<WriteResult>;
  deleteBill(billId: string): Promise<WriteResult>;
}

export function useBillActions(): BillActions {
  return {
    saveBill: useGuardedWrite((writer, bill: YearlyBill) =>
      saveRecords(writer, yearlyBillTable, [bill]),
    ),
    deleteBill: useGuardedWrite((writer, billId: string) =>
      deleteRecords(writer, yearlyBillTable, [billId]),
    ),
  };
}
