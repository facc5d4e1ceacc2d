import { screen } from '@testing-library/react-native';

import { Confetti } from '@/components/goals/celebration/Confetti';
import { goalTable } from '@/data/goals/goalTable';
import { convertToCalendarDate } from '@/lib/dates/calendarDate';
import { saveGoalWithAccount } from '@test/support/goalFixtures';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { resetStores } from '@test/support/resettableZustand';
import { readRecords } from '@test/support/testDatabase';

async function addDeposit(digits) {
  await pressControl('Add transaction');
  await pressControl('Deposit', 'radio');
  for (const digit of digits) await pressControl(digit);
  await fillField('Payee', 'Birthday money');
  await pressControl('Save');
}

/** Deposits $100 in the linked account of a $5,000 goal that stands at $4,900. */
async function reachGoal() {
  const services = await renderApp('/activity', { seedDatabase: saveGoalWithAccount });
  expect(screen.queryByText('Goal reached!')).toBeNull();
  await addDeposit('100');
  return services;
}

test('Goal celebration', async () => {
  const { database } = await reachGoal();

  expect(screen.getByText('You saved $5,000 for Sailing summer.')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Confetti)).toHaveLength(1);
  const [{ achievedAt }] = await readRecords(database, goalTable);
  expect(convertToCalendarDate(achievedAt)).toBe('2027-03-18');
});

test('Goal celebration does not repeat after another deposit', async () => {
  await reachGoal();
  await pressControl('Done');
  await addDeposit('50');

  expect(screen.queryByText('Goal reached!')).toBeNull();
});

test('Goal celebration does not repeat after a restart', async () => {
  const services = await reachGoal();
  screen.unmount();
  resetStores();
  await renderApp('/vision-board', { services });

  expect(screen.getByText('Reached Mar 18, 2027')).toBeVisible();
  expect(screen.queryByText('Goal reached!')).toBeNull();
});
