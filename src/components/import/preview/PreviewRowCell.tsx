import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { getToday } from '@/hooks/app/useToday';
import type { Account } from '@/lib/accounts/account';
import { UNCATEGORIZED_LABEL, type Category } from '@/lib/categories/category';
import { formatShortDate } from '@/lib/dates/formatDate';
import {
  isAcceptedTransfer,
  isRowIncluded,
  type PreviewRow,
  type RowChoice,
} from '@/lib/import/statementPreview';
import { formatCents } from '@/lib/money/formatMoney';
import type { Transaction } from '@/lib/transactions/transaction';

import { AppText } from '../../ui/AppText';
import { Checkbox } from '../../ui/Checkbox';
import { Icon } from '../../ui/Icon';
import { ListCell } from '../../ui/ListCell';
import { Touchable } from '../../ui/Touchable';
import { formatRowTitle, joinDetails } from '../importLabels';

interface PreviewRowCellProps {
  row: PreviewRow;
  currency: string;
  category: Category | undefined;
  peerAccount: Account | undefined;
  onChoose: (choice: RowChoice) => void;
  onOpen: () => void;
}

function renderDuplicateFlag(row: Transaction, stored: Transaction): ReactElement {
  const storedName = stored.payee === row.payee || !stored.payee ? 'entry' : `“${stored.payee}”`;
  return (
    <>
      <Icon name="copy-outline" size={12} color="warning" />{' '}
      <AppText variant="caption" color="warning">
        Duplicate of {formatShortDate(stored.date, row.date)} {storedName}
      </AppText>
    </>
  );
}

/** A row of the statement. Its checkbox keeps or skips it, and the rest opens its details. */
export function PreviewRowCell(props: PreviewRowCellProps): ReactElement {
  const { row, currency, category, peerAccount, onChoose, onOpen } = props;
  const { transaction, duplicateOf } = row;
  const isIncluded = isRowIncluded(row);
  const isInflow = transaction.amountCents > 0;
  const title = formatRowTitle(transaction.payee);
  const dateText = formatShortDate(transaction.date, getToday());
  const categoryText =
    peerAccount && isAcceptedTransfer(row)
      ? `Transfer ${isInflow ? 'from' : 'to'} ${peerAccount.name}`
      : (category?.name ?? UNCATEGORIZED_LABEL);
  const includedColor = isInflow ? 'positive' : 'textPrimary';

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={`Import ${title}, ${dateText}`}
        aria-checked={isIncluded}
        onPress={() => onChoose({ isIncluded: !isIncluded })}
        style={styles.checkbox}
      >
        <Checkbox isChecked={isIncluded} />
      </Touchable>
      <View style={styles.cell}>
        <ListCell
          title={title}
          subtitle={
            duplicateOf
              ? renderDuplicateFlag(transaction, duplicateOf)
              : joinDetails(dateText, categoryText)
          }
          value={formatCents(transaction.amountCents, { currency, showPlusSign: true })}
          valueColor={isIncluded ? includedColor : 'textMuted'}
          valueCaption={!isIncluded && 'Skipped'}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The checkbox's touch target extends over the cell's left padding.
  checkbox: {
    zIndex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    marginRight: -SPACING.lg,
  },
  cell: { flex: 1 },
});
