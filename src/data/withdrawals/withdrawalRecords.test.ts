import { buildSavedPlan } from '@/lib/retirement/savedPlan';
import { buildPlanRecord } from '@test/support/retirementFixtures';
import { openTestDatabase, readRecords, seedRecords } from '@test/support/testDatabase';

import { deleteWithdrawal, saveWithdrawal } from './withdrawalRecords';
import { plannedYearTable, withdrawalTable } from './withdrawalTables';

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

test('keeps a source that changed while the form was open', async () => {
  const database = await openTestDatabase();
  const savedPlan = buildSavedPlan(buildPlanRecord(), null, 2027);
  await seedRecords(database, withdrawalTable, [{ ...WITHDRAWAL, source: 'taxable' }]);
  await database.runTransaction((writer) =>
    saveWithdrawal(writer, savedPlan, { ...WITHDRAWAL, amountCents: 5_000 }, WITHDRAWAL),
  );

  expect(await readRecords(database, withdrawalTable)).toMatchObject([
    { source: 'taxable', amountCents: 5_000 },
  ]);
});
