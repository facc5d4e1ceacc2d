import { buildPdf } from '@test/statements/buildPdf';
import { parseContent, parseFirstStatement } from '@test/statements/parseHelpers';

function parsePage(page) {
  return parseFirstStatement(buildPdf([`Statement period 03/01/26 - 03/31/26\n${page}`]));
}

test('reads a period whose dates share the month', async () => {
  const { period } = await parseFirstStatement(
    buildPdf(['March 1 - 31, 2026\n03/14 Ossery -12.50']),
  );
  expect(period).toEqual({ startDate: '2026-03-01', endDate: '2026-03-31' });
});

test('counts the rows of a pending section', async () => {
  const statement = await parsePage(`
    Pending transactions

    Date    Description      Amount
    03/31   Fenlow            -2.50

    Posted transactions

    03/14   Ossery           -12.50`);
  expect(statement).toMatchObject({ pendingCount: 1, amounts: [-1_250] });
});

test('reports a row whose amount is illegible', async () => {
  const { unparsedLines } = await parsePage(`
    Date    Description      Amount
    03/14   Ossery           -12.50
    03/15   Fenlow            -2.5O`);
  expect(unparsedLines).toMatchObject([
    { reason: 'invalidAmount', date: '2026-03-15', location: { unit: 'page', number: 1 } },
  ]);
});

test('reports the rows of a section that repeats transactions', async () => {
  const statement = await parsePage(`
    Opening balance   $100.00      Closing balance   $52.50

    Date    Description      Amount
    03/14   Ossery           -12.50
    03/15   Overdraft fee    -35.00

    Summary of fees

    03/15   Overdraft fee     35.00`);
  expect(statement).toMatchObject({
    amounts: [-1_250, -3_500],
    unparsedLines: [{ reason: 'excludedByBalance' }],
  });
});

test('keeps the printed balances when a row is missing', async () => {
  const statement = await parsePage(`
    Opening balance   $100.00      Closing balance   $50.00

    Date    Description      Amount     Balance
    03/14   Ossery           -12.50       87.50`);
  expect(statement).toMatchObject({ amounts: [-1_250], balances: [10_000, 5_000] });
});

test('reads a month without activity as an empty statement', async () => {
  const statement = await parsePage('Opening balance   $100.00\nClosing balance   $100.00');
  expect(statement).toMatchObject({
    rows: [],
    period: { startDate: '2026-03-01', endDate: '2026-03-31' },
  });
});

test('refuses a PDF that is not a statement', async () => {
  const letter = buildPdf(['March 14, 2026\n\nYour new card costs $5.00']);
  expect(await parseContent(letter)).toEqual({ status: 'failed', error: 'unreadable' });
});

test('reads two balances from one run of text', async () => {
  const { balances } = await parsePage('Opening balance: $5.00 Closing balance: $5.00');
  expect(balances).toEqual([500, 500]);
});

test('ignores the time stamp of a page printed from a browser', async () => {
  const { unparsedLines } = await parsePage(`
    Date    Description      Amount
    03/14   Ossery           -12.50

  4/2/26, 9:15 AM`);
  expect(unparsedLines).toEqual([]);
});
