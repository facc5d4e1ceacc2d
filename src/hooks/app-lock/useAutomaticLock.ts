import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isLockSuspended } from '@/services/app-lock/lockSuspension';
import { lockApp, unlockApp } from '@/stores/appLockStore';

import { useServices } from '../app/useServices';

const MAXIMUM_SUSPENSION_MS = 5 * 60_000;

/**
 * Locks the app when it enters the background, and prompts at launch and on return.
 * `inactive` does not lock, because on iOS the prompt itself causes that state.
 */
export function useAutomaticLock(): { isAppActive: boolean } {
  const { deviceLock } = useServices();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    /** From this time, a return to the foreground requires authentication. */
    let lockDeadline = Infinity;

    function handleBackground(): void {
      if (isLockSuspended()) {
        lockDeadline = Math.min(lockDeadline, Date.now() + MAXIMUM_SUSPENSION_MS);
      } else {
        lockDeadline = -Infinity;
        lockApp();
      }
    }

    function handleForeground(): void {
      if (Date.now() >= lockDeadline) {
        lockApp();
        void unlockApp(deviceLock);
      }
      lockDeadline = Infinity;
    }

    void unlockApp(deviceLock);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleBackground();
      if (appState === 'active') handleForeground();
      setIsAppActive(appState === 'active');
    });
    return () => subscription.remove();
  }, [deviceLock]);

  return { isAppActive };
}
