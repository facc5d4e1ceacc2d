import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import { concatenateBytes } from '@/lib/sync/concatenateBytes';
import type { Cryptography } from '@/services/cloud/cryptography';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const nodeCryptography: Cryptography = {
  createId: () => randomUUID(),
  hashText: async (text) => createHash('sha256').update(text).digest('hex'),
  generateKey: async () => new Uint8Array(randomBytes(32)),

  async encryptBytes(plaintext, key, additionalData) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    return concatenateBytes([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decryptBytes(sealedBytes, key, additionalData) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealedBytes.slice(0, NONCE_BYTE_COUNT))
      .setAAD(additionalData)
      .setAuthTag(sealedBytes.slice(-TAG_BYTE_COUNT));
    const ciphertext = sealedBytes.slice(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return concatenateBytes([decipher.update(ciphertext), decipher.final()]);
  },
};
