import type { ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';
import { formatDate } from '@/lib/dates/formatDate';
import { isRowIncluded, type PreviewRow, type RowChoice } from '@/lib/import/statementPreview';
import { formatCents } from '@/lib/money/formatMoney';
import type { Transaction } from '@/lib/transactions/transaction';
import { isAddedByHand } from '@/lib/transactions/transactionEdits';

import { ActionButton } from '../../ui/ActionButton';
import { ListCell } from '../../ui/ListCell';
import { ListSection } from '../../ui/ListSection';
import { Sheet } from '../../ui/Sheet';
import { SwitchField } from '../../ui/SwitchField';
import { formatRowTitle, joinDetails } from '../importLabels';

interface RowDetailSheetProps {
  row: PreviewRow;
  currency: string;
  onChoose: (choice: RowChoice) => void;
  onCorrect: () => void;
  onClose: () => void;
}

/** A row beside the transaction that it duplicates or pairs with. */
export function RowDetailSheet(props: RowDetailSheetProps): ReactElement {
  const { row, currency, onChoose, onCorrect, onClose } = props;
  const { transaction, duplicateOf, transferPeer } = row;
  const peerAccount = useAccounts().data?.find(({ id }) => id === transferPeer?.accountId);

  function renderTransaction(title: string, shown: Transaction): ReactElement {
    return (
      <ListSection title={title}>
        <ListCell
          title={formatRowTitle(shown.rawPayee)}
          subtitle={joinDetails(formatDate(shown.date), isAddedByHand(shown) && 'Added by hand')}
          value={formatCents(shown.amountCents, { currency, showPlusSign: true })}
        />
      </ListSection>
    );
  }

  return (
    <Sheet title={formatRowTitle(transaction.payee)} onClose={onClose}>
      {renderTransaction('In this statement', transaction)}
      {duplicateOf && renderTransaction('Already in this account', duplicateOf)}
      {transferPeer &&
        renderTransaction(`In ${peerAccount?.name ?? 'another account'}`, transferPeer)}
      <SwitchField
        label="Import this row"
        hint={duplicateOf ? 'Turn on if these are two separate transactions.' : undefined}
        value={isRowIncluded(row)}
        onChange={(isIncluded) => onChoose({ isIncluded })}
      />
      {transferPeer && (
        <SwitchField
          label="Pair them as a transfer"
          hint="Transfers don’t count as spending or income."
          value={!row.isTransferDeclined}
          onChange={(isAccepted) => onChoose({ isTransferDeclined: !isAccepted })}
        />
      )}
      <ActionButton
        label="Correct this row"
        icon="create-outline"
        variant="secondary"
        onPress={onCorrect}
      />
    </Sheet>
  );
}
