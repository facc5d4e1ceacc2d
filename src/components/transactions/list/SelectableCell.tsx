import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { TransactionSelection } from '@/hooks/transactions/useTransactionSelection';
import { isAddedByHand } from '@/lib/transactions/transactionEdits';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { Checkbox } from '../../ui/Checkbox';
import { LEADING_ICON_SIZE } from '../../ui/LeadingIcon';
import { TransactionCell } from '../TransactionCell';

interface SelectableCellProps {
  entry: TransactionEntry;
  selection: TransactionSelection;
  /** Names the account and how the transaction was added, which tells duplicates apart. */
  showsSource?: boolean;
}

/** A transaction's row. A long press starts selection mode, in which it is a checkbox. */
export function SelectableCell({
  entry,
  selection,
  showsSource,
}: SelectableCellProps): ReactElement {
  const { transaction } = entry;
  const toggleTransaction = useGuardedAction(() => {
    void Haptics.selectionAsync();
    selection.toggleTransaction(transaction.id);
  });
  const sourceProps = showsSource && {
    showsAccount: true,
    valueCaption: isAddedByHand(transaction) ? 'By hand' : 'Imported',
  };

  if (selection.selectedIds) {
    const isChecked = selection.selectedIds.has(transaction.id);
    return (
      <TransactionCell
        {...sourceProps}
        entry={entry}
        role="checkbox"
        aria-checked={isChecked}
        leading={
          <View style={styles.checkbox}>
            <Checkbox isChecked={isChecked} />
          </View>
        }
        onPress={toggleTransaction}
      />
    );
  }

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => toggleTransaction());
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>
        <TransactionCell {...sourceProps} entry={entry} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ checkbox: { width: LEADING_ICON_SIZE, alignItems: 'center' } });
