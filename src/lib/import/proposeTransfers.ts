import { range } from 'd3-array';

import type { Account } from '../accounts/account';
import { TRANSFER_ACCOUNT_TYPES } from '../categories/category';
import { getDefaultCategoryId } from '../categories/defaultCategories';
import { listDates } from '../transactions/duplicates';
import type { Transaction } from '../transactions/transaction';
import { pairTransactions } from './pairTransactions';

export const TRANSFER_WINDOW_DAYS = 4;

const PASSES = range(TRANSFER_WINDOW_DAYS + 1).map((dayDistance) => ({ dayDistance, listDates }));

const TRANSFER_PATTERN =
  /\b(?:transfer(?:red)?|xfer|trnsfr|tfr|e?payment|epay|pymt|pmt|auto ?pay|directpay)\b/i;

const TRANSFER_CATEGORY_IDS: (string | null)[] = [
  getDefaultCategoryId('transfer'),
  getDefaultCategoryId('cardPayment'),
];

export function hasTransferWording({ rawPayee }: Transaction): boolean {
  return TRANSFER_PATTERN.test(rawPayee);
}

/** Tests whether `transaction` reads as one side of a transfer or a card payment. */
export function canBeTransfer(transaction: Transaction, { type }: Account): boolean {
  // A loan payment stays spending in the account that pays it.
  if (type === 'loan' && transaction.amountCents > 0) return false;
  if (transaction.amountCents === 0 || transaction.splits) return false;
  if (hasTransferWording(transaction)) return true;
  // These account types give every row the transfer category, so it says nothing there.
  if (TRANSFER_ACCOUNT_TYPES.includes(type)) return false;
  return TRANSFER_CATEGORY_IDS.includes(transaction.categoryId);
}

/**
 * Returns the opposite side of each row of `account` that appears to be a transfer, by row id.
 *
 * @param candidates - Transactions of any account that are not yet paired.
 */
export function proposeTransfers(
  rows: readonly Transaction[],
  account: Account,
  candidates: readonly Transaction[],
  accounts: readonly Account[],
): Promise<Map<string, Transaction>> {
  const otherAccounts = accounts.filter(
    ({ id, currency }) => id !== account.id && currency === account.currency,
  );
  const negatedRows = rows
    .filter((row) => canBeTransfer(row, account))
    .map((row) => ({ ...row, amountCents: -row.amountCents }));
  const oppositeSides = candidates.filter((candidate) =>
    otherAccounts.some(
      (other) => other.id === candidate.accountId && canBeTransfer(candidate, other),
    ),
  );
  return pairTransactions(negatedRows, oppositeSides, PASSES);
}
