import { buildIrmaaTiers, calculateIrmaa } from './medicare';

test.each([
  [112_000, 0],
  [112_001, 1_189.2],
  [500_000, 7_185.6],
])('charges a single enrollee with an income of %d a surcharge of %d', (income, expected) => {
  expect(calculateIrmaa(buildIrmaaTiers('single', 1), income)).toBeCloseTo(expected);
});
