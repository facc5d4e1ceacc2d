import { calculateDailyAllowance, calculateMonthPace } from './monthPace';

test('is halfway through February on the 14th', () => {
  expect(calculateMonthPace('2027-02', '2027-02-14')).toEqual({
    elapsedFraction: 0.5,
    remainingDayCount: 14,
  });
});

test('counts February 29 in a leap year', () => {
  expect(calculateMonthPace('2028-02', '2028-02-28').remainingDayCount).toBe(1);
});

test('has no pace for another month', () => {
  expect(calculateMonthPace('2027-02', '2027-03-01')).toBeNull();
});

test('allows the whole remainder on the last day', () => {
  expect(calculateDailyAllowance(5_000, calculateMonthPace('2027-03', '2027-03-31'))).toBe(5_000);
});

test('allows nothing once the budget is exceeded', () => {
  expect(calculateDailyAllowance(-5_000, calculateMonthPace('2027-03', '2027-03-18'))).toBe(0);
});
