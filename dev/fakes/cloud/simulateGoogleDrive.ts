import { formatRecoveryCode, parseRecoveryCode } from '@/lib/sync/recoveryCode';

import type { FakeCloudStore } from './fakeCloudStore';

export const FAKE_RECOVERY_CODE =
  '7K2M-9QXD-4HTB-W6RA-0ZCE-5NVG-8JYP-3FS1-MK7D-Q2XH-B9TW-6AR4-ECZG';

/** Gives the fake cloud Android's consent step and recovery code, and signs it out. */
export function simulateGoogleDrive(store: FakeCloudStore): void {
  let isCodeSaved = false;
  store.setConditions({ accountId: null });
  store.provider = 'Google Drive';
  store.requestAccess = async () => store.setConditions({ accountId: 'account-a' });
  store.keyRecovery = {
    getRecoveryCode: async () => (store.conditions.isKeyMissing ? null : FAKE_RECOVERY_CODE),
    async addRecoveryCode(code) {
      const key = parseRecoveryCode(code);
      const isAccepted = key !== null && formatRecoveryCode(key) === FAKE_RECOVERY_CODE;
      if (isAccepted) store.setConditions({ isKeyMissing: false });
      isCodeSaved ||= isAccepted;
      return isAccepted;
    },
    isCodeUnsaved: async () => !isCodeSaved,
    async markCodeSaved() {
      isCodeSaved = true;
    },
  };
}
