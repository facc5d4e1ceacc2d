import { listMissingMonths } from './missingMonths';

test('groups adjacent months, up to the month before today', () => {
  expect(listMissingMonths(['2026-08', '2026-10'], [], '2027-02-18')).toEqual([
    { firstMonth: '2026-09', lastMonth: '2026-09' },
    { firstMonth: '2026-11', lastMonth: '2027-01' },
  ]);
});

test('omits a month without transactions that a statement covers', () => {
  const period = { startDate: '2026-12-01', endDate: '2027-01-31' };

  expect(listMissingMonths(['2026-12'], [period], '2027-02-18')).toEqual([]);
});

test('lists nothing when the first transaction is in a future month', () => {
  expect(listMissingMonths(['2027-05'], [], '2027-02-18')).toEqual([]);
});
