import { buildTestBudget, buildYearlyBill } from '@test/support/budgetFixtures';
import { readRecords, seedRecords } from '@test/support/testDatabase';
import { openTestLedger } from '@test/support/testLedger';

import { budgetTable } from '../budgets/budgetTable';
import { yearlyBillTable } from '../yearly-bills/yearlyBillTable';
import { deleteCategory } from './deleteCategory';

/** Returns `record` as it is after the Fuel category is deleted. */
async function readAfterDeletion(table, record, replacementId) {
  const database = await openTestLedger([]);
  await seedRecords(database, table, [record]);
  await database.runTransaction((writer) => deleteCategory(writer, 'category-fuel', replacementId));
  return (await readRecords(database, table))[0];
}

test('moves the budget line to the replacement', async () => {
  const budget = buildTestBudget(2027, { fuel: 12_000 });

  const { lines } = await readAfterDeletion(budgetTable, budget, 'category-travel');

  expect(lines).toEqual([{ categoryId: 'category-travel', monthlyCents: 12_000 }]);
});

test('adds the budget line to the replacement’s own line', async () => {
  const budget = buildTestBudget(2027, { fuel: 12_000, travel: 5_000 });

  const { lines } = await readAfterDeletion(budgetTable, budget, 'category-travel');

  expect(lines).toEqual([{ categoryId: 'category-travel', monthlyCents: 17_000 }]);
});

test('removes only the category’s budget line when there is no replacement', async () => {
  const budget = buildTestBudget(2027, { fuel: 12_000, travel: 5_000 });

  const { lines } = await readAfterDeletion(budgetTable, budget, null);

  expect(lines).toEqual([{ categoryId: 'category-travel', monthlyCents: 5_000 }]);
});

test('moves a Yearly Bill to the replacement', async () => {
  const bill = buildYearlyBill({ categoryId: 'category-fuel' });

  const { categoryId } = await readAfterDeletion(yearlyBillTable, bill, 'category-travel');

  expect(categoryId).toBe('category-travel');
});
