import { buildSavedPlan } from '@/lib/retirement/savedPlan';
import { buildPlanRecord } from '@test/support/retirementFixtures';
import { openTestDatabase, readRecords } from '@test/support/testDatabase';

import { deleteWithdrawal, saveWithdrawal } from './withdrawalRecords';
import { plannedYearTable } from './withdrawalTables';

const WITHDRAWAL = {
  id: 'withdrawal-1',
  planId: 'plan-1',
  date: '2027-12-30',
  amountCents: 100_000,
  source: 'roth',
} as const;

/** Logs a withdrawal, deletes it, doubles the plan's spending, and logs it again in `currentYear`. */
async function readPlannedCentsAfterReentry(currentYear) {
  const database = await openTestDatabase();
  const editedPlan = buildSavedPlan(buildPlanRecord({ monthlySpend: 8_000 }), null, currentYear);
  await database.runTransaction(async (writer) => {
    await saveWithdrawal(writer, buildSavedPlan(buildPlanRecord(), null, 2027), WITHDRAWAL);
    await deleteWithdrawal(writer, WITHDRAWAL.id);
    await saveWithdrawal(writer, editedPlan, WITHDRAWAL);
  });
  const [plannedYear] = await readRecords(database, plannedYearTable);
  return plannedYear.centsBySource.roth;
}

test('keeps the planned amount of a past year when its only withdrawal is entered again', async () => {
  expect(await readPlannedCentsAfterReentry(2028)).toBe(4_800_000);
});

test('replaces the planned amount of the current year once it has no withdrawal', async () => {
  expect(await readPlannedCentsAfterReentry(2027)).toBe(9_600_000);
});
