/** The primitives that the cloud adapters need: expo-crypto on the phone, node:crypto in tests. */
export interface Cryptography {
  createId(): string;
  /** @returns The SHA-256 of `text`, in lowercase hexadecimal. */
  hashText(text: string): Promise<string>;
  /** @returns 32 random bytes. */
  generateKey(): Promise<Uint8Array>;
  /** @returns AES-GCM's 12-byte nonce, ciphertext and 16-byte tag. */
  encryptBytes(
    plaintext: Uint8Array,
    key: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<Uint8Array>;
  /** Rejects when `sealedBytes` or `additionalData` was altered. */
  decryptBytes(
    sealedBytes: Uint8Array,
    key: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<Uint8Array>;
}
