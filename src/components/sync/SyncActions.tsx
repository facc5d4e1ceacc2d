import type { ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { runSyncAction } from '@/hooks/sync/runSyncAction';
import { useSyncCoordinator } from '@/hooks/sync/useSyncCoordinator';
import { isSyncOff } from '@/lib/sync/syncStatus';
import { useSyncStore } from '@/stores/syncStore';

import { ActionButton } from '../ui/ActionButton';
import { MissingKeyActions } from './MissingKeyActions';

/** The buttons that resolve the current problem, or sync now when there is none. */
export function SyncActions({ onTurnOn }: { onTurnOn: () => void }): ReactElement {
  const { activity, problem } = useSyncStore();
  const { requestAccess } = useServices().cloudStore;
  const coordinator = useSyncCoordinator();
  const isBusy = activity !== 'idle';

  if (problem === 'keyMissing') return <MissingKeyActions />;
  if (problem === 'accountChanged' || problem === 'copyDeleted') {
    return (
      <>
        <ActionButton
          label={problem === 'copyDeleted' ? 'Upload again' : 'Sync with this account'}
          onPress={() => void runSyncAction(coordinator.approveUpload)}
        />
        <ActionButton
          label="Keep on this phone only"
          variant="secondary"
          onPress={() => void runSyncAction(coordinator.turnOffSync)}
        />
      </>
    );
  }
  if (isSyncOff(problem) || (problem === 'signedOut' && requestAccess)) {
    return <ActionButton label="Turn on sync" isBusy={isBusy} onPress={onTurnOn} />;
  }
  return (
    <ActionButton
      label={problem ? 'Try again' : 'Sync now'}
      variant={problem ? 'primary' : 'secondary'}
      isBusy={isBusy}
      onPress={() => void coordinator.syncNow()}
    />
  );
}
