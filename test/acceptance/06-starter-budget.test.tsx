import { screen } from '@testing-library/react-native';

import { budgetTable } from '@/data/budgets/budgetTable';
import { listMonths } from '@/lib/dates/calendarDate';
import { buildPurchase, createLedgerSeed } from '@test/support/budgetFixtures';
import { pressControl, renderApp } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

test('Starter budget', async () => {
  // 6 months of $380 and 6 of $620 total $6,000.
  const purchases = listMonths('2026-03', '2027-02').map((month, index) =>
    buildPurchase('groceries', index % 2 === 0 ? 38_000 : 62_000, `${month}-15`),
  );
  const { database } = await renderApp('/budget', { seedDatabase: createLedgerSeed(purchases) });

  await pressControl('Build starter');
  await pressControl('Use this budget');
  await pressControl('Essentials');

  expect(screen.getByRole('button', { name: /^Groceries/ })).toHaveTextContent(/of \$500/);
  expect(await readRecords(database, budgetTable)).toEqual([
    {
      id: 'budget-2027',
      year: 2027,
      lines: [{ categoryId: 'category-groceries', monthlyCents: 50_000 }],
    },
  ]);
});
