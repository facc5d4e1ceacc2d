import type { SqlWriter } from '@/data/database/database';
import { getToday } from '@/hooks/app/useToday';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Services } from '@/services/services';

import { saveSampleAccounts } from './accounts';
import { saveSampleBudgets } from './budgets';
import { saveSampleGoals } from './goals';
import { saveSampleRoadmap } from './roadmap';
import { saveSampleImports } from './imports';
import { saveSampleTransactions } from './transactions';
import { saveSampleHoldings } from './holdings';
import { analyzeSamplePlans, saveSamplePlans } from './retirementPlans';
import { saveSampleValueHistory } from './valueHistory';
import { saveSampleYearlyBills } from './yearlyBills';

/** Each step saves records with fixed ids, so loading twice adds no duplicates. */
const SAMPLE_STEPS: ((writer: SqlWriter, today: CalendarDate) => Promise<void>)[] = [
  // A step can read what the steps before it saved.
  saveSamplePlans,
  saveSampleAccounts,
  saveSampleTransactions,
  saveSampleImports,
  saveSampleHoldings,
  saveSampleValueHistory,
  saveSampleGoals,
  saveSampleRoadmap,
  saveSampleBudgets,
  saveSampleYearlyBills,
];

export async function loadSampleHousehold(services: Services): Promise<void> {
  await services.database.runTransaction(async (writer) => {
    for (const runStep of SAMPLE_STEPS) await runStep(writer, getToday());
  });
  await analyzeSamplePlans(services, getToday());
}
