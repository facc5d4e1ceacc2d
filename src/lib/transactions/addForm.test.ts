import { randomUUID } from 'node:crypto';

import { buildAccount } from '@test/support/ledgerFixtures';

import { buildTransactionsFromForm, createAddFormSchema } from './addForm';

const ACCOUNTS = [
  buildAccount(),
  buildAccount({ id: 'loan', type: 'loan' }),
  buildAccount({ id: 'euro', currency: 'EUR' }),
];
const TRANSFER = {
  type: 'transfer',
  amountCents: 5_000,
  accountId: 'account-1',
  receivedCents: null,
  date: '2027-03-18',
  payee: '',
  categoryId: null,
};

test('keeps a loan payment as spending in the account that pays it', () => {
  const values = { ...TRANSFER, destinationAccountId: 'loan' };

  expect(buildTransactionsFromForm(values, ACCOUNTS, randomUUID)).toMatchObject([
    { amountCents: -5_000, isTransfer: false, categoryId: 'category-loans' },
    { amountCents: 5_000, isTransfer: true },
  ]);
});

test.each([
  ['account-1', 'destinationAccountId'],
  ['euro', 'receivedCents'],
])('a transfer to %s has an error in %s', (destinationAccountId, expectedField) => {
  const result = createAddFormSchema(ACCOUNTS).safeParse({ ...TRANSFER, destinationAccountId });

  expect(result.error.issues.map(({ path }) => path[0])).toEqual([expectedField]);
});
