import { saveEditedRecord } from '@/data/records/saveEditedRecord';
import { deleteRecords } from '@/data/records/writeRecords';
import { yearlyBillTable } from '@/data/yearly-bills/yearlyBillTable';
import type { YearlyBill } from '@/lib/yearly-bills/yearlyBill';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

interface BillActions {
  saveBill(bill: YearlyBill, initialBill?: YearlyBill): Promise<WriteResult>;
  deleteBill(billId: string): Promise<WriteResult>;
}

export function useBillActions(): BillActions {
  return {
    saveBill: useGuardedWrite((writer, bill: YearlyBill, initialBill?: YearlyBill) =>
      saveEditedRecord(writer, yearlyBillTable, bill, initialBill),
    ),
    deleteBill: useGuardedWrite((writer, billId: string) =>
      deleteRecords(writer, yearlyBillTable, [billId]),
    ),
  };
}
