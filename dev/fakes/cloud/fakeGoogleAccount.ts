import type { GoogleAccountModule } from '@/services/cloud/drive/googleAccountModule';

import type { FakeDriveServer } from './fakeDriveServer';

interface FakeGoogleAccount extends GoogleAccountModule {
  /** The result of `getAccessToken`. An interactive call clears `CONSENT_REQUIRED`. */
  errorCode: string | null;
}

/** A stand-in for the Android module. Devices that share it share their Block Store. */
export function createFakeGoogleAccount(server: FakeDriveServer): FakeGoogleAccount {
  const backupEntries = new Map<string, string>();
  let cachedToken: string | null = null;

  const account: FakeGoogleAccount = {
    errorCode: null,

    async getAccessToken(isInteractive) {
      if (isInteractive && account.errorCode === 'CONSENT_REQUIRED') account.errorCode = null;
      if (account.errorCode !== null) return { errorCode: account.errorCode };
      cachedToken ??= server.validAccessToken;
      return { accessToken: cachedToken };
    },

    async clearAccessToken(accessToken) {
      if (accessToken === cachedToken) cachedToken = null;
    },

    async storeBackupEntry(name, text) {
      backupEntries.set(name, text);
    },

    retrieveBackupEntry: async (name) => backupEntries.get(name) ?? null,
  };
  return account;
}
