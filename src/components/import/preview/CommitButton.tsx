import { useState, type ReactElement } from 'react';

import { useCommitImport } from '@/hooks/import/useCommitImport';
import type { BalanceCheck } from '@/lib/import/balanceCheck';
import type { StatementPreview } from '@/lib/import/statementPreview';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import { ActionButton } from '../../ui/ActionButton';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface CommitButtonProps {
  preview: StatementPreview;
  check: BalanceCheck;
  includedCount: number;
}

/** Commits a statement. A balance mismatch first needs an explicit accept. */
export function CommitButton({ preview, check, includedCount }: CommitButtonProps): ReactElement {
  const commitImport = useCommitImport();
  const [isConfirming, setIsConfirming] = useState(false);
  const { currency } = preview.source.account;
  const difference = formatCents(Math.abs(check.differenceCents ?? 0), { currency });

  return (
    <>
      <ActionButton
        label={
          includedCount > 0
            ? `Import ${formatCount(includedCount, 'transaction')}`
            : 'Finish with nothing new'
        }
        onPress={() =>
          check.status === 'mismatch' ? setIsConfirming(true) : commitImport([preview])
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Accept a difference of ${difference}?`}
          message="These rows don’t add up to the statement’s ending balance, so this account may not match your bank. You can undo the import later."
          confirmLabel="Accept and import"
          onConfirm={() => {
            setIsConfirming(false);
            commitImport([preview], { isMismatchAccepted: true });
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
