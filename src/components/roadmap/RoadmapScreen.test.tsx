import { screen } from '@testing-library/react-native';

import { saveRecords } from '@/data/records/writeRecords';
import { roadmapColumnTable } from '@/data/roadmap/roadmapColumnTable';
import { DEFAULT_CATEGORIES } from '@/lib/categories/defaultCategories';
import { buildRoadmapColumn, saveGoalWithAccount } from '@test/support/goalFixtures';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { readRecords, seedRecords } from '@test/support/testDatabase';
import { saveTestLedger } from '@test/support/testLedger';

/** Current saves $19,460 a year, which is also what its goal lacks. */
async function saveRoadmap(writer) {
  await saveGoalWithAccount(writer, { targetCents: 2_436_000, targetDate: '2027-12-31' });
  await saveRecords(writer, roadmapColumnTable, [buildRoadmapColumn()]);
}

async function setUpNearTerm() {
  await renderApp('/roadmap', { seedDatabase: saveRoadmap });
  await pressControl('Set up Near-term');
  await fillField('Fixed', '2000');
  await pressControl('Save');
}

test('prefills the budget of Current from the ledger', async () => {
  const fixedCategory = DEFAULT_CATEGORIES.find(({ group }) => group === 'fixed');
  await renderApp('/roadmap', {
    seedDatabase: (writer) =>
      saveTestLedger(writer, [
        { date: '2027-01-02', amountCents: -300_000, categoryId: fixedCategory.id },
        { date: '2027-02-02', amountCents: -40_000, categoryId: null },
      ]),
  });
  await pressControl('Start my roadmap');

  expect(screen.getByLabelText('Fixed')).toHaveDisplayValue('1,500');
  expect(screen.getByLabelText('Extras')).toHaveDisplayValue('200');
});

test('shows the taxes on a typed income', async () => {
  await renderApp('/roadmap');
  await pressControl('Start my roadmap');
  await fillField('Your income before tax', '100,000');
  await pressControl('Save');
  expect(screen.getByLabelText('Taxes: Current −$20,540')).toBeVisible();
});

test('starts Near-term as a copy of Current', async () => {
  await setUpNearTerm();
  expect(screen.getByLabelText('Saved: Current $19,460, Near-term $31,460')).toBeVisible();
});

test('compares the final net worth of the columns', async () => {
  await setUpNearTerm();
  expect(screen.getByText('Near-term ends $120,000 ahead of Current.')).toBeVisible();
});

test('shows the month in which a column reaches a goal', async () => {
  await renderApp('/roadmap', { seedDatabase: saveRoadmap });
  expect(screen.getByRole('button', { name: /Sailing summer/ })).toHaveTextContent(/Mar 2028Late/);
});

test('shows how much sooner than Current a column reaches a goal', async () => {
  await setUpNearTerm();
  await pressControl('Near-term', 'radio');
  expect(screen.getByText('4 months sooner than Current')).toBeVisible();
});

test('clears a column', async () => {
  await setUpNearTerm();
  await pressControl('Edit Near-term');
  await pressControl('Clear Near-term');
  await pressControl('Clear');
  expect(screen.getByLabelText('Saved: Current $19,460')).toBeVisible();
});

test('opens the Paywall instead of the form after the trial', async () => {
  await renderApp('/roadmap', {
    seedDatabase: saveRoadmap,
    settings: { trialStart: '2027-01-01' },
  });
  await pressControl('Edit Current');
  expect(screen).toHavePathname('/paywall');
});

test('keeps an edit that syncs while the column form is open', async () => {
  const { database } = await renderApp('/roadmap', { seedDatabase: saveRoadmap });
  await pressControl('Edit Current');
  await seedRecords(database, roadmapColumnTable, [buildRoadmapColumn({ stateTaxPercent: 5 })]);
  await fillField('Your income before tax', '90000');
  await pressControl('Save');

  expect(await readRecords(database, roadmapColumnTable)).toMatchObject([
    { grossIncomeCents: 9_000_000, stateTaxPercent: 5 },
  ]);
});
