import { act, screen } from '@testing-library/react-native';

import { budgetTable } from '@/data/budgets/budgetTable';
import { changeAppState } from '@test/support/appState';
import { buildPurchase, buildTestBudget, createLedgerSeed } from '@test/support/budgetFixtures';
import { flushUpdates, renderApp } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';
import { setUpTimeZone } from '@test/support/timeZone';

const seedDatabase = createLedgerSeed(
  [
    buildPurchase('groceries', 100, '2026-11-30'),
    buildPurchase('groceries', 2_000, '2026-12-01'),
    buildPurchase('groceries', 30_000, '2026-12-31'),
    buildPurchase('groceries', 4_000, '2027-01-01'),
  ],
  [buildTestBudget(2026, { groceries: 50_000 })],
);

async function advancePastMidnight() {
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  await flushUpdates();
}

describe.each([
  ['Pacific/Honolulu', '-10:00', 600],
  ['Pacific/Auckland', '+13:00', -780],
])('in %s (UTC%s)', (timeZone, utcOffset, offsetMinutes) => {
  setUpTimeZone(timeZone);
  beforeEach(() => jest.setSystemTime(new Date(`2026-12-31T23:59:55${utcOffset}`)));

  test('runs with the offset of the zone', () => {
    expect(new Date().getTimezoneOffset()).toBe(offsetMinutes);
  });

  test('counts December 1 through 31 in the last seconds of the year', async () => {
    await renderApp('/budget', { seedDatabase });
    expect(screen.getByLabelText('Spent, $320')).toBeVisible();
  });

  test('moves an open Budget tab to January at midnight', async () => {
    await renderApp('/budget', { seedDatabase });
    await advancePastMidnight();
    // On Android, screen readers get the month from the picker that covers this label.
    expect(
      screen.getByText('Left to spend in January', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.getByText('$460')).toBeVisible();
  });

  test('moves an open Dashboard to January at midnight', async () => {
    await renderApp('/', { seedDatabase });
    await advancePastMidnight();
    expect(screen.getByText('January spending')).toBeVisible();
    expect(screen.getByText('$460 left')).toBeVisible();
  });

  test('stores the new year’s budget at midnight and not before', async () => {
    const { database } = await renderApp('/', { seedDatabase });
    expect(await readRecords(database, budgetTable)).toHaveLength(1);
    await advancePastMidnight();
    expect(await readRecords(database, budgetTable)).toContainEqual(
      buildTestBudget(2027, { groceries: 50_000 }),
    );
  });

  test('moves Money Flow to January on return from the background', async () => {
    await renderApp('/money-flow', { seedDatabase });
    jest.setSystemTime(new Date(`2027-01-01T00:00:01${utcOffset}`));
    await changeAppState('active');
    expect(screen.getByLabelText('Spent, $40')).toBeVisible();
  });
});
