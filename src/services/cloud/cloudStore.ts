import type { CloudRecord, RecordKey } from '@/lib/sync/cloudRecord';
import type { CloudProvider } from '@/lib/sync/syncStatus';

export type CloudStatus =
  { state: 'available'; accountId: string } | { state: 'signedOut' | 'restricted' | 'unavailable' };

export interface RecordPage {
  /** In any order. It can include this device's own pushes and superseded versions. */
  records: CloudRecord[];
  /** The next `since`. Store it only after `records` have committed locally. */
  cursor: string;
  hasMore: boolean;
  /** Whether the store skipped data that it could not decode. */
  hasSkippedData?: boolean;
}

export interface Refusal extends RecordKey {
  providerCode: string;
}

/** The provider lost the cloud copy without the user deleting it, so it is uploaded unasked. */
export class CopyLostError extends Error {}

export interface KeyRecovery {
  /** @returns The code of the cloud copy's key, or `null` until a pull has found that key. */
  getRecoveryCode(): Promise<string | null>;
  /** @returns `false` when `code` is not a key that the last pull lacked. */
  addRecoveryCode(code: string): Promise<boolean>;
  /** Whether the user has neither typed the current code nor said that they saved it. */
  isCodeUnsaved(): Promise<boolean>;
  markCodeSaved(): Promise<void>;
}

/**
 * The user's own cloud storage. A sync calls `getStatus`, then `pullRecords`, and only then writes.
 * A method rejects with a `SyncError` when the whole request fails.
 */
export interface CloudStore {
  provider: CloudProvider;
  /** Never shows a prompt. */
  getStatus(): Promise<CloudStatus>;
  /** @param since - An earlier page's cursor. `null` starts over, and creates a missing copy. */
  pullRecords(since: string | null): Promise<RecordPage>;
  /** Stores `records`, none of which replaces a version that supersedes it. */
  pushRecords(records: readonly CloudRecord[]): Promise<Refusal[]>;
  /** Stores `tombstones`, which carry the ids and deletion times, and removes the content. */
  deleteRecords(tombstones: readonly CloudRecord[]): Promise<Refusal[]>;

  /** @returns Those of `imageNames` that the cloud has. */
  findImages(imageNames: readonly string[]): Promise<string[]>;
  uploadImage(imageName: string, bytes: Uint8Array): Promise<void>;
  downloadImage(imageName: string): Promise<Uint8Array | null>;
  deleteImage(imageName: string): Promise<void>;

  /** Deletes every record and image. Other devices then get the problem `copyDeleted`. */
  deleteCopy(): Promise<void>;

  /** Removes superseded versions when that is due, in a store that keeps them. */
  compactRecords?(): Promise<void>;
  /** Shows the provider's consent sheet, in a store that needs consent. */
  requestAccess?(): Promise<void>;
  /** Present when the app, not the provider, holds the encryption key. */
  keyRecovery?: KeyRecovery;
  /** @returns A function that removes `listener`. */
  subscribeToAccountChanges?(listener: () => void): () => void;
}
