import { screen } from '@testing-library/react-native';

import { renderWithPlans } from '@test/support/planScreens';

test('gives equal plans with different seeds the same Sustainable Spending', async () => {
  await renderWithPlans('/plans/compare', [
    { name: 'A', seed: 1 },
    { name: 'B', seed: 2 },
  ]);

  expect(screen.getByLabelText(/^Sustainable Spending, A (\$.+), B \1$/)).toBeOnTheScreen();
});

test('lists an input that differs', async () => {
  await renderWithPlans('/plans/compare', [{ name: 'A' }, { name: 'B', stockPct: 90 }]);

  expect(screen.getByLabelText('Stocks, A 60%, B 90%')).toBeOnTheScreen();
});
