import { useState, type ReactElement } from 'react';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { listGroupsByLikelihood, type Category } from '@/lib/categories/category';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { CategoryChips } from '../../categories/CategoryChips';
import { CategoryFormSheet } from '../../categories/CategoryFormSheet';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { SourceSection } from '../detail/SourceSection';
import { SplitFormSheet } from '../detail/SplitFormSheet';
import { openTransaction } from '../openTransaction';
import { TransactionCard } from '../TransactionCard';

interface ReviewStepProps {
  entry: TransactionEntry;
  categories: readonly Category[];
  onChoose: (category: Category) => void;
}

export function ReviewStep({ entry, categories, onChoose }: ReviewStepProps): ReactElement {
  const { transaction } = entry;
  const [sheet, setSheet] = useState<'split' | 'category' | null>(null);
  const openSheet = useGuardedAction(setSheet);

  return (
    <>
      <TransactionCard entry={entry} onPress={() => openTransaction(transaction.id)} />
      <SourceSection transaction={transaction} />
      {transaction.splits ? (
        <Banner
          tone="warning"
          message="Part of this split has no category."
          action={{ label: 'Edit split', onPress: () => openSheet('split') }}
        />
      ) : (
        <>
          <CategoryChips
            role="button"
            categories={categories}
            groups={listGroupsByLikelihood(transaction.amountCents > 0)}
            selectedIds={[]}
            onPress={onChoose}
          />
          <ActionButton
            variant="secondary"
            size="small"
            icon="add"
            label="New category"
            onPress={() => openSheet('category')}
          />
        </>
      )}
      {sheet === 'split' && <SplitFormSheet entry={entry} onClose={() => setSheet(null)} />}
      {sheet === 'category' && (
        <CategoryFormSheet category={{}} onSaved={onChoose} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
