import { formatMonthRange, getRecentFullMonths, mergeConsecutiveMonths } from './monthRange';

test('ends the full months in December on January 1', () => {
  expect(getRecentFullMonths('2027-01-01', '2020-01', 12)).toEqual({
    firstMonth: '2026-01',
    lastMonth: '2026-12',
  });
});

test('does not count a month as full on its last day', () => {
  expect(getRecentFullMonths('2026-12-31', '2026-12', 12)).toBeNull();
});

test('merges consecutive months across a year boundary', () => {
  const ranges = mergeConsecutiveMonths(['2026-04', '2026-06', '2026-07', '2026-12', '2027-01']);
  expect(ranges.map(formatMonthRange)).toEqual(['Apr 2026', 'Jun–Jul 2026', 'Dec 2026–Jan 2027']);
});
