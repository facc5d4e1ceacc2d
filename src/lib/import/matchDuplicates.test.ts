import { range } from 'd3-array';

import { buildTransaction } from '@test/support/ledgerFixtures';

import { matchDuplicates } from './matchDuplicates';

/** Returns, for each row, the index of the stored transaction that it repeats, or -1. */
async function listMatchIndexes(rowFields, storedFields) {
  const rows = rowFields.map((fields, index) =>
    buildTransaction({ id: `row-${index}`, ...fields }),
  );
  const stored = storedFields.map((fields) =>
    buildTransaction({ importBatchId: 'batch', ...fields }),
  );
  const matches = await matchDuplicates(rows, stored);
  return rows.map(({ id }) => stored.indexOf(matches.get(id)));
}

const OTHER_PAYEE = { payee: 'Northgate Fuel', rawPayee: 'NORTHGATE FUEL' };

test.each([
  ['2027-03-07', -1],
  ['2027-03-08', 0],
  ['2027-03-12', 0],
  ['2027-03-13', -1],
])('applies the 2-day window around 2027-03-10 to %s', async (date, expected) => {
  expect(await listMatchIndexes([{ date }], [{ date: '2027-03-10' }])).toEqual([expected]);
});

test('does not match another payee', async () => {
  expect(await listMatchIndexes([OTHER_PAYEE], [{}])).toEqual([-1]);
});

test('matches an equal fitId whatever the payee', async () => {
  expect(await listMatchIndexes([{ ...OTHER_PAYEE, fitId: '7' }], [{ fitId: '7' }])).toEqual([0]);
});

test('prefers an equal fitId to a nearer date', async () => {
  const rows = [{ fitId: '8' }, { fitId: '7', date: '2027-03-12' }];

  expect(await listMatchIndexes(rows, [{ fitId: '7' }])).toEqual([-1, 0]);
});

test('gives a stored transaction to the row with the nearest date', async () => {
  expect(await listMatchIndexes([{ date: '2027-03-08' }, { date: '2027-03-11' }], [{}])).toEqual([
    -1, 0,
  ]);
});

test('aligns daily purchases by posting date when the file has no transaction dates', async () => {
  const stored = [
    { date: '2027-03-10', postedDate: '2027-03-13' },
    { date: '2027-03-13', postedDate: '2027-03-16' },
  ];
  const rows = stored.map(({ postedDate }) => ({ date: postedDate, postedDate }));

  expect(await listMatchIndexes(rows, stored)).toEqual([0, 1]);
});

test('matches the bank’s wording of a transfer that was added by hand', async () => {
  const typed = { rawPayee: 'Transfer to Rainy day', isTransfer: true, importBatchId: null };

  expect(await listMatchIndexes([{ payee: 'Xfer', rawPayee: 'WEB XFER 0077' }], [typed])).toEqual([
    0,
  ]);
});

test('can be cancelled while many rows share one amount and date', async () => {
  const checks = range(1_000, 1_400).map((checkNumber) => {
    const payee = `CHECK ${checkNumber}`;
    return buildTransaction({ id: payee, payee, rawPayee: payee });
  });
  const reportProgress = () => Promise.reject(new Error('cancelled'));

  const matching = matchDuplicates(checks.slice(0, 200), checks.slice(200), reportProgress);

  await expect(matching).rejects.toThrow('cancelled');
});
