import { parseFirstStatement } from '@test/statements/parseHelpers';

const CARD = { accountType: 'creditCard' };

test.each([
  [
    'an indicator column',
    `Posting Date,Transaction Date,Amount,Credit Debit Indicator,type,Description
      03/15/2026,03/14/2026,12.50,Debit,POS,Shop
      03/17/2026,03/16/2026,900.00,Credit,ACH Credit,Employer`,
  ],
  [
    'a type column of words',
    `Date,Type,Description,Amount
      03/14/2026,Debit Card Purchase,Shop,12.50
      03/16/2026,Direct Deposit,Employer,900.00`,
  ],
  [
    'a type column beside negative credits',
    `Date,Type,Description,Amount
      03/14/2026,Debit,Shop,12.50
      03/16/2026,Credit,Employer,-900.00`,
  ],
  [
    'a column that marks only credits',
    `Date,Description,Amount,Flag
      03/14/2026,Shop,12.50,
      03/16/2026,Employer,900.00,CR`,
  ],
  [
    'negative debits',
    `Date,No.,Description,Amount Debit,Amount Credit
      03/14/2026,,Shop,-12.50,
      03/16/2026,,Employer,,900.00`,
  ],
  [
    'payment and deposit columns',
    `Date,Payee,Payment,Deposit
      03/14/2026,Shop, $12.50 , $-
      03/16/2026,Employer, $- , $900.00`,
  ],
  [
    'debit and credit columns without a header',
    `03/14/2026,Shop,12.50,,87.50
      03/16/2026,Employer,,900.00,987.50`,
  ],
  [
    'a CR suffix',
    `Date,Description,Amount
      03/14/2026,Shop,12.50
      03/16/2026,Employer,900.00 CR`,
  ],
  [
    'a plus on inflows',
    `Date,Description,Amount
      03/14/2026,Shop,$12.50
      03/16/2026,Employer,+ $900.00`,
  ],
  [
    'the running balance',
    `Date,Description,Amount,Balance
      03/13/2026,Opening balance,,100.00
      03/14/2026,Shop,12.50,87.50
      03/16/2026,Employer,900.00,987.50`,
  ],
  [
    'a running balance that falls with positive amounts',
    `Date,Description,Amount,Balance
      03/14/2026,Shop,12.50,87.50
      03/16/2026,Employer,-900.00,987.50`,
  ],
])('takes the sign from %s', async (_, text) => {
  expect((await parseFirstStatement(text)).amounts).toEqual([-1_250, 90_000]);
});

test('follows the payment row of a card over a majority of refunds', async () => {
  const text = `Date,Description,Amount
      03/14/2026,Shop,12.50
      03/15/2026,Shop,-2.00
      03/16/2026,MOBILE PAYMENT - THANK YOU,-90.00`;
  expect((await parseFirstStatement(text, CARD)).amounts).toEqual([-1_250, 200, 9_000]);
});

test('reads a card file of only charges as outflows', async () => {
  const text = `Date,Description,Type,Amount
      03/14/2026,Shop,Purchase,12.50
      03/15/2026,CALDWIN WIRELESS PAYMENT,Purchase,2.00
      03/16/2026,Phone,Installment,40.00`;
  expect((await parseFirstStatement(text, CARD)).amounts).toEqual([-1_250, -200, -4_000]);
});

test('reads a negative value among positive debits as a reversal', async () => {
  const text = `Date,Description,Debit,Credit
      03/14/2026,Shop,5.00,
      03/15/2026,Shop,6.00,
      03/16/2026,Shop,-6.00,`;
  expect((await parseFirstStatement(text)).amounts).toEqual([-500, -600, 600]);
});
