import { findRoot } from './findRoot';

test('finds a root to full precision', () => {
  expect(findRoot((x) => x * x - 2, 0, 2)).toBeCloseTo(Math.SQRT2, 14);
});

test('converges in fewer evaluations than bisection', () => {
  const calculateResidual = jest.fn((x) => x * x - 2);

  findRoot(calculateResidual, 0, 2);

  expect(calculateResidual.mock.calls.length).toBeLessThan(20);
});

test('stays in the bracket where plain Newton steps diverge', () => {
  expect(findRoot((x) => Math.atan(x - 1), -5, 40)).toBeCloseTo(1, 12);
});

test('returns null when the bounds have the same sign', () => {
  expect(findRoot((x) => x * x + 1, -1, 1)).toBeNull();
});
