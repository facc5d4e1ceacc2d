import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { SyncError } from '@/lib/sync/syncError';
import { eraseLocalData } from '@/services/archive/eraseLocalData';
import type { EraseScope } from '@/services/sync/syncCoordinator';
import { resetDraftStores } from '@/stores/resetDraftStores';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';
import { useSyncCoordinator } from '../sync/useSyncCoordinator';

export function useEraseData(): {
  isErasing: boolean;
  eraseData: (scope: EraseScope) => Promise<void>;
} {
  const services = useServices();
  const syncCoordinator = useSyncCoordinator();
  const queryClient = useQueryClient();
  const [isErasing, setIsErasing] = useState(false);

  async function eraseData(scope: EraseScope): Promise<void> {
    setIsErasing(true);
    try {
      await syncCoordinator.eraseData(scope, () => eraseLocalData(services));
      resetDraftStores();
      // Cached simulation results contain their plans, and no commit invalidates them.
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      services.fileSharer.deleteCachedFiles?.();
      showSnackbar({ text: scope === 'phone' ? 'Erased from this phone' : 'Everything is erased' });
    } catch (error) {
      const text =
        error instanceof SyncError
          ? `The ${services.cloudStore.provider} copy couldn’t be deleted, so this phone wasn’t erased. Check Sync, then try again.`
          : 'Erasing didn’t finish. Please try again.';
      showSnackbar({ text, isError: true });
    }
    setIsErasing(false);
  }

  return { isErasing, eraseData };
}
