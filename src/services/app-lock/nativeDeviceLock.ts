import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { DeviceLock } from './deviceLock';

const SETTING_KEY = 'lockEnabled';
const MAXIMUM_BLUR_INTENSITY = 1;

export const nativeDeviceLock: DeviceLock = {
  readLockSetting: async () => (await SecureStore.getItemAsync(SETTING_KEY)) === 'true',

  saveLockSetting: (isEnabled) => SecureStore.setItemAsync(SETTING_KEY, String(isEnabled)),

  // isEnrolledAsync is false on a phone that has only a passcode.
  canAuthenticate: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android takes its thumbnail before JavaScript can draw. FLAG_SECURE also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
