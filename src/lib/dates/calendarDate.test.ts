import { addDaysToDate, countDaysBetween, getLastDateOfMonth, listMonths } from './calendarDate';

test('adds days across a year boundary', () => {
  expect(addDaysToDate('2026-12-31', 2)).toBe('2027-01-02');
});

test('counts negative days when the end date is earlier', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});

test('ends February on the 29th in a leap year', () => {
  expect(getLastDateOfMonth('2028-02')).toBe('2028-02-29');
});

test('lists months with both bounds included', () => {
  expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('lists no months when the bounds are reversed', () => {
  expect(listMonths('2027-03', '2027-01')).toEqual([]);
});
