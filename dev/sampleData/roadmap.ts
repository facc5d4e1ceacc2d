import type { SqlWriter } from '@/data/database/database';
import { saveRecords } from '@/data/records/writeRecords';
import { roadmapColumnTable } from '@/data/roadmap/roadmapColumnTable';

const SHARED_FIELDS = {
  spouseIncomeCents: 0,
  filingStatus: 'single',
  stateTaxPercent: 4.5,
  annualReturnPercent: 4,
} as const;

export function saveSampleRoadmap(writer: SqlWriter): Promise<void> {
  return saveRecords(writer, roadmapColumnTable, [
    {
      ...SHARED_FIELDS,
      id: 'current',
      grossIncomeCents: 12_800_000,
      monthlyBudgetCents: { fixed: 320_000, essentials: 160_000, extras: 90_000 },
    },
    {
      ...SHARED_FIELDS,
      id: 'nearTerm',
      grossIncomeCents: 14_800_000,
      monthlyBudgetCents: { fixed: 320_000, essentials: 165_000, extras: 100_000 },
    },
    {
      ...SHARED_FIELDS,
      id: 'stretch',
      grossIncomeCents: 18_500_000,
      monthlyBudgetCents: { fixed: 330_000, essentials: 170_000, extras: 125_000 },
    },
  ]);
}
