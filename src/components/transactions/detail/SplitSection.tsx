import type { ReactElement } from 'react';

import { UNCATEGORIZED_LABEL } from '@/lib/categories/category';
import { formatCents } from '@/lib/money/formatMoney';
import { formatTags } from '@/lib/transactions/tags';
import { listParts } from '@/lib/transactions/transaction';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { getCategoryIcon } from '../../categories/getCategoryIcon';
import { ListCell } from '../../ui/ListCell';
import { ListSection } from '../../ui/ListSection';

export function SplitSection({
  entry,
  onEdit,
}: {
  entry: TransactionEntry;
  onEdit: () => void;
}): ReactElement {
  const { transaction, account, categories } = entry;
  return (
    <ListSection title="Split" action={{ label: 'Edit split', onPress: onEdit }}>
      {listParts(transaction).map(({ amountCents, tags }, index) => (
        <ListCell
          key={index}
          title={categories[index]?.name ?? UNCATEGORIZED_LABEL}
          subtitle={formatTags(tags)}
          icon={getCategoryIcon(categories[index])}
          iconTone={categories[index] ? 'neutral' : 'warning'}
          value={formatCents(amountCents, { currency: account.currency, showPlusSign: true })}
          onPress={onEdit}
        />
      ))}
    </ListSection>
  );
}
