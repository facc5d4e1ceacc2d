import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceLock } from '@/services/app-lock/deviceLock';

const SETTING_KEY = 'fakeDeviceLock.isEnabled';

export interface FakeDeviceLock extends DeviceLock {
  hasPasscode: boolean;
  /** The result of each prompt. */
  acceptsUser: boolean;
  isAppSwitcherProtected: boolean;
}

export function createFakeDeviceLock(overrides: Partial<FakeDeviceLock> = {}): FakeDeviceLock {
  const deviceLock: FakeDeviceLock = {
    hasPasscode: true,
    acceptsUser: true,
    isAppSwitcherProtected: false,
    readLockSetting: async () => (await AsyncStorage.getItem(SETTING_KEY)) === 'true',
    saveLockSetting: (isEnabled) => AsyncStorage.setItem(SETTING_KEY, String(isEnabled)),
    canAuthenticate: async () => deviceLock.hasPasscode,
    authenticateUser: async () => deviceLock.hasPasscode && deviceLock.acceptsUser,
    async setAppSwitcherProtection(isEnabled) {
      deviceLock.isAppSwitcherProtected = isEnabled;
    },
    ...overrides,
  };
  return deviceLock;
}
