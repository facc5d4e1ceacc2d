import { useState, type ReactElement } from 'react';

import { navigateBack } from '@/hooks/app/navigateBack';
import { useCategories } from '@/hooks/categories/useCategories';
import { useMerchantOffer } from '@/hooks/merchants/useMerchantOffer';
import { useTransactionCount } from '@/hooks/transactions/useTransactionCount';
import { useTransactionEntries } from '@/hooks/transactions/useTransactionEntries';
import { formatCount, formatNumber } from '@/lib/money/formatNumber';
import { UNCATEGORIZED_ID } from '@/lib/transactions/transactionFilter';

import { MerchantOfferDialog } from '../../merchants/MerchantOfferDialog';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ReviewStep } from './ReviewStep';

const FILTER = { categoryIds: [UNCATEGORIZED_ID] };

/** Shows the uncategorized transactions one at a time, newest first. */
export function ReviewScreen(): ReactElement {
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const query = useTransactionEntries(FILTER, skippedIds.length + 1);
  const { data: uncategorizedCount = 0 } = useTransactionCount(FILTER);
  const { data: categories = [] } = useCategories();
  const merchantOffer = useMerchantOffer();
  const entry = query.data?.find(({ transaction }) => !skippedIds.includes(transaction.id));
  const subtitle =
    uncategorizedCount > 0 ? `${formatNumber(uncategorizedCount)} without a category` : undefined;

  return (
    <>
      {/* The key starts each transaction at the top of the screen. */}
      <Screen
        key={entry?.transaction.id}
        header={<ScreenHeader title="Choose categories" subtitle={subtitle} />}
        footer={
          entry && (
            <ActionButton
              variant="secondary"
              label="Skip"
              onPress={() => setSkippedIds([...skippedIds, entry.transaction.id])}
            />
          )
        }
      >
        <QueryView query={query}>
          {(entries) => {
            if (entry)
              return (
                <ReviewStep
                  entry={entry}
                  categories={categories}
                  onChoose={(category) =>
                    void merchantOffer.categorizeTransaction(entry.transaction, category)
                  }
                />
              );
            if (query.isPlaceholderData) return null;
            return (
              <EmptyState
                icon="checkmark-done-outline"
                title={entries.length === 0 ? 'All caught up' : 'That’s the last one'}
                message={
                  entries.length === 0
                    ? 'Every transaction has a category, and your next import will use your choices.'
                    : `You skipped ${formatCount(entries.length, 'transaction')}. Come back any time.`
                }
                action={{ label: 'Done', onPress: navigateBack }}
              />
            );
          }}
        </QueryView>
      </Screen>
      <MerchantOfferDialog {...merchantOffer} />
    </>
  );
}
