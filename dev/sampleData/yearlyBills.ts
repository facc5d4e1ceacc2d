import type { SqlWriter } from '@/data/database/database';
import { saveRecords } from '@/data/records/writeRecords';
import { yearlyBillTable } from '@/data/yearly-bills/yearlyBillTable';
import { getDefaultCategoryId, type DefaultCategoryKey } from '@/lib/categories/defaultCategories';

const BILL_ROWS: [name: string, dueMonth: number, category: DefaultCategoryKey, cents: number][] = [
  ['Car insurance', 2, 'insurance', 132_000],
  ['Vehicle registration', 4, 'transportation', 28_600],
  ['Summer vacation', 7, 'travel', 108_000],
  ['Vet checkup', 9, 'pets', 33_000],
  ['Home insurance', 10, 'insurance', 148_000],
  ['Holiday gifts', 12, 'gifts', 48_000],
];

export function saveSampleYearlyBills(writer: SqlWriter): Promise<void> {
  const bills = BILL_ROWS.map(([name, dueMonth, category, amountCents], index) => ({
    id: `sample-yearly-bill-${index}`,
    name,
    amountCents,
    dueMonth,
    categoryId: getDefaultCategoryId(category),
  }));
  return saveRecords(writer, yearlyBillTable, bills);
}
