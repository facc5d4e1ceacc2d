import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { cloudRecordSchema, type CloudRecord } from '@/lib/sync/cloudRecord';
import { splitIntoBatches } from '@/lib/sync/splitIntoBatches';

import type { DriveClient, DriveFile } from './driveClient';
import { parseJsonBytes } from './driveResponses';
import type { FileCipher } from './fileCipher';

/** Keeps the time to parse one file short on a phone. */
const MAXIMUM_FILE_CHARACTERS = 1_000_000;

/** The prefix of a file's name: pushed rows, pushed tombstones, or the output of a compaction. */
const RECORD_FILE_KINDS = ['records', 'tombstones', 'merged'] as const;

type RecordFileKind = (typeof RECORD_FILE_KINDS)[number];

const fileContentSchema = z.array(cloudRecordSchema);

/** Encrypted JSON arrays of records. */
export interface RecordFiles {
  /** Returns the listed files, oldest first, except those that could not be read. */
  listReadableFiles(): DriveFile[];
  hasUnreadableFiles(): boolean;
  /** @returns `null` when the file has been deleted or cannot be read. */
  readRecords(file: DriveFile): Promise<CloudRecord[] | null>;
  writeRecords(kind: RecordFileKind, records: readonly CloudRecord[], keyId: string): Promise<void>;
}

export function isFileOfKind(file: DriveFile, kind: RecordFileKind): boolean {
  return file.name.startsWith(`${kind}-`);
}

export function createRecordFiles(
  client: DriveClient,
  cipher: FileCipher,
  createId: () => string,
): RecordFiles {
  const unreadableFileIds = new Set<string>();
  return {
    listReadableFiles: () =>
      client
        .getListing()
        .filter((file) => RECORD_FILE_KINDS.some((kind) => isFileOfKind(file, kind)))
        .filter(({ id }) => !unreadableFileIds.has(id)),

    hasUnreadableFiles: () => client.getListing().some(({ id }) => unreadableFileIds.has(id)),

    async readRecords(file) {
      const bytes = await client.downloadFile(file);
      if (!bytes) return null;
      const plaintext = await cipher.decryptFile(bytes);
      const records = plaintext && parseJsonBytes(plaintext, fileContentSchema);
      if (!records) unreadableFileIds.add(file.id);
      return records ?? null;
    },

    async writeRecords(kind, records, keyId) {
      const batches = splitIntoBatches(
        records.map((record) => JSON.stringify(record)),
        { maximumSize: MAXIMUM_FILE_CHARACTERS, measureSize: ({ length }) => length },
      );
      for (const batch of batches) {
        const plaintext = utf8fromStringLoose(`[${batch.join(',')}]`);
        await client.uploadFile(
          `${kind}-${createId()}`,
          await cipher.encryptFile(plaintext, keyId),
        );
      }
    },
  };
}
