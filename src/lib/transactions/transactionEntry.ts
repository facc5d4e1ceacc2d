import type { Account } from '../accounts/account';
import type { Category } from '../categories/category';
import type { Transaction } from './transaction';

/** A transaction with what a list needs to display it. */
export interface TransactionEntry {
  transaction: Transaction;
  account: Account;
  /** The category of each part; `null` when it has none or that category was deleted. */
  categories: (Category | null)[];
  isTransfer: boolean;
  /** Total of the parts that the filter selected. It differs from the amount only for a split. */
  matchedCents: number;
}
