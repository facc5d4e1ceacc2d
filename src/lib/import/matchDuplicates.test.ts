import { buildTransaction } from '@test/support/ledgerFixtures';

import { matchDuplicates } from './matchDuplicates';

/** Returns, for each row, the index of the stored transaction that it repeats, or -1. */
function listMatchIndexes(rowFields, storedFields) {
  const rows = rowFields.map((fields, index) =>
    buildTransaction({ id: `row-${index}`, ...fields }),
  );
  const stored = storedFields.map((fields) =>
    buildTransaction({ importBatchId: 'batch', ...fields }),
  );
  const matches = matchDuplicates(rows, stored);
  return rows.map(({ id }) => stored.indexOf(matches.get(id)));
}

const OTHER_PAYEE = { payee: 'Northgate Fuel', rawPayee: 'NORTHGATE FUEL' };

test.each([
  ['2027-03-07', -1],
  ['2027-03-08', 0],
  ['2027-03-12', 0],
  ['2027-03-13', -1],
])('applies the 2-day window around 2027-03-10 to %s', (date, expected) => {
  expect(listMatchIndexes([{ date }], [{ date: '2027-03-10' }])).toEqual([expected]);
});

test('does not match another payee', () => {
  expect(listMatchIndexes([OTHER_PAYEE], [{}])).toEqual([-1]);
});

test('matches an equal fitId whatever the payee', () => {
  expect(listMatchIndexes([{ ...OTHER_PAYEE, fitId: '7' }], [{ fitId: '7' }])).toEqual([0]);
});

test('prefers an equal fitId to a nearer date', () => {
  const rows = [{ fitId: '8' }, { fitId: '7', date: '2027-03-12' }];

  expect(listMatchIndexes(rows, [{ fitId: '7' }])).toEqual([-1, 0]);
});

test('gives a stored transaction to the row with the nearest date', () => {
  expect(listMatchIndexes([{ date: '2027-03-08' }, { date: '2027-03-11' }], [{}])).toEqual([-1, 0]);
});

test('aligns daily purchases by posting date when the file has no transaction dates', () => {
  const stored = [
    { date: '2027-03-10', postedDate: '2027-03-13' },
    { date: '2027-03-13', postedDate: '2027-03-16' },
  ];
  const rows = stored.map(({ postedDate }) => ({ date: postedDate, postedDate }));

  expect(listMatchIndexes(rows, stored)).toEqual([0, 1]);
});

test('matches the bank’s wording of a transfer that was added by hand', () => {
  const typed = { rawPayee: 'Transfer to Rainy day', isTransfer: true, importBatchId: null };

  expect(listMatchIndexes([{ payee: 'Xfer', rawPayee: 'WEB XFER 0077' }], [typed])).toEqual([0]);
});
