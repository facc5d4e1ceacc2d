import type { ColorToken, Tone } from '@/constants/colors';
import { UNCATEGORIZED_LABEL } from '@/lib/categories/category';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { getCategoryIcon } from '../categories/getCategoryIcon';
import type { IconName } from '../ui/Icon';

interface CategoryAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function getCategoryAppearance({
  categories,
  isTransfer,
}: TransactionEntry): CategoryAppearance {
  if (categories.length > 1) {
    const names = new Set(categories.map((category) => category?.name ?? UNCATEGORIZED_LABEL));
    const tone = categories.includes(null) && !isTransfer ? 'warning' : 'neutral';
    return { label: `Split · ${[...names].join(', ')}`, icon: 'git-branch-outline', tone };
  }
  const [category] = categories;
  if (isTransfer && category?.group !== 'transfer') {
    return { label: 'Transfer', icon: 'swap-horizontal-outline', tone: 'neutral' };
  }
  const icon = getCategoryIcon(category);
  return category
    ? { label: category.name, icon, tone: 'neutral' }
    : { label: 'Choose a category', icon, tone: 'warning' };
}

export function getAmountColor({ matchedCents, isTransfer }: TransactionEntry): ColorToken {
  return matchedCents > 0 && !isTransfer ? 'positive' : 'textPrimary';
}

/** A statement or the user can leave the payee empty. */
export function getPayeeLabel({ transaction }: TransactionEntry): string {
  return transaction.payee || (transaction.amountCents > 0 ? 'Deposit' : 'Expense');
}
