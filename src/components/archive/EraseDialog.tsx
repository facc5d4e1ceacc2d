import type { ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { formatCount } from '@/lib/money/formatNumber';
import type { CloudProvider, SyncStatus } from '@/lib/sync/syncStatus';
import type { EraseScope } from '@/services/sync/syncCoordinator';
import { useSyncStore } from '@/stores/syncStore';

import { ConfirmDialog } from '../ui/ConfirmDialog';

const EXPORT_ADVICE = 'Export first if you want a copy.';

interface EraseDialogProps {
  scope: EraseScope;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeLoss(scope: EraseScope, provider: CloudProvider, status: SyncStatus): string {
  if (scope === 'phoneAndCloud') {
    return `Every account, transaction, budget, plan and goal is deleted from this phone and from ${provider}. This can’t be undone. ${EXPORT_ADVICE}`;
  }
  if (status.lastSyncedAt === null) {
    return `This phone hasn’t synced to ${provider}, so its data will be lost for good. ${EXPORT_ADVICE}`;
  }
  if (status.queuedCount > 0) {
    return `You’ll lose ${formatCount(status.queuedCount, 'change')} not yet synced to ${provider}. ${EXPORT_ADVICE}`;
  }
  if (status.problem !== null) {
    return `Sync isn’t running, so ${provider} may not have your data. ${EXPORT_ADVICE}`;
  }
  return `Your data stays in ${provider}. Turn sync back on to get it again.`;
}

export function EraseDialog({ scope, ...handlers }: EraseDialogProps): ReactElement {
  const { provider } = useServices().cloudStore;
  const syncStatus = useSyncStore();
  const actionLabel = scope === 'phone' ? 'Erase from this phone' : 'Erase everything';
  return (
    <ConfirmDialog
      {...handlers}
      isDestructive
      title={`${actionLabel}?`}
      message={describeLoss(scope, provider, syncStatus)}
      confirmLabel={actionLabel}
    />
  );
}
