import { act, screen } from '@testing-library/react-native';

import { planTable } from '@/data/retirement/planTable';
import { updatePlan } from '@/data/retirement/planWrites';
import { renderWithPlans } from '@test/support/planScreens';
import { fillField, flushUpdates, pressControl } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

async function selectMenuAction(label) {
  const { database } = await renderWithPlans('/plan');
  await pressControl('Options for My plan');
  await pressControl(label);
  return database;
}

async function changePlanAfterRun(changes) {
  const { database } = await renderWithPlans('/plan');
  await pressControl(/Tap to run/);
  await pressControl('Back');
  await act(() => database.runTransaction((writer) => updatePlan(writer, 'plan-1', changes)));
  await flushUpdates();
}

test('renames a plan', async () => {
  await selectMenuAction('Rename');
  await fillField('Plan name', 'Lake house');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Options for Lake house' })).toBeOnTheScreen();
});

test('duplicates a plan with its seed', async () => {
  const database = await selectMenuAction('Duplicate');

  expect((await readRecords(database, planTable))[1]).toMatchObject({
    name: 'Copy of My plan',
    seed: 20_270_107,
  });
});

test('deletes a plan after confirmation', async () => {
  await selectMenuAction('Delete');
  await pressControl('Delete plan');

  expect(screen.getByRole('button', { name: 'Create a plan' })).toBeOnTheScreen();
});

test('marks a result out of date when an input changes', async () => {
  await changePlanAfterRun({ stockPct: 70 });

  expect(screen.getByText('Out of date · run Mar 18')).toBeOnTheScreen();
});

test('keeps a result current when only the name changes', async () => {
  await changePlanAfterRun({ name: 'Lake house' });

  expect(screen.getByText('Needs a change · run Mar 18')).toBeOnTheScreen();
});
