import fc from 'fast-check';

import { addDaysToDate } from '@/lib/dates/calendarDate';
import { checkBalance, isReadyToCommit } from '@/lib/import/balanceCheck';
import { applyRowChoice, countRows } from '@/lib/import/statementPreview';
import {
  buildCsv,
  buildOfx,
  importFiles,
  openDatabaseWithAccounts,
  previewFiles,
} from '@test/support/importHarness';

import { setAccountBalance } from '../accounts/balances';

const CHECKING = { id: 'checking', openingBalanceCents: 10_000, openingDate: '2026-01-01' };
const JANUARY = ['checking', buildOfx('95.50', '2026-01-31', '2026-01-31,WREN COFFEE,-4.50,1')];
const FEBRUARY = ['checking', buildOfx('91.00', '2026-02-28', '2026-02-01,WREN COFFEE,-4.50,2')];

async function previewAfter(importedFiles, file, account = CHECKING) {
  const database = await openDatabaseWithAccounts([account]);
  await importFiles(database, ...importedFiles);
  const [preview] = await previewFiles(database, file);
  return preview;
}

describe('consecutive statements', () => {
  test('keep an equal purchase on both sides of their boundary', async () => {
    expect(countRows((await previewAfter([JANUARY], FEBRUARY)).rows).duplicateCount).toBe(0);
  });

  test('keep it when the later statement was imported first', async () => {
    const account = { ...CHECKING, openingDate: '2026-12-01' };
    const preview = await previewAfter([FEBRUARY], JANUARY, account);

    expect(countRows(preview.rows).duplicateCount).toBe(0);
  });

  test('are not assumed when the balances show that a row only changed its date', async () => {
    const redated = buildOfx('95.50', '2026-02-28', '2026-02-01,WREN COFFEE,-4.50,2');
    const preview = await previewAfter([JANUARY], ['checking', redated]);

    expect(countRows(preview.rows).duplicateCount).toBe(1);
  });
});

describe('the balance check', () => {
  test.each([
    ['95.51', 'match'],
    ['95.52', 'mismatch'],
  ])('rates an end balance of %s against 95.50 as a %s', async (endBalance, expected) => {
    const contents = buildOfx(endBalance, '2026-01-31', '2026-01-31,WREN COFFEE,-4.50,1');

    expect(checkBalance(await previewAfter([], ['checking', contents])).status).toBe(expected);
  });

  test('knows no start when the account opens after the first row', async () => {
    const preview = await previewAfter([], JANUARY, { ...CHECKING, openingDate: '2026-02-01' });

    expect(checkBalance(preview).status).toBe('noBalances');
  });

  test('knows no start when a checkpoint follows the first row', async () => {
    const database = await openDatabaseWithAccounts([CHECKING]);
    await database.runTransaction((writer) =>
      setAccountBalance(writer, 'checking', '2026-02-10', 1),
    );

    const [preview] = await previewFiles(database, FEBRUARY);

    expect(checkBalance(preview).status).toBe('noBalances');
  });

  test('reports a skipped new row as a difference', async () => {
    const preview = applyRowChoice(await previewAfter([], JANUARY), 0, { isIncluded: false });

    expect(checkBalance(preview).differenceCents).toBe(-450);
  });

  test('reports a kept duplicate as a difference', async () => {
    const preview = applyRowChoice(await previewAfter([JANUARY], JANUARY), 0, { isIncluded: true });

    expect(checkBalance(preview).differenceCents).toBe(450);
  });

  test('ignores a stored purchase that posted after the statement’s end', async () => {
    const postedLater = buildOfx('85.50', '2026-02-28', '2026-01-31,FUEL,-10.00,2,2026-02-02');
    const preview = await previewAfter([JANUARY, ['checking', postedLater]], JANUARY);

    expect(checkBalance(preview).status).toBe('match');
  });
});

describe('several files', () => {
  test('are taken in date order, each continuing the balance of the one before', async () => {
    const previews = await previewFiles(
      await openDatabaseWithAccounts([CHECKING]),
      FEBRUARY,
      JANUARY,
    );

    expect(previews.map(checkBalance)).toMatchObject([
      { status: 'match', startCents: 10_000 },
      { status: 'match', startCents: 9_550 },
    ]);
  });

  test('hold back a second copy of a file for review', async () => {
    const previews = await previewFiles(
      await openDatabaseWithAccounts([CHECKING]),
      JANUARY,
      JANUARY,
    );

    expect(previews.map(isReadyToCommit)).toEqual([true, false]);
  });

  test('hold back a file with an unread line for review', async () => {
    const contents = buildCsv(
      '2026-01-15,FUEL,-10.00',
      '2026-01-16,BOOKS,#VALUE!',
      '2026-01-17,FUEL,-9.00',
    );

    expect(isReadyToCommit(await previewAfter([], ['checking', contents]))).toBe(false);
  });
});

test('a download that extends an earlier one adds exactly its further rows', async () => {
  const rowArbitrary = fc
    .tuple(
      fc.nat(5),
      fc.constantFrom('WREN COFFEE', 'WREN COFFEE 12', 'FUEL'),
      fc.constantFrom('-4.50', '-9.00'),
    )
    .map(([day, payee, amount]) => `${addDaysToDate('2026-01-20', day)},${payee},${amount}`);
  const rowsArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 12 });

  const property = fc.asyncProperty(
    rowsArbitrary,
    rowsArbitrary,
    async (earlierRows, furtherRows) => {
      const preview = await previewAfter(
        [['checking', buildCsv(...earlierRows)]],
        ['checking', buildCsv(...furtherRows, ...earlierRows)],
      );
      const newRows = preview.rows
        .filter(({ duplicateOf }) => !duplicateOf)
        .map(
          ({ transaction: row }) =>
            `${row.date},${row.rawPayee},${(row.amountCents / 100).toFixed(2)}`,
        );
      expect(newRows.sort()).toEqual([...furtherRows].sort());
    },
  );

  await fc.assert(property, { seed: 20_260_120, numRuns: 30 });
});
