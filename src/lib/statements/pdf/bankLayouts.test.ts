import { buildPdf } from '@test/statements/buildPdf';
import { parseFirstStatement } from '@test/statements/parseHelpers';

const PERIOD = '    March 1, 2026 through March 31, 2026\n';

function parsePages(firstPage, ...otherPages) {
  return parseFirstStatement(buildPdf([PERIOD + firstPage, ...otherPages]));
}

test('reads a wrapped header and leaves out the summary of checks', async () => {
  const statement = await parsePages(`
    Transaction history

           Check                               Deposits/    Withdrawals/   Ending daily
    Date   Number   Description                Additions    Subtractions        balance
    3/2             Halvern Labs                  900.00
    3/2             Purchase authorized on                         12.50         987.50
                    03/01 Ossery Card 0042
    3/16   1041     Check                                          60.00         927.50
    Ending balance on 3/31                                                       927.50
    Totals                                       $900.00          $72.50

    Summary of checks written (checks listed are also displayed above)

    Number   Date    Amount
    1041     3/16     60.00`);
  expect(statement).toMatchObject({
    amounts: [90_000, -1_250, -6_000],
    payees: ['Halvern Labs', 'Purchase authorized on 03/01 Ossery Card 0042', '1041 Check'],
    balances: [10_000, 92_750],
    unparsedLines: [],
  });
});

test('reads checks that are listed side by side', async () => {
  const { rows } = await parsePages(`
    Checks paid

    Check    Date      Amount      Check    Date      Amount
    1041     Mar 16     60.00      1044 *   Mar 20     15.00
    1042 ^   Mar 18      7.25`);
  expect(rows).toMatchObject([
    { date: '2026-03-16', amountCents: -6_000, rawPayee: 'Check 1041' },
    { date: '2026-03-20', amountCents: -1_500, rawPayee: 'Check 1044' },
    { date: '2026-03-18', amountCents: -725, rawPayee: 'Check 1042' },
  ]);
});

test('reads rows whose amount precedes the description', async () => {
  const { rows } = await parsePages(`
    Banking/Debit Card Withdrawals and Purchases      There was 1 purchase totaling $12.50

    Date       Amount   Description
    03/14       12.50   Debit Card Purchase Ossery
                        Sampleton OH`);
  expect(rows).toMatchObject([
    { amountCents: -1_250, rawPayee: 'Debit Card Purchase Ossery Sampleton OH' },
  ]);
});

test('reads balances that are printed under their labels', async () => {
  const { balances } = await parsePages(`
    Beginning      Deposits and       Checks and other      Ending
      balance   other additions             deductions     balance
       100.00               .00                  12.50       87.50

    Date    Description      Amount
    03/14   Ossery           -12.50`);
  expect(balances).toEqual([10_000, 8_750]);
});

test('leaves out daily balances under an Amount header', async () => {
  const statement = await parsePages(`
    ELECTRONIC WITHDRAWALS

    DATE    DESCRIPTION      AMOUNT
    03/14   Ossery           $12.50

    DAILY ENDING BALANCE

    DATE                     AMOUNT
    03/14                    $87.50`);
  expect(statement).toMatchObject({ amounts: [-1_250], unparsedLines: [] });
});

test('gives each account of a combined statement its own result', async () => {
  const { statements } = await parsePages(`
    Account               Beginning Balance     Ending Balance
    Everyday Checking               $100.00             $87.50
    Rainy Day Savings               $500.00            $501.00

    Everyday Checking 0042

    Date    Description            Amount     Balance
    03/01   Beginning Balance                  100.00
    03/14   Ossery                 -12.50       87.50
    03/31   Ending Balance                      87.50

    Rainy Day Savings 0077

    Date    Description            Amount     Balance
    03/01   Balance Forward                    500.00
    03/31   Dividend                 1.00      501.00
    03/31   New Balance                        501.00`);
  expect(statements).toMatchObject([
    {
      accountLabel: 'Everyday Checking 0042',
      rows: [{ amountCents: -1_250 }],
      endBalance: { amountCents: 8_750 },
    },
    {
      accountLabel: 'Rainy Day Savings 0077',
      rows: [{ amountCents: 100 }],
      endBalance: { amountCents: 50_100 },
    },
  ]);
});

test('signs unsigned amounts by the running balance, against their wording', async () => {
  const { amounts } = await parsePages(`
    Previous balance   100.00

    Date    Description            Amount     Balance
    03/14   Oren Vashti             40.00
    03/14   Safe deposit box        12.50      127.50
    03/15   Ossery                   7.50      120.00`);
  expect(amounts).toEqual([4_000, -1_250, -750]);
});

test('gives a row without a date the date of the previous row, across pages', async () => {
  const { dates } = await parsePages(
    `
    Date      Details       Money out     Money in     Balance
    14 Mar    Ossery            12.50
              Fenlow             2.50`,
    `
    Date      Details       Money out     Money in     Balance
              Tinwhistle         5.00                    80.00
    16 Mar    Halvern                       900.00      980.00`,
  );
  expect(dates).toEqual(['2026-03-14', '2026-03-14', '2026-03-14', '2026-03-16']);
});

test('takes the amount from the last line of a wrapped row', async () => {
  const { rows } = await parsePages(`
    Date    Description                          Debits     Credits
    03/14   Card purchase 11.20 EUR
            Sonnwald Berlin                       12.50`);
  expect(rows).toMatchObject([
    { amountCents: -1_250, rawPayee: 'Card purchase 11.20 EUR Sonnwald Berlin' },
  ]);
});

test('ignores the zero in the unused one of two amount columns', async () => {
  const { rows } = await parsePages(`
    Date         Description      Credits       Debits      Balance
    03/14/2026   Ossery             $0.00      -$12.50       $87.50
    03/31/2026   Interest Paid      $0.25       -$0.00       $87.75`);
  expect(rows).toMatchObject([
    { amountCents: -1_250, rawPayee: 'Ossery' },
    { amountCents: 25, rawPayee: 'Interest Paid' },
  ]);
});

test('keeps the sign of a section across page titles and footers', async () => {
  const { amounts } = await parsePages(
    `
    Deposits and other additions

    Date    Description      Amount
    03/14   Oren Vashti       12.50


    Lost debit card? Call 555-0100`,
    `
    Account activity

    Date    Description      Amount
    03/15   Ilse Marchetto     7.50`,
  );
  expect(amounts).toEqual([1_250, 750]);
});

test('reads a table without a header on a rotated page', async () => {
  const page = `${PERIOD}\n    03/14   Ossery      (12.50)     87.50`;
  const statement = await parseFirstStatement(buildPdf([page], { isRotated: true }));
  expect(statement).toMatchObject({ amounts: [-1_250], balances: [10_000, 8_750] });
});

test('takes the amount of a trade, not its quantity or price', async () => {
  const { amounts } = await parsePages(`
    Date    Description             Quantity      Price         Amount
    03/05   Bought Quillon Energy      20.00      84.12     -$1,682.40
    03/27   Dividend Larkmoor Fund                              $12.95`);
  expect(amounts).toEqual([-168_240, 1_295]);
});

test('assigns right-aligned amounts to left-aligned headers', async () => {
  const { amounts } = await parsePages(`
    Date    Description     Debit           Credit          Balance
    03/14   Ossery                   12.50
    03/15   Oren Vashti                              20.00`);
  expect(amounts).toEqual([-1_250, 2_000]);
});
