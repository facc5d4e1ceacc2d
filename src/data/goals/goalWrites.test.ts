import { goalFormSchema } from '@/lib/goals/goal';
import { buildGoal, saveGoalWithAccount } from '@test/support/goalFixtures';
import { buildHolding } from '@test/support/holdingFixtures';
import { buildTransaction } from '@test/support/ledgerFixtures';
import { openTestDatabase, readRecords } from '@test/support/testDatabase';

import { holdingTable } from '../holdings/holdingTable';
import { holdingSnapshotTable } from '../net-worth/holdingSnapshotTable';
import { saveRecords } from '../records/writeRecords';
import { transactionTable } from '../transactions/transactionTable';
import { goalTable } from './goalTable';
import { markReachedGoals, saveGoal } from './goalWrites';

const NOW = new Date(2027, 2, 18, 12).getTime();
const REACHED = { achievedAt: 1, celebratedAt: 2 };

/** Runs `write` on a goal whose linked account holds $4,900, and returns the stored goal. */
async function applyWrite(goalFields, write) {
  const database = await openTestDatabase();
  await database.runTransaction((writer) => saveGoalWithAccount(writer, goalFields));
  await database.runTransaction(write);
  return (await readRecords(database, goalTable))[0];
}

function checkGoal(goalFields) {
  return applyWrite(goalFields, (writer) => markReachedGoals(writer, NOW));
}

function editGoal(goalFields, changes) {
  const values = goalFormSchema.parse(buildGoal({ ...goalFields, ...changes }));
  return applyWrite(goalFields, (writer) => saveGoal(writer, 'goal-1', values, '2027-03-18'));
}

test('marks a goal whose linked value equals its target', async () => {
  expect((await checkGoal({ targetCents: 490_000 })).achievedAt).toBe(NOW);
});

test('leaves a goal open one cent below its target', async () => {
  expect((await checkGoal({ targetCents: 490_001 })).achievedAt).toBeNull();
});

test('keeps a goal reached after its money is spent', async () => {
  expect((await checkGoal(REACHED)).achievedAt).toBe(1);
});

test('does not count a deposit that is dated tomorrow', async () => {
  const goal = await applyWrite({}, async (writer) => {
    await saveRecords(writer, transactionTable, [
      buildTransaction({ date: '2027-03-19', amountCents: 10_000 }),
    ]);
    await markReachedGoals(writer, NOW);
  });
  expect(goal.achievedAt).toBeNull();
});

test('leaves a goal open on a device that has no quote for a linked holding yet', async () => {
  const goal = await applyWrite({}, async (writer) => {
    await saveRecords(writer, holdingTable, [buildHolding({ costBasisCents: 600_000 })]);
    await saveRecords(writer, holdingSnapshotTable, [
      {
        id: 'account-1:2027-03',
        accountId: 'account-1',
        month: '2027-03',
        valueCents: 400_000,
        quoteDate: '2027-03-17',
      },
    ]);
    await markReachedGoals(writer, NOW);
  });
  expect(goal.achievedAt).toBeNull();
});

test('reopens a reached goal whose target is raised above its linked value', async () => {
  expect(await editGoal(REACHED, { targetCents: 600_000 })).toMatchObject({
    achievedAt: null,
    celebratedAt: null,
  });
});

test('keeps a goal reached when its raised target is still met', async () => {
  expect(
    await editGoal({ ...REACHED, targetCents: 100_000 }, { targetCents: 490_000 }),
  ).toMatchObject(REACHED);
});

test('keeps a goal reached when its account is unlinked', async () => {
  expect(await editGoal(REACHED, { linkedAccountIds: [] })).toMatchObject(REACHED);
});
