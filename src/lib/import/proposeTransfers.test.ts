import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';

import { proposeTransfers } from './proposeTransfers';

const OUTFLOW = buildTransaction({
  date: '2027-03-10',
  amountCents: -5_000,
  rawPayee: 'ONLINE TRANSFER',
});

async function isProposed(inflowFields, accountFields = {}) {
  const otherAccount = buildAccount({ id: 'other', type: 'savings', ...accountFields });
  const inflow = {
    ...OUTFLOW,
    id: 'inflow',
    accountId: 'other',
    amountCents: 5_000,
    ...inflowFields,
  };
  const accounts = [buildAccount(), otherAccount];
  return (await proposeTransfers([OUTFLOW], accounts[0], [inflow], accounts)).has(OUTFLOW.id);
}

test.each([
  ['2027-03-14', true],
  ['2027-03-15', false],
])('applies the 4-day window after 2027-03-10 to %s', async (date, expected) => {
  expect(await isProposed({ date })).toBe(expected);
});

test('requires transfer wording on both sides', async () => {
  expect(await isProposed({ rawPayee: 'CORNER MARKET REFUND' })).toBe(false);
});

test('does not pair rows of one account', async () => {
  expect(await isProposed({ accountId: OUTFLOW.accountId })).toBe(false);
});

test('does not pair equal numbers in different currencies', async () => {
  expect(await isProposed({}, { currency: 'EUR' })).toBe(false);
});

test('leaves a loan payment as spending', async () => {
  expect(await isProposed({}, { type: 'loan' })).toBe(false);
});

test('does not take the default category of an investment sale as transfer wording', async () => {
  const sale = { rawPayee: 'Sell QUILLON ENERGY', categoryId: 'category-transfer' };

  expect(await isProposed(sale, { type: 'investment' })).toBe(false);
});
