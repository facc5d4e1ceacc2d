import { sum } from 'd3-array';

import { calculateNetWorthTrend } from './netWorthTrend';

function calculateTrend(...accountValues) {
  return calculateNetWorthTrend(
    accountValues.map((valueByAccountId) => ({
      valueByAccountId,
      valueCents: sum(Object.values(valueByAccountId)),
    })),
  );
}

test('reports the change since the first snapshot as a fraction', () => {
  expect(calculateTrend({ cash: 1_000 }, { cash: 1_050 }, { cash: 1_100 }).change.fraction).toBe(
    0.1,
  );
});

test('reports no growth figure for a period in which an account was added', () => {
  expect(calculateTrend({ cash: 1_000 }, { cash: 1_100, home: 90_000 }).change).toBeNull();
});

test('leaves an added account out of this month’s change', () => {
  expect(calculateTrend({ cash: 1_000 }, { cash: 1_100, home: 90_000 }).monthChangeCents).toBe(100);
});
