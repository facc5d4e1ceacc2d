/** What the app lock needs from the phone. */
export interface DeviceLock {
  readLockSetting(): Promise<boolean>;
  saveLockSetting(isEnabled: boolean): Promise<void>;
  /** Whether the phone has a passcode or biometrics. */
  canAuthenticate(): Promise<boolean>;
  /** Prompts for biometrics or the passcode. Resolves with `false` on a failure or a cancel. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Hides or shows the app's content in the system's app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
