import { buildTestBudget } from '@test/support/budgetFixtures';
import { readRecords, seedRecords } from '@test/support/testDatabase';
import { openTestLedger } from '@test/support/testLedger';

import { budgetTable } from './budgetTable';
import { carryBudgetIntoYear } from './budgetWrites';

async function carryInto2027(budgets) {
  const database = await openTestLedger([]);
  await seedRecords(database, budgetTable, budgets);
  await database.runTransaction((writer) => carryBudgetIntoYear(writer, 2027));
  return database;
}

test('copies the latest earlier budget, even across a skipped year', async () => {
  const database = await carryInto2027([
    buildTestBudget(2025, { fuel: 200 }),
    buildTestBudget(2024, { fuel: 100 }),
  ]);
  expect(await readRecords(database, budgetTable)).toContainEqual(
    buildTestBudget(2027, { fuel: 200 }),
  );
});

test('keeps a budget whose lines were all removed', async () => {
  const database = await carryInto2027([
    buildTestBudget(2026, { fuel: 200 }),
    buildTestBudget(2027, {}),
  ]);
  expect(await readRecords(database, budgetTable)).toContainEqual(buildTestBudget(2027, {}));
});

test('stores nothing without an earlier budget', async () => {
  expect(await readRecords(await carryInto2027([]), budgetTable)).toEqual([]);
});

test('gives the copy an updatedAt that any edit on another device supersedes', async () => {
  const database = await carryInto2027([buildTestBudget(2026, { fuel: 200 })]);
  const rows = await database.runQuery((reader) =>
    reader.queryRows('SELECT updatedAt FROM budgets WHERE year = 2027'),
  );
  expect(rows).toEqual([{ updatedAt: 0 }]);
});
