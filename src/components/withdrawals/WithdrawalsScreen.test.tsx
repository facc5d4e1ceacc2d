import { act, screen } from '@testing-library/react-native';

import { updatePlan } from '@/data/retirement/planWrites';
import { renderWithPlans } from '@test/support/planScreens';
import { fillField, flushUpdates, pressControl } from '@test/support/renderApp';

const URL = '/plans/plan-1/withdrawals';

async function logWithdrawal(amountText) {
  await pressControl('Add withdrawal');
  await fillField('Amount', amountText);
  await pressControl('Save');
}

async function changePlan(database, planId, changes) {
  await act(() => database.runTransaction((writer) => updatePlan(writer, planId, changes)));
  await flushUpdates();
}

test('names the first year before retirement', async () => {
  await renderWithPlans(URL, [{ retireAge: 68 }]);

  expect(screen.getByText('Starts in 2030')).toBeOnTheScreen();
});

test('plans the withdrawal that other income leaves, not total spending', async () => {
  await renderWithPlans(URL, [{ pensions: [{ start: 65, monthly: 1_000, cola: true }] }]);

  expect(screen.getByText(/^of \$36,000 planned/)).toBeOnTheScreen();
});

test('includes tax in the planned withdrawal', async () => {
  await renderWithPlans(URL, [{ balances: { taxable: 0, traditional: 1_200_000, roth: 0 } }]);

  // 50,886 less deductions of 24,700 is taxed 2,886, which leaves 48,000.
  expect(screen.getByText(/^of \$50,886 planned/)).toBeOnTheScreen();
});

test('shows how much of a required distribution is left', async () => {
  // The divisor at age 74 is 25.5.
  await renderWithPlans(URL, [
    { birthYear: 1953, balances: { taxable: 0, traditional: 510_000, roth: 0 } },
  ]);
  await logWithdrawal('8,000');

  expect(screen.getByText(/^About \$20,000 .* \$12,000 of it isn’t logged yet/)).toBeOnTheScreen();
});

test('opens from the Plan tab for the plan whose retirement has begun', async () => {
  await renderWithPlans('/plan', [{ name: 'A', retireAge: 68 }, { name: 'B' }]);
  await pressControl(/^Withdrawals/);

  expect(screen).toHavePathname('/plans/plan-2/withdrawals');
});

test('opens from the Plan tab for the plan with withdrawals after another is edited', async () => {
  const { database } = await renderWithPlans('/plan', [{ name: 'A' }, { name: 'B' }]);
  await pressControl(/^Withdrawals/);
  await logWithdrawal('500');
  await pressControl('Back');
  await changePlan(database, 'plan-2', { stockPct: 70 });
  await pressControl(/^Withdrawals/);

  expect(screen).toHavePathname(URL);
});

test('asks for new balances once the year changes', async () => {
  await renderWithPlans(URL);
  jest.setSystemTime(new Date(2028, 0, 1));
  await act(() => jest.runOnlyPendingTimersAsync());
  await flushUpdates();

  expect(screen.getByText('Update your savings for 2028')).toBeOnTheScreen();
});

describe('after a withdrawal of $12,000 from Roth', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderWithPlans(URL));
    await logWithdrawal('12,000');
  });

  test('compares it with the share of the year gone', () => {
    expect(
      screen.getByText('You’ve taken 25% of the planned amount, with 21% of the year gone.'),
    ).toBeOnTheScreen();
  });

  test('keeps the planned amount when the plan is edited', async () => {
    await changePlan(database, 'plan-1', { monthlySpend: 9_000 });

    expect(screen.getByText(/^of \$48,000 planned/)).toBeOnTheScreen();
  });

  test('moves it to the source that is selected', async () => {
    await pressControl(/\$12,000\.00/);
    await pressControl('Taxable', 'radio');
    await pressControl('Save');

    expect(screen.getByLabelText('From Taxable, Planned $0, Actual $12,000')).toBeOnTheScreen();
  });

  test('updates the total of its source when it is edited', async () => {
    await pressControl(/\$12,000\.00/);
    await fillField('Amount', '500');
    await pressControl('Save');

    expect(screen.getByLabelText('From Roth, Planned $48,000, Actual $500')).toBeOnTheScreen();
  });

  test('stops counting it when it is deleted', async () => {
    await pressControl(/\$12,000\.00/);
    await pressControl('Delete');
    await pressControl('Delete withdrawal');

    expect(screen.getByLabelText('From Roth, Planned $48,000, Actual $0')).toBeOnTheScreen();
  });
});
