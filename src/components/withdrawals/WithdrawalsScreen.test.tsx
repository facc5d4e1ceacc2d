import { act, screen } from '@testing-library/react-native';

import { updatePlan } from '@/data/retirement/planWrites';
import { renderWithPlans } from '@test/support/planScreens';
import { fillField, flushUpdates, pressControl } from '@test/support/renderApp';

const URL = '/plans/plan-1/withdrawals';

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

describe('after a withdrawal of $12,000 from Roth', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderWithPlans(URL));
    await pressControl('Add withdrawal');
    await fillField('Amount', '12,000');
    await pressControl('Roth', 'radio');
    await pressControl('Save');
  });

  test('compares it with the share of the year gone', () => {
    expect(
      screen.getByText('You’ve taken 25% of the planned amount, with 21% of the year gone.'),
    ).toBeOnTheScreen();
  });

  test('keeps the planned amount when the plan is edited', async () => {
    await act(() =>
      database.runTransaction((writer) => updatePlan(writer, 'plan-1', { monthlySpend: 9_000 })),
    );
    await flushUpdates();

    expect(screen.getByText(/^of \$48,000 planned/)).toBeOnTheScreen();
  });

  test('updates its source when it is edited', async () => {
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
