import { formatRecoveryCode, parseRecoveryCode } from '@/lib/sync/recoveryCode';
import { SyncError } from '@/lib/sync/syncError';

import type { KeyRecovery } from '../cloudStore';
import type { DriveDependencies } from './driveDependencies';

export const KEY_ID_BYTE_COUNT = 8;

const CURRENT_KEY_ID_ITEM = 'sync.currentKeyId';
const SAVED_KEY_ID_ITEM = 'sync.savedKeyId';

export interface Keyring extends KeyRecovery {
  /** Rejects with `keyMissing` when neither the device nor its Android backup has the key. */
  getKey(keyId: string): Promise<Uint8Array>;
  /** Makes `keyId` the key whose recovery code the user sees. */
  selectKey(keyId: string): Promise<void>;
  /** Reuses the last key if there is one, so that a recovery code on paper stays valid. */
  getKeyIdForNewCopy(): Promise<string>;
}

function formatItemName(keyId: string): string {
  return `sync.key.${keyId}`;
}

/** Keeps every key that the device has learnt, as its recovery code. */
export function createKeyring({
  cryptography,
  googleAccount,
  secureStore,
}: DriveDependencies): Keyring {
  const keysById = new Map<string, Uint8Array>();
  let missingKeyId: string | null = null;

  async function calculateKeyId(key: Uint8Array): Promise<string> {
    return (await cryptography.hashText(formatRecoveryCode(key))).slice(0, 2 * KEY_ID_BYTE_COUNT);
  }

  async function storeKey(keyId: string, key: Uint8Array): Promise<void> {
    const code = formatRecoveryCode(key);
    await secureStore.setItemAsync(formatItemName(keyId), code);
    // Sync works without Block Store, and the next launch tries it again.
    await googleAccount.storeBackupEntry(formatItemName(keyId), code).catch(() => undefined);
    keysById.set(keyId, key);
  }

  async function findKey(keyId: string): Promise<Uint8Array | null> {
    const cachedKey = keysById.get(keyId);
    if (cachedKey) return cachedKey;
    const code =
      (await secureStore.getItemAsync(formatItemName(keyId))) ??
      (await googleAccount.retrieveBackupEntry(formatItemName(keyId)).catch(() => null));
    const key = code === null ? null : parseRecoveryCode(code);
    if (key) await storeKey(keyId, key);
    return key;
  }

  async function getKey(keyId: string): Promise<Uint8Array> {
    const key = await findKey(keyId);
    if (key) return key;
    missingKeyId = keyId;
    throw new SyncError('keyMissing');
  }

  return {
    getKey,

    async selectKey(keyId) {
      await getKey(keyId);
      missingKeyId = null;
      await secureStore.setItemAsync(CURRENT_KEY_ID_ITEM, keyId);
    },

    async getKeyIdForNewCopy() {
      const lastKeyId = await secureStore.getItemAsync(CURRENT_KEY_ID_ITEM);
      if (lastKeyId !== null && (await findKey(lastKeyId))) return lastKeyId;
      const key = await cryptography.generateKey();
      const keyId = await calculateKeyId(key);
      await storeKey(keyId, key);
      await secureStore.setItemAsync(CURRENT_KEY_ID_ITEM, keyId);
      return keyId;
    },

    async getRecoveryCode() {
      const keyId = await secureStore.getItemAsync(CURRENT_KEY_ID_ITEM);
      if (keyId === null || missingKeyId !== null) return null;
      return secureStore.getItemAsync(formatItemName(keyId));
    },

    async addRecoveryCode(code) {
      const key = parseRecoveryCode(code);
      if (!key) return false;
      const keyId = await calculateKeyId(key);
      if (keyId !== missingKeyId) return false;
      await storeKey(keyId, key);
      await secureStore.setItemAsync(SAVED_KEY_ID_ITEM, keyId);
      return true;
    },

    async isCodeUnsaved() {
      const keyId = await secureStore.getItemAsync(CURRENT_KEY_ID_ITEM);
      return keyId !== (await secureStore.getItemAsync(SAVED_KEY_ID_ITEM));
    },

    async markCodeSaved() {
      const keyId = await secureStore.getItemAsync(CURRENT_KEY_ID_ITEM);
      if (keyId !== null) await secureStore.setItemAsync(SAVED_KEY_ID_ITEM, keyId);
    },
  };
}
