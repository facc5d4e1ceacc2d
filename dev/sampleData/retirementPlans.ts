import { range } from 'd3-array';

import type { SqlWriter } from '@/data/database/database';
import { saveRecords } from '@/data/records/writeRecords';
import { listSavedPlans } from '@/data/retirement/planQueries';
import { planTable } from '@/data/retirement/planTable';
import { getYearOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { planSchema } from '@/lib/retirement/plan';
import { PART_B_ANNUAL_PREMIUM } from '@/lib/tax/medicare';
import type { Services } from '@/services/services';
import { analyzePlan } from '@/services/simulation/analyzePlan';

export function saveSamplePlans(writer: SqlWriter, today: CalendarDate): Promise<void> {
  const birthYear = getYearOfDate(today) - 45;
  const plan = planSchema.parse({
    id: 'sample-plan',
    name: 'Retire at 60',
    seed: 1,
    birthYear,
    retireAge: 60,
    filingStatus: 'marriedJoint',
    spouse: { birthYear, ssClaimAge: 67, ssMonthlyAtFRA: 1_500 },
    balances: { taxable: 131_000, traditional: 449_000, roth: 60_000 },
    taxableCostBasisPct: 70,
    annualSavings: 30_000,
    annualWages: 120_000,
    stockPct: 70,
    monthlySpend: 7_200,
    floorMonthly: 5_200,
    ssMonthlyAtFRA: 2_900,
    preMedicareHealthAnnual: 16_000,
    medicareAnnual: 2 * PART_B_ANNUAL_PREMIUM,
    rothConversions: range(60, 67).map((age) => ({ year: birthYear + age, amount: 30_000 })),
  });
  const laterPlan = {
    ...plan,
    id: 'sample-later-plan',
    name: 'Work until 63',
    retireAge: 63,
    rothConversions: [],
  };
  return saveRecords(writer, planTable, [plan, laterPlan]);
}

/** Runs each plan that has no current result, so that Home and the Plan tab show one. */
export async function analyzeSamplePlans(services: Services, today: CalendarDate): Promise<void> {
  const savedPlans = await services.database.runQuery((reader) =>
    listSavedPlans(reader, getYearOfDate(today)),
  );
  const { signal } = new AbortController();
  for (const { record, plan, currentResult } of savedPlans) {
    if (!currentResult) await analyzePlan(services, record.id, plan, { signal });
  }
}
