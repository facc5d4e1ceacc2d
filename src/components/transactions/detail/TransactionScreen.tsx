import { useState, type ReactElement } from 'react';

import { useMerchantOffer } from '@/hooks/merchants/useMerchantOffer';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { CATEGORY_GROUP_LABELS, listGroupsByLikelihood } from '@/lib/categories/category';
import { formatTags } from '@/lib/transactions/tags';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { CategoryPickerSheet } from '../../categories/CategoryPickerSheet';
import { MerchantOfferDialog } from '../../merchants/MerchantOfferDialog';
import { ActionButton } from '../../ui/ActionButton';
import { CellGroup } from '../../ui/CellGroup';
import { ListCell } from '../../ui/ListCell';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { getCategoryAppearance } from '../entryAppearance';
import { TransactionCard } from '../TransactionCard';
import { DeleteTransactionDialog } from './DeleteTransactionDialog';
import { EditFormSheet } from './EditFormSheet';
import { PayeeHistorySection } from './PayeeHistorySection';
import { SourceSection } from './SourceSection';
import { SplitFormSheet } from './SplitFormSheet';
import { SplitSection } from './SplitSection';
import { TransferPeerSection } from './TransferPeerSection';

export function TransactionScreen({ entry }: { entry: TransactionEntry }): ReactElement {
  const { transaction, isTransfer } = entry;
  const { amountCents, categoryId, tags, note, splits, transferPeerId } = transaction;
  const merchantOffer = useMerchantOffer();
  const [overlay, setOverlay] = useState<'edit' | 'category' | 'split' | 'delete' | null>(null);
  const openOverlay = useGuardedAction(setOverlay);
  const closeOverlay = (): void => setOverlay(null);
  const editAction = {
    label: 'Edit',
    icon: 'create-outline',
    onPress: () => openOverlay('edit'),
  } as const;
  const category = getCategoryAppearance(entry);
  const group = entry.categories[0]?.group;

  return (
    <Screen header={<ScreenHeader title="Transaction" action={editAction} />}>
      <TransactionCard entry={entry} onPress={editAction.onPress} />
      {splits && <SplitSection entry={entry} onEdit={() => openOverlay('split')} />}
      <CellGroup>
        {!splits && (
          <ListCell
            title={category.label}
            titleColor={category.tone === 'warning' ? 'warning' : 'textPrimary'}
            subtitle={
              isTransfer
                ? 'Not counted as spending or income'
                : group && CATEGORY_GROUP_LABELS[group]
            }
            icon={category.icon}
            iconTone={category.tone}
            accessoryIcon="chevron-forward"
            onPress={() => openOverlay('category')}
          />
        )}
        {!splits && (
          <ListCell
            title={formatTags(tags) || 'Add tags'}
            subtitle={tags.length > 0 && 'Tags'}
            icon="pricetags-outline"
            accessoryIcon="chevron-forward"
            onPress={editAction.onPress}
          />
        )}
        <ListCell
          title={note ? 'Note' : 'Add a note'}
          subtitle={note}
          icon="chatbox-ellipses-outline"
          accessoryIcon="chevron-forward"
          onPress={editAction.onPress}
        />
        {!splits && Math.abs(amountCents) > 1 && (
          <ListCell
            title="Split between categories"
            icon="git-branch-outline"
            accessoryIcon="chevron-forward"
            onPress={() => openOverlay('split')}
          />
        )}
      </CellGroup>
      {transferPeerId !== null && <TransferPeerSection peerId={transferPeerId} />}
      <SourceSection transaction={transaction} />
      {!isTransfer && transaction.payee !== '' && <PayeeHistorySection transaction={transaction} />}
      <ActionButton
        variant="destructive"
        label="Delete transaction"
        onPress={() => openOverlay('delete')}
      />

      {overlay === 'edit' && <EditFormSheet entry={entry} onClose={closeOverlay} />}
      {overlay === 'split' && <SplitFormSheet entry={entry} onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteTransactionDialog entry={entry} onClose={closeOverlay} />}
      {overlay === 'category' && (
        <CategoryPickerSheet
          groups={listGroupsByLikelihood(amountCents > 0)}
          selectedId={categoryId}
          onSelect={(chosenCategory) =>
            void merchantOffer.categorizeTransaction(transaction, chosenCategory)
          }
          onClose={closeOverlay}
        />
      )}
      <MerchantOfferDialog {...merchantOffer} />
    </Screen>
  );
}
