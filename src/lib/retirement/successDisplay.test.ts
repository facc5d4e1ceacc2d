import { formatPointChange, formatSuccessRate } from './successDisplay';

test.each([
  [0.7996, '79%'],
  [0.9996, '99%'],
  [0.29, '29%'],
])('formats a success rate of %d as %s', (successRate, expected) => {
  expect(formatSuccessRate(successRate)).toBe(expected);
});

test('formats a negative change with a minus sign', () => {
  expect(formatPointChange(-1)).toBe('−1 point');
});
