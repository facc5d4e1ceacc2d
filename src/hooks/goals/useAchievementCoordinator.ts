import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkAchievements } from '@/services/goals/achievementCoordinator';
import { useAppLockStore } from '@/stores/appLockStore';
import { enqueueCelebrations } from '@/stores/celebrationStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSyncStore } from '@/stores/syncStore';

import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';

/** Checks for reached goals after each commit, sync and unlock, and on each new day. */
export function useAchievementCoordinator(): void {
  const { database } = useServices();
  const today = useToday();
  const isOnboarded = useSettingsStore((settings) => settings.trialStart !== null);

  useEffect(() => {
    function requestCheck(): void {
      void checkAchievements({
        database,
        storage: AsyncStorage,
        isSyncIdle: () => useSyncStore.getState().activity === 'idle',
        // A return to the foreground starts a sync, whose end requests the next check.
        isAppVisible: () =>
          isOnboarded &&
          AppState.currentState !== 'background' &&
          !useAppLockStore.getState().isLocked,
        celebrateGoals: enqueueCelebrations,
      });
    }

    requestCheck();
    const unsubscribers = [
      database.subscribeToChanges(requestCheck),
      useSyncStore.subscribe(({ activity }) => activity === 'idle' && requestCheck()),
      useAppLockStore.subscribe(({ isLocked }) => !isLocked && requestCheck()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [database, today, isOnboarded]);
}
