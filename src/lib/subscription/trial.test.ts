import { countTrialDaysLeft } from './trial';

test('leaves 1 day on day 30', () => {
  expect(countTrialDaysLeft('2027-01-01', '2027-01-30')).toBe(1);
});

test('leaves 0 days on day 31', () => {
  expect(countTrialDaysLeft('2027-01-01', '2027-01-31')).toBe(0);
});

test('leaves at most 30 days when the clock is before trialStart', () => {
  expect(countTrialDaysLeft('2027-01-01', '2026-06-01')).toBe(30);
});
