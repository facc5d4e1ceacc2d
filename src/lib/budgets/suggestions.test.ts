import { buildTotal } from '@test/support/budgetFixtures';

import { listSuggestions } from './suggestions';

function listDiningSuggestions(centsByMonth, budgetCents = 40_000) {
  const spending = Object.entries(centsByMonth).map(([month, cents]) =>
    buildTotal('dining', cents, month),
  );
  return listSuggestions([buildTotal('dining', budgetCents)], spending, '2027-03');
}

test('suggests a raise and a cut after 2 of the last 3 months ran over', () => {
  const suggestions = listDiningSuggestions({
    '2026-12': 46_950,
    '2027-01': 10_000,
    '2027-02': 52_000,
  });
  expect(suggestions).toMatchObject([{ overMonthCount: 2, typicalCents: 47_000, cutCents: 7_000 }]);
});

test('does not count a month that equals the budget', () => {
  expect(listDiningSuggestions({ '2027-01': 40_000, '2027-02': 90_000 })).toEqual([]);
});

test('ignores the current month and the fourth month back', () => {
  expect(
    listDiningSuggestions({ '2026-11': 90_000, '2027-02': 90_000, '2027-03': 90_000 }),
  ).toEqual([]);
});

test('suggests nothing more after the raise when all 3 months ran over', () => {
  const centsByMonth = { '2026-12': 45_000, '2027-01': 50_050, '2027-02': 52_000 };
  const [{ typicalCents }] = listDiningSuggestions(centsByMonth);
  expect(listDiningSuggestions(centsByMonth, typicalCents)).toEqual([]);
});
