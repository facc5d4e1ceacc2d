import type { ReactElement } from 'react';

import { useRestoreArchive } from '@/hooks/archive/useRestoreArchive';
import type { Manifest } from '@/lib/archive/archiveFormat';
import { formatDate } from '@/lib/dates/formatDate';
import { formatCount } from '@/lib/money/formatNumber';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListCell } from '../ui/ListCell';
import { ProgressDialog } from './ProgressDialog';

function describeRestore({ exportDate, recordCounts }: Manifest): string {
  const { accounts = 0, transactions = 0 } = recordCounts;
  const contents = `${formatCount(accounts, 'account')} and ${formatCount(transactions, 'transaction')}`;
  return `This export from ${formatDate(exportDate)} has ${contents}. It replaces everything in Longtally, here and on phones that sync with this one. This can’t be undone.`;
}

export function RestoreCell(): ReactElement {
  const { state, pickArchive, confirmRestore, cancelRestore } = useRestoreArchive();
  return (
    <>
      <ListCell
        title="Restore"
        subtitle="Replace your data with an export"
        icon="archive-outline"
        onPress={pickArchive}
      />
      {state.step === 'validating' && <ProgressDialog message="Checking the file…" />}
      {state.step === 'restoring' && <ProgressDialog message="Restoring your data…" />}
      {state.step === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title="Replace your data?"
          message={describeRestore(state.archive.manifest)}
          confirmLabel="Replace my data"
          onConfirm={() => void confirmRestore(state.archive)}
          onCancel={cancelRestore}
        />
      )}
      {state.step === 'rejected' && (
        <ConfirmDialog
          title="Nothing was restored"
          message={`${state.message} Your data hasn’t changed.`}
          confirmLabel="Choose another file"
          onConfirm={pickArchive}
          onCancel={cancelRestore}
        />
      )}
    </>
  );
}
