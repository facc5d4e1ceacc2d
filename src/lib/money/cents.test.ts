import { convertToCents } from './cents';

test.each([
  [1.005, 101],
  [-1.005, -101],
  ['19.99', 1999],
  [-0.001, 0],
])('converts %j to %d cents', (amount, expected) => {
  expect(convertToCents(amount)).toBe(expected);
});
