import { screen } from '@testing-library/react-native';

import { accountTable } from '@/data/accounts/accountTable';
import { goalTable } from '@/data/goals/goalTable';
import { saveRecords } from '@/data/records/writeRecords';
import { buildGoal, saveGoalWithAccount } from '@test/support/goalFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { fillField, pressControl, renderApp, selectOption } from '@test/support/renderApp';
import { readRecords, seedRecords } from '@test/support/testDatabase';

function saveReachedGoal(writer) {
  return saveGoalWithAccount(writer, { achievedAt: 1, celebratedAt: 1 });
}

async function startNewGoal() {
  await renderApp('/vision-board', {
    seedDatabase: (writer) =>
      saveRecords(writer, accountTable, [buildAccount({ openingBalanceCents: 5_400_000 })]),
  });
  await pressControl('Set a savings goal');
  await fillField('Name', 'Cabin');
  await fillField('Target', '120,000');
}

test('shows the progress and monthly saving of a new goal on its card', async () => {
  await startNewGoal();
  await pressControl(/^Target date/);
  await fillField('Year-month-day', '2032-06-30');
  await pressControl('Everyday checking', 'checkbox');
  await pressControl('Save');

  const name =
    'Cabin, $54,000 of $120,000, June 2032, Behind, Save $1,048 a month to get there on time';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('refuses a target of 0', async () => {
  await startNewGoal();
  await fillField('Target', '0');
  await pressControl('Save');
  expect(screen.getByText('Enter an amount above 0.')).toBeVisible();
});

test('points from the Save button to an invalid field', async () => {
  await startNewGoal();
  await fillField('Name', ' ');
  await pressControl('Save');
  expect(screen.getByText('Check the highlighted fields above.')).toBeVisible();
});

test('shows an edited target', async () => {
  await renderApp('/goals/goal-1', { seedDatabase: saveGoalWithAccount });
  await pressControl('Goal options');
  await pressControl('Edit goal');
  await fillField('Target', '9800');
  await pressControl('Save');
  expect(screen.getByText('50% of $9,800')).toBeVisible();
});

test('returns to an empty board after the only goal is deleted', async () => {
  await renderApp('/vision-board', { seedDatabase: saveGoalWithAccount });
  await pressControl(/^Sailing summer/);
  await pressControl('Goal options');
  await pressControl('Delete');
  await pressControl('Delete goal');
  expect(screen.getByText('What are you saving for?')).toBeVisible();
});

test('suggests a new goal once every goal is reached', async () => {
  await renderApp('/vision-board', { seedDatabase: saveReachedGoal });
  expect(screen.getByText('What’s next?')).toBeVisible();
});

test('reopens a reached goal whose balance is below its target', async () => {
  await renderApp('/goals/goal-1', { seedDatabase: saveReachedGoal });
  await pressControl('Goal options');
  await pressControl('Mark as not reached');
  expect(screen.getByLabelText('To go, $100')).toBeVisible();
});

test('opens the Paywall instead of the form after the trial', async () => {
  await renderApp('/vision-board', { settings: { trialStart: '2027-01-01' } });
  await pressControl('Add goal');
  expect(screen).toHavePathname('/paywall');
});

test('saves a Time Value result as a goal', async () => {
  const { database } = await renderApp('/calculators/time-value');
  await pressControl(/Save as a goal/);
  await fillField('Name', 'Long-term savings');
  await pressControl('Save');

  // $20,000 plus $400 a month at 5% for 25 years.
  expect(await readRecords(database, goalTable)).toMatchObject([
    { tier: 'vision', targetCents: 30_782_969, targetDate: '2052-03-18', annualRatePercent: 5 },
  ]);
});

test.each([
  ['Roadmap, Near-term and stretch', '/roadmap'],
  ['Vision Board, 1 goal in progress', '/vision-board'],
])('opens "%s" from the Plan tab', async (tileName, expectedPathname) => {
  await renderApp('/plan', { seedDatabase: saveGoalWithAccount });
  await pressControl(tileName);
  expect(screen).toHavePathname(expectedPathname);
});

test.each([
  ['SAIL', 1],
  ['$5,000', 1],
  ['kitchen', 0],
])('a search for %s finds %i goals', async (searchText, expectedCount) => {
  await renderApp('/search', { seedDatabase: saveGoalWithAccount });
  await fillField('Search everything', searchText);
  expect(screen.queryAllByRole('button', { name: /Sailing summer/ })).toHaveLength(expectedCount);
});

test('keeps an edit that syncs while the goal form is open', async () => {
  const { database } = await renderApp('/goals/goal-1', { seedDatabase: saveGoalWithAccount });
  await pressControl('Change');
  await seedRecords(database, goalTable, [buildGoal({ targetCents: 800_000 })]);
  await fillField('Name', 'Sailing year');
  await pressControl('Save');

  expect(await readRecords(database, goalTable)).toMatchObject([
    { title: 'Sailing year', targetCents: 800_000 },
  ]);
});

test('changes the currency of a goal that is not in the home currency', async () => {
  await renderApp('/goals/goal-1', {
    seedDatabase: (writer) => saveGoalWithAccount(writer, { currency: 'EUR' }),
  });
  await pressControl('Change');
  await selectOption('Currency', 'USD');
  await pressControl('Save');

  expect(screen.getByText('98% of $5,000')).toBeVisible();
});
