// An encrypted file is a version byte and a key id, which are authenticated, then AES-GCM's output.
import { fromHex, toHex } from '@exodus/bytes/hex.js';

import { concatenateBytes } from '@/lib/sync/concatenateBytes';

import type { Cryptography } from '../cryptography';
import { KEY_ID_BYTE_COUNT, type Keyring } from './keyring';

const FILE_FORMAT_VERSION = 1;
const HEADER_BYTE_COUNT = 1 + KEY_ID_BYTE_COUNT;

export interface FileCipher {
  encryptFile(plaintext: Uint8Array, keyId: string): Promise<Uint8Array<ArrayBuffer>>;
  /** @returns `null` for a damaged file, or one of a newer file format. */
  decryptFile(bytes: Uint8Array): Promise<Uint8Array | null>;
}

export function createFileCipher(cryptography: Cryptography, keyring: Keyring): FileCipher {
  return {
    async encryptFile(plaintext, keyId) {
      const header = Uint8Array.of(FILE_FORMAT_VERSION, ...fromHex(keyId));
      const key = await keyring.getKey(keyId);
      return concatenateBytes([header, await cryptography.encryptBytes(plaintext, key, header)]);
    },

    async decryptFile(bytes) {
      if (bytes.length <= HEADER_BYTE_COUNT || bytes[0] !== FILE_FORMAT_VERSION) return null;
      const header = bytes.slice(0, HEADER_BYTE_COUNT);
      const key = await keyring.getKey(toHex(header.slice(1)));
      return cryptography
        .decryptBytes(bytes.slice(HEADER_BYTE_COUNT), key, header)
        .catch(() => null);
    },
  };
}
