import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSyncCoordinator } from './useSyncCoordinator';

/** Syncs while the app is mounted, pulls on return to it, and pushes without delay on leaving it. */
export function useBackgroundSync(): void {
  const coordinator = useSyncCoordinator();
  useEffect(() => {
    const stopSyncing = coordinator.startSyncing();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') coordinator.requestSync();
      if (appState === 'background') coordinator.requestPush();
    });
    return () => {
      stopSyncing();
      subscription.remove();
    };
  }, [coordinator]);
}
