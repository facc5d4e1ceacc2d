import type { Category } from '../categories/category';
import { mergeTags } from './tags';
import { listParts, type SplitPart, type Transaction } from './transaction';

export interface TagChange {
  operation: 'add' | 'remove';
  tags: string[];
}

/** Applies `editPart` to each part of a split, or else to the transaction itself. */
export function editParts(
  transaction: Transaction,
  editPart: (part: SplitPart) => SplitPart,
): Transaction {
  const parts = listParts(transaction).map(editPart);
  return transaction.splits ? { ...transaction, splits: parts } : { ...transaction, ...parts[0] };
}

/** Any category outside the transfer group also stops the transaction being a transfer. */
export function assignCategory(transaction: Transaction, category: Category | null): Transaction {
  return {
    ...transaction,
    categoryId: category?.id ?? null,
    isTransfer: transaction.isTransfer && category?.group === 'transfer',
  };
}

export function applyTagChange(
  transaction: Transaction,
  { operation, tags }: TagChange,
): Transaction {
  return editParts(transaction, (part) => ({
    ...part,
    tags:
      operation === 'add'
        ? mergeTags(part.tags, tags)
        : part.tags.filter((tag) => !tags.includes(tag)),
  }));
}

export function isAddedByHand({ importBatchId }: Transaction): boolean {
  return importBatchId === null;
}
