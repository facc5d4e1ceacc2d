import { useState } from 'react';

import { runWithLockSuspended } from '@/services/app-lock/lockSuspension';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';
import { runSyncAction } from './runSyncAction';
import { useSyncCoordinator } from './useSyncCoordinator';

interface SyncSetup {
  /** The code to show, or `null` while its sheet is closed. */
  recoveryCode: string | null;
  /** Asks for the provider's consent if it needs any, syncs, then shows the recovery code. */
  turnOnSync(): void;
  showRecoveryCode(): void;
  hideRecoveryCode(): void;
}

export function useSyncSetup(): SyncSetup {
  const { requestAccess, keyRecovery } = useServices().cloudStore;
  const coordinator = useSyncCoordinator();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);

  async function turnOnSync(): Promise<void> {
    await coordinator.turnOnSync();
    if (requestAccess) await runWithLockSuspended(requestAccess);
    await coordinator.syncNow();
    if (keyRecovery) setRecoveryCode(await keyRecovery.getRecoveryCode());
  }

  async function showRecoveryCode(): Promise<void> {
    const code = await keyRecovery?.getRecoveryCode();
    if (code) setRecoveryCode(code);
    else showSnackbar({ text: 'Your recovery code will be here once sync has connected.' });
  }

  return {
    recoveryCode,
    turnOnSync: () => void runSyncAction(turnOnSync),
    showRecoveryCode: () => void runSyncAction(showRecoveryCode),
    hideRecoveryCode: () => setRecoveryCode(null),
  };
}
