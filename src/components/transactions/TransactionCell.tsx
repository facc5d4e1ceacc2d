import type { ReactElement } from 'react';

import { getToday } from '@/hooks/app/useToday';
import { formatShortDate } from '@/lib/dates/formatDate';
import { formatCents } from '@/lib/money/formatMoney';
import { formatTags } from '@/lib/transactions/tags';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { AppText } from '../ui/AppText';
import { ListCell, type ListCellProps } from '../ui/ListCell';
import { getAmountColor, getCategoryAppearance, getPayeeLabel } from './entryAppearance';
import { openTransaction } from './openTransaction';

interface TransactionCellProps extends Partial<ListCellProps> {
  entry: TransactionEntry;
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
  showsAccount?: boolean;
}

/** A transaction's row. A press opens its detail screen, unless `onPress` replaces that. */
export function TransactionCell({
  entry,
  showsDate,
  showsAccount,
  ...cellProps
}: TransactionCellProps): ReactElement {
  const { transaction, account, matchedCents } = entry;
  const { currency } = account;
  const { label, icon, tone } = getCategoryAppearance(entry);
  const isPartlyMatched = matchedCents !== transaction.amountCents;

  return (
    <ListCell
      title={getPayeeLabel(entry)}
      subtitle={
        <>
          {showsDate && `${formatShortDate(transaction.date, getToday())} · `}
          <AppText variant="caption" color={tone === 'warning' ? 'warning' : 'textMuted'}>
            {label}
          </AppText>
          {showsAccount && ` · ${account.name}`}
          {transaction.tags.length > 0 && (
            <AppText
              variant="caption"
              color="textSecondary"
            >{` · ${formatTags(transaction.tags)}`}</AppText>
          )}
        </>
      }
      icon={icon}
      iconTone={tone}
      value={formatCents(matchedCents, { currency, showPlusSign: true })}
      valueColor={getAmountColor(entry)}
      valueCaption={
        isPartlyMatched && `of ${formatCents(Math.abs(transaction.amountCents), { currency })}`
      }
      onPress={() => openTransaction(transaction.id)}
      {...cellProps}
    />
  );
}
