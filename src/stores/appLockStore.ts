import { create } from 'zustand';

import type { DeviceLock } from '@/services/app-lock/deviceLock';
import { runWithLockSuspended } from '@/services/app-lock/lockSuspension';

import { showSnackbar } from './snackbarStore';

interface AppLockState {
  isEnabled: boolean;
  isLocked: boolean;
  isAuthenticating: boolean;
}

type AuthenticationResult = 'accepted' | 'rejected' | 'noPasscode';

export const useAppLockStore = create<AppLockState>()(() => ({
  isEnabled: false,
  isLocked: false,
  isAuthenticating: false,
}));

/** Shows one prompt at a time; a second request is rejected. */
async function requestAuthentication(
  deviceLock: DeviceLock,
  promptMessage: string,
): Promise<AuthenticationResult> {
  if (useAppLockStore.getState().isAuthenticating) return 'rejected';
  useAppLockStore.setState({ isAuthenticating: true });
  try {
    if (!(await deviceLock.canAuthenticate())) return 'noPasscode';
    const isAccepted = await runWithLockSuspended(() => deviceLock.authenticateUser(promptMessage));
    return isAccepted ? 'accepted' : 'rejected';
  } catch {
    return 'rejected';
  } finally {
    useAppLockStore.setState({ isAuthenticating: false });
  }
}

/** Loads the setting before the first render. An unreadable setting counts as enabled. */
export async function loadAppLock(deviceLock: DeviceLock): Promise<void> {
  const isEnabled = await deviceLock.readLockSetting().catch(() => true);
  useAppLockStore.setState({ isEnabled, isLocked: isEnabled });
}

export function lockApp(): void {
  useAppLockStore.setState(({ isEnabled }) => ({ isLocked: isEnabled }));
}

/** Prompts if the app is locked. A phone whose passcode was removed opens with a notice. */
export async function unlockApp(deviceLock: DeviceLock): Promise<void> {
  if (!useAppLockStore.getState().isLocked) return;
  const result = await requestAuthentication(deviceLock, 'Unlock Longtally');
  if (result === 'rejected') return;
  useAppLockStore.setState({ isLocked: false });
  if (result === 'noPasscode') {
    showSnackbar({ text: 'App lock is paused until this phone has a passcode.', isError: true });
  }
}

/** Changes the setting after authentication. Without a passcode it can only be turned off. */
export async function setAppLockEnabled(deviceLock: DeviceLock, isEnabled: boolean): Promise<void> {
  const promptMessage = isEnabled ? 'Turn on app lock' : 'Turn off app lock';
  const result = await requestAuthentication(deviceLock, promptMessage);
  if (result === 'rejected') return;
  if (result === 'noPasscode' && isEnabled) {
    showSnackbar({ text: 'Set a passcode in your phone’s settings first.', isError: true });
    return;
  }
  try {
    await deviceLock.saveLockSetting(isEnabled);
    useAppLockStore.setState({ isEnabled });
  } catch {
    showSnackbar({ text: 'App lock couldn’t be changed. Please try again.', isError: true });
  }
}
