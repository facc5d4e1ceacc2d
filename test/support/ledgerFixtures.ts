import type { Account } from '@/lib/accounts/account';
import { createTransaction, type Transaction } from '@/lib/transactions/transaction';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    name: 'Everyday checking',
    type: 'checking',
    currency: 'USD',
    openingBalanceCents: 0,
    openingDate: '2026-01-01',
    taxTreatment: null,
    isArchived: false,
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return createTransaction({
    id: 'transaction-1',
    accountId: 'account-1',
    date: '2027-03-10',
    amountCents: -1_000,
    payee: 'Corner Market',
    rawPayee: 'CORNER MARKET',
    ...overrides,
  });
}
