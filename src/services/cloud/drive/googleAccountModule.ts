/** `errorCode` is `CONSENT_REQUIRED`, `NO_PLAY_SERVICES` or a name from `CommonStatusCodes`. */
export type TokenResult = { accessToken: string } | { errorCode: string };

/** The Android interface of `modules/personal-cloud`. */
export interface GoogleAccountModule {
  getAccessToken(isInteractive: boolean): Promise<TokenResult>;
  /** Removes a token that Drive rejected from the cache of Play services. */
  clearAccessToken(accessToken: string): Promise<void>;
  /** Writes to Block Store, which Android restores after a reinstall when Backup is on. */
  storeBackupEntry(name: string, text: string): Promise<void>;
  retrieveBackupEntry(name: string): Promise<string | null>;
}
