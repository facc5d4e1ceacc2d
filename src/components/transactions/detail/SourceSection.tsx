import type { ReactElement } from 'react';

import { formatDate } from '@/lib/dates/formatDate';
import type { Transaction } from '@/lib/transactions/transaction';
import { isAddedByHand } from '@/lib/transactions/transactionEdits';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Surface } from '../../ui/Surface';

/** Shows an imported transaction as its statement has it. */
export function SourceSection({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { rawPayee, postedDate } = transaction;
  if (isAddedByHand(transaction) || rawPayee === '') return null;
  return (
    <Surface>
      <Column>
        <AppText variant="caption">
          On your statement{postedDate !== null && ` · posted ${formatDate(postedDate)}`}
        </AppText>
        <AppText selectable>{rawPayee}</AppText>
      </Column>
    </Surface>
  );
}
