import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CalendarDate } from '@/lib/dates/calendarDate';

export interface Settings {
  /** `null` until onboarding starts the trial. */
  trialStart: CalendarDate | null;
  /** The result of the last successful store query. */
  subscriptionActive: boolean;
  /** Epoch milliseconds, for display only. */
  subscriptionExpiresAt: number | null;
  reminderDays: number;
  theme: 'system' | 'dark' | 'light';
}

const DEFAULT_SETTINGS: Settings = {
  trialStart: null,
  subscriptionActive: false,
  subscriptionExpiresAt: null,
  reminderDays: 30,
  theme: 'system',
};

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
