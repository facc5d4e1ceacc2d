import { buildPdf } from '@test/statements/buildPdf';
import { parseFirstStatement, readStatementFixture } from '@test/statements/parseHelpers';

function parseCardPage(page) {
  const summary = '    Payment Due Date 02/10/26       Closing Date 01/14/26\n';
  return parseFirstStatement(buildPdf([summary + page]), { accountType: 'creditCard' });
}

test('takes the year of each date from the closing date', async () => {
  const { rows } = await parseCardPage(`
    Trans Date   Post Date   Description          Amount
    Dec 31       Jan 2       24 HOUR FITNESS      $12.50`);
  expect(rows).toMatchObject([
    { date: '2025-12-31', postedDate: '2026-01-02', rawPayee: '24 HOUR FITNESS' },
  ]);
});

test('reads a minus that is set apart from its amount', async () => {
  const { amounts } = await parseCardPage(`
    Date        Description              Amount
    01/02/26*   MOBILE PYMT           - $100.00
    01/03/26    OSSERY                   $12.50`);
  expect(amounts).toEqual([10_000, -1_250]);
});

test('reads CR as a credit on rows and balances', async () => {
  const statement = await parseCardPage(`
    Previous Balance   +   $50.00
    New Balance        =   $37.50CR

    Post    Trans
    Date    Date    Ref #   Transaction Description      Amount
    01/02   01/02   0071    BRANCH TRANSFER             $100.00  CR
    01/05   01/03   5520    OSSERY                       $12.50`);
  expect(statement).toMatchObject({
    amounts: [10_000, -1_250],
    dates: ['2026-01-02', '2026-01-03'],
    balances: [-5_000, 3_750],
  });
});

test('signs unsigned amounts by their section', async () => {
  const { amounts } = await parseCardPage(`
    Date    Description      Amount

    Payments and Other Credits
    01/02   FENLOW            20.00

    Purchases and Adjustments
    01/03   OSSERY            12.50`);
  expect(amounts).toEqual([2_000, -1_250]);
});

test('reads credit and charge columns after the digits of the card', async () => {
  const { amounts } = await parseCardPage(`
    Card   Trans   Post    Description      Credits      Charges
    4417   01/02   01/02   FENLOW             20.00
    4417   01/03   01/04   OSSERY                          12.50`);
  expect(amounts).toEqual([2_000, -1_250]);
});

test('does not take a reward for the amount', async () => {
  const { amounts } = await parseCardPage(`
    Date         Description        Daily Cash        Amount
    01/03/2026   OSSERY             2%   $0.25        $12.50`);
  expect(amounts).toEqual([-1_250]);
});

test('ignores a sidebar beside the table', async () => {
  const { rows } = await parseCardPage(`
    Date    Description      Amount                 Cash back summary
    01/02   FENLOW           $20.00                 Earned this period     $0.65
                                                    Redeemed               $5.00
    01/03   OSSERY           $12.50                 See your rewards online`);
  expect(rows).toMatchObject([
    { amountCents: -2_000, rawPayee: 'FENLOW' },
    { amountCents: -1_250, rawPayee: 'OSSERY' },
  ]);
});

test('dates an undated interest charge at the closing date', async () => {
  const { rows } = await parseCardPage(`
    Date    Description                      Amount
    01/03   OSSERY                           $12.50

    Interest Charged
    Interest Charge on Purchases              $3.10
    Interest Charge on Cash Advances          $0.00
    Total Interest for This Period            $3.10`);
  expect(rows).toMatchObject([{ amountCents: -1_250 }, { date: '2026-01-14', amountCents: -310 }]);
});

test('leaves out indented totals and interest charges of zero', async () => {
  const { amounts } = await parseCardPage(`
    Date    Description                          Amount
    01/03   TOTAL WINE #12                        12.50
            TOTAL PURCHASES FOR THIS PERIOD      $12.50
    01/14   INTEREST CHARGED ON PURCHASES          0.00`);
  expect(amounts).toEqual([-1_250]);
});

test('reads a purchase from a merchant named like a balance', async () => {
  const { payees } = await parseCardPage(`
    Date    Description           Amount
    01/03   NEW BALANCE #12        89.99`);
  expect(payees).toEqual(['NEW BALANCE #12']);
});

test('keeps the lines of a currency conversion in the description', async () => {
  const { rows } = await parseCardPage(`
    Date of
    Transaction    Merchant Name or Transaction Description      $ Amount
    01/03          SONNWALD BERLIN                                  12.50
                   01/04 EURO
                   11.20 X 1.116071 (EXCHG RATE)`);
  expect(rows).toMatchObject([
    { amountCents: -1_250, rawPayee: 'SONNWALD BERLIN 01/04 EURO 11.20 X 1.116071 (EXCHG RATE)' },
  ]);
});

test('reads a heading that is aligned with the descriptions', async () => {
  const { rows } = await parseCardPage(`
    Date    Description                     Amount
            Payments and Other Credits
    01/02   FENLOW                           20.00
            Purchases and Adjustments
    01/03   OSSERY                           12.50`);
  expect(rows).toMatchObject([{ amountCents: 2_000, rawPayee: 'FENLOW' }, { amountCents: -1_250 }]);
});

test('reads a statement that prints charges as negative', async () => {
  const { amounts } = await parseCardPage(`
    Previous Balance   $100.00      New Balance   $12.50

    Date    Description           Amount
    01/02   PAYMENT THANK YOU     100.00
    01/03   OSSERY                -12.50`);
  expect(amounts).toEqual([10_000, -1_250]);
});

test('recognizes a card statement that is opened for a checking account', async () => {
  const statement = await parseFirstStatement(readStatementFixture('card-spanning-new-year.pdf'));
  expect(statement).toMatchObject({ accountType: 'creditCard', balances: [-118_240, -138_460] });
});
