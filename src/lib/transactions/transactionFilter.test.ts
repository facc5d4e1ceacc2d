import { buildTransactionsLink, parseFilterParameters } from './transactionFilter';

test('reads back the filter of a link', () => {
  const filter = {
    categoryIds: ['a', 'b'],
    minimumCents: 0,
    isUntagged: true,
    endDate: '2027-03-31',
    kind: 'income',
  };

  expect(parseFilterParameters(buildTransactionsLink(filter).params)).toEqual(filter);
});

test('ignores malformed parameters', () => {
  expect(
    parseFilterParameters({
      startDate: '2027-02-30',
      minimumCents: 'x',
      kind: 'other',
      text: 'rent',
    }),
  ).toEqual({ text: 'rent' });
});
