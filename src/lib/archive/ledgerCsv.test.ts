import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';

import type { Transaction } from '../transactions/transaction';
import {
  formatAccountsCsv,
  formatHoldingsCsv,
  formatTransactionsCsv,
  type Ledger,
} from './ledgerCsv';

const LEDGER: Ledger = {
  accounts: [buildAccount({ name: 'Joint' })],
  balancesByAccountId: new Map([['account-1', 123_456]]),
  categories: [{ id: 'groceries', name: 'Groceries', group: 'essentials', icon: 'cart-outline' }],
  transactions: [],
  holdings: [],
};

function listDataRows(csv: string) {
  return csv.split('\r\n').slice(1);
}

function formatTransactionRows(overrides: Partial<Transaction>) {
  return listDataRows(
    formatTransactionsCsv({ ...LEDGER, transactions: [buildTransaction(overrides)] }),
  );
}

test('writes a transaction with names and a decimal amount', () => {
  expect(formatTransactionRows({ categoryId: 'groceries', tags: ['home', 'bulk'] })).toEqual([
    '2027-03-10,Joint,Corner Market,Groceries,-10.00,USD,home; bulk,,No,,CORNER MARKET',
  ]);
});

test('writes the parts of a split instead of its total', () => {
  const splits = [
    { amountCents: -700, categoryId: 'groceries', tags: [] },
    { amountCents: -300, categoryId: null, tags: ['gift'] },
  ];
  expect(formatTransactionRows({ splits })).toEqual([
    '2027-03-10,Joint,Corner Market,Groceries,-7.00,USD,,,No,1 of 2,CORNER MARKET',
    '2027-03-10,Joint,Corner Market,,-3.00,USD,gift,,No,2 of 2,CORNER MARKET',
  ]);
});

test('escapes a payee that a spreadsheet would run as a formula', () => {
  expect(formatTransactionRows({ payee: '=1+1' })[0]).toContain(`,"'=1+1",`);
});

test('omits a transaction whose account is deleted', () => {
  expect(formatTransactionRows({ accountId: 'deleted' })).toEqual([]);
});

test('writes an account with its balance', () => {
  expect(listDataRows(formatAccountsCsv(LEDGER))).toEqual([
    'Joint,Checking,USD,2026-01-01,0.00,1234.56,No',
  ]);
});

test('writes a holding with its exact quantity', () => {
  const holding = buildHolding({
    accountId: 'account-1',
    kind: 'crypto',
    symbol: 'BTC',
    quantity: '0.00000001',
    costBasisCents: 5,
  });
  expect(listDataRows(formatHoldingsCsv({ ...LEDGER, holdings: [holding] }))).toEqual([
    'Joint,BTC,Crypto,0.00000001,0.05,USD,,',
  ]);
});
