import { parseFirstStatement } from '@test/statements/parseHelpers';

const CARD = { accountType: 'creditCard' };

describe('balances', () => {
  test('negates the running balance owed on a card', async () => {
    const text = `Date,Description,Charges,Payments,Balance
      03/14/2026,Shop,12.50,,112.50
      03/16/2026,Payment,,100.00,12.50`;
    expect((await parseFirstStatement(text, CARD)).balances).toEqual([-10_000, -1_250]);
  });

  test('derives the order of one day from the running balance', async () => {
    const text = `Date,Description,Amount,Balance
      03/14/2026,Second,-2.00,97.00
      03/14/2026,First,-1.00,99.00`;
    expect((await parseFirstStatement(text)).balances).toEqual([10_000, 9_700]);
  });

  test('reads descending days whose rows ascend', async () => {
    const text = `Date,Description,Amount,Balance
      03/15/2026,Third,-3.00,94.00
      03/15/2026,Fourth,-4.00,90.00
      03/14/2026,First,-1.00,99.00
      03/14/2026,Second,-2.00,97.00`;
    expect((await parseFirstStatement(text)).balances).toEqual([10_000, 9_000]);
  });

  test('reads balances that are written in the amount column', async () => {
    const text = `Date,Description,Amount
      03/01/2026,Opening Balance,100.00
      03/14/2026,NEW BALANCE #12,-60.00
      03/31/2026,Closing Balance,40.00`;
    expect(await parseFirstStatement(text)).toMatchObject({
      amounts: [-6_000],
      balances: [10_000, 4_000],
    });
  });
});

describe('tables', () => {
  test('finds the transactions below a table of holdings', async () => {
    const text = `Account Number,Investment Name,Symbol,Shares,Share Price,Total Value
      5521,LARKMOOR FUND,ZLTMX,35,61.50,2152.50

      Account Number,Trade Date,Settlement Date,Transaction Type,Transaction Description,Investment Name,Principal Amount,Net Amount
      5521,2026-03-09,2026-03-10,Buy,Buy,LARKMOOR FUND,-2150.00,-2152.50`;
    expect((await parseFirstStatement(text)).rows).toMatchObject([
      { date: '2026-03-09', amountCents: -215_250, rawPayee: 'Buy LARKMOOR FUND' },
    ]);
  });

  test('reads a payment app export with its balances in their own columns', async () => {
    const text = `Account Activity
      ,ID,Datetime,Type,Status,Note,From,To,Amount (total),Amount (fee),Beginning Balance,Ending Balance
      ,,,,,,,,,,$50.00,
      ,4011,2026-03-14T18:02:11,Payment,Complete,Pizza,Ilse,Oren,- $12.50,,,
      ,,,,,,,,,,,$37.50`;
    expect(await parseFirstStatement(text)).toMatchObject({
      amounts: [-1_250],
      balances: [5_000, 3_750],
      unparsedLines: [],
    });
  });

  test('gives each currency its own statement', async () => {
    const text = 'Date,Name,Currency,Net\n03/14/2026,Shop,USD,-1.00\n03/15/2026,Shop,EUR,-2.00';
    expect((await parseFirstStatement(text)).statements).toMatchObject([
      { currency: 'USD' },
      { currency: 'EUR' },
    ]);
  });

  test('keeps the cards of several cardholders in one statement', async () => {
    const text = `Date,Description,Card Member,Account #,Amount
      03/14/2026,Shop,OREN,-41007,1.00
      03/15/2026,Shop,ILSE,-41015,2.00`;
    expect((await parseFirstStatement(text, CARD)).statements).toHaveLength(1);
  });

  test('reads a header without rows as an empty statement', async () => {
    expect((await parseFirstStatement('Date,Description,Amount\n')).rows).toEqual([]);
  });

  test('counts the rows of a pending section', async () => {
    const text = `Date,Description,Withdrawal (-),Deposit (+)
      Pending Transactions
      03/16/2026,Shop,$1.00,
      Posted Transactions
      03/14/2026,Shop,$2.00,`;
    expect(await parseFirstStatement(text)).toMatchObject({ pendingCount: 1, amounts: [-200] });
  });

  test('rejoins a payee with an unquoted comma', async () => {
    const { rows } = await parseFirstStatement(
      'Date,Description,Amount\n03/14/2026,ASHGROVE BOOKS, INC.,-5.00\n03/15/2026,Shop,-1.00',
    );
    expect(rows[0]).toMatchObject({ rawPayee: 'ASHGROVE BOOKS, INC.', amountCents: -500 });
  });

  test('appends the memo to a description that names no payee', async () => {
    const { payees } = await parseFirstStatement(
      'Date,Description,Memo,Amount\n03/14/2026,POS Withdrawal,OSSERY,-5.00',
    );
    expect(payees).toEqual(['POS Withdrawal OSSERY']);
  });
});

describe('unparsed lines', () => {
  const validLines =
    'Date,Status,Description,Amount\n03/14/2026,,Shop,-1.00\n03/15/2026,,Shop,-2.00\n';

  test.each([
    ['invalidDate', '02/30/2026,,Shop,-5.00'],
    ['invalidDate', ',,Shop,-5.00'],
    ['invalidDate', ',,TOTAL WINE #12,-5.00'],
    ['invalidAmount', '03/16/2026,,Shop,five'],
    ['invalidAmount', '03/16/2026,,Shop'],
    ['columnMismatch', '03/16/2026,,Shop,-1,250.00'],
    ['notCompleted', '03/16/2026,Declined,Shop,-5.00'],
  ])('reports %s for %s', async (reason, line) => {
    const { unparsedLines } = await parseFirstStatement(validLines + line);
    expect(unparsedLines).toMatchObject([{ reason, location: { unit: 'line', number: 4 } }]);
  });

  test.each([
    'Total,,,-3.00',
    '03/31/2026,,Total,-3.00',
    'Date,Status,Description,Amount',
    'Downloaded 04/02/2026',
  ])('ignores the footer %s', async (line) => {
    expect(await parseFirstStatement(validLines + line)).toMatchObject({
      amounts: [-100, -200],
      unparsedLines: [],
    });
  });

  test('does not apply the mapping to a second table with other columns', async () => {
    const { unparsedLines } = await parseFirstStatement(
      `${validLines}Date,Fund,Amount,Shares\n03/16/2026,ZLTMX,5.00,0.08`,
    );
    expect(unparsedLines).toMatchObject([{ reason: 'columnMismatch' }]);
  });
});
