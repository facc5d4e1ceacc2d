import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from './cryptography';

export const nativeCryptography: Cryptography = {
  createId: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  generateKey: async () => (await AESEncryptionKey.generate()).bytes(),

  async encryptBytes(plaintext, keyBytes, additionalData) {
    const key = await AESEncryptionKey.import(keyBytes);
    return (await aesEncryptAsync(plaintext, key, { additionalData })).combined();
  },

  async decryptBytes(sealedBytes, keyBytes, additionalData) {
    const key = await AESEncryptionKey.import(keyBytes);
    return aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key, { additionalData });
  },
};
