import { describeYearProgress } from './withdrawalText';

function describePastYear(plannedCents, actualCents) {
  return describeYearProgress({
    year: 2026,
    elapsedFraction: 1,
    planned: { centsBySource: { taxable: plannedCents, traditional: 0, roth: 0 }, rmdCents: 0 },
    actual: { taxable: actualCents, traditional: 0, roth: 0 },
    withdrawals: [],
  });
}

test('ignores a difference of cents that the card does not show', () => {
  expect(describePastYear(3_058_824, 3_058_800)).toBe(
    'That’s exactly the amount planned for the year.',
  );
});

test('names the amount above the plan', () => {
  expect(describePastYear(3_000_000, 3_250_000)).toBe(
    'That’s $2,500 more than planned for the whole year.',
  );
});

test('names the amount below the plan once the year is over', () => {
  expect(describePastYear(3_000_000, 2_900_000)).toBe('That’s $1,000 less than planned.');
});
