import type { CloudRecord } from '@/lib/sync/cloudRecord';
import { splitIntoBatches } from '@/lib/sync/splitIntoBatches';
import { SyncError } from '@/lib/sync/syncError';

import type { CloudStore, RecordPage } from '../cloudStore';
import { findOrCreateMarker, isMarkerDeleted, isMarkerFile, type CopyMarker } from './copyMarker';
import { createDriveClient, type DriveFile } from './driveClient';
import type { DriveDependencies } from './driveDependencies';
import { createDriveSession } from './driveSession';
import { createFileCipher } from './fileCipher';
import { createKeyring } from './keyring';
import { planCompaction } from './planCompaction';
import { createRecordFiles, type RecordFiles } from './recordFiles';

const PAGE_LIMITS = {
  maximumCount: 10,
  maximumSize: 2_000_000,
  measureSize: ({ size }: DriveFile) => size,
};

interface DriveCursor {
  marker: CopyMarker;
  /** The listed files that have been applied, so a late or repeated upload is harmless. */
  fileIds: string[];
}

function formatImageFileName(imageName: string): string {
  return `image-${imageName}`;
}

async function readNextPage(recordFiles: RecordFiles, cursor: DriveCursor): Promise<RecordPage> {
  const files = recordFiles.listReadableFiles();
  const appliedFileIds = new Set(cursor.fileIds);
  const newFiles = files.filter(({ id }) => !appliedFileIds.has(id));
  const [pageFiles = []] = splitIntoBatches(newFiles, PAGE_LIMITS);

  const recordLists = await Promise.all(
    pageFiles.map(async (file): Promise<CloudRecord[]> => {
      const records = await recordFiles.readRecords(file);
      if (records) appliedFileIds.add(file.id);
      return records ?? [];
    }),
  );
  const fileIds = files.map(({ id }) => id).filter((id) => appliedFileIds.has(id));
  return {
    records: recordLists.flat(),
    cursor: JSON.stringify({ ...cursor, fileIds }),
    // Also true after a file vanished: the next listing has the file that it was merged into.
    hasMore: fileIds.length < files.length,
    hasSkippedData: recordFiles.hasUnreadableFiles(),
  };
}

/** The Android store: immutable encrypted files in the user's Google Drive. */
export function createDriveStore(dependencies: DriveDependencies): CloudStore {
  const { cryptography } = dependencies;
  const session = createDriveSession(dependencies);
  const client = createDriveClient(session, cryptography.createId);
  const keyring = createKeyring(dependencies);
  const cipher = createFileCipher(cryptography, keyring);
  const recordFiles = createRecordFiles(client, cipher, cryptography.createId);
  let copyKeyId: string | null = null;

  function getCopyKeyId(): string {
    if (copyKeyId === null) throw new Error('pullRecords must be called before the first write');
    return copyKeyId;
  }

  /** Drive allows duplicate names, so two devices can each have uploaded the image. */
  function listImageFiles(imageName: string): DriveFile[] {
    return client.getListing().filter(({ name }) => name === formatImageFileName(imageName));
  }

  return {
    provider: 'Google Drive',
    keyRecovery: keyring,
    getStatus: session.getStatus,
    requestAccess: session.requestAccess,

    async pullRecords(since) {
      await client.refreshListing();
      const cursor: DriveCursor =
        since === null
          ? { marker: await findOrCreateMarker(client, keyring), fileIds: [] }
          : JSON.parse(since);
      if (await isMarkerDeleted(client, cursor.marker)) throw new SyncError('copyDeleted');
      await keyring.selectKey(cursor.marker.keyId);
      copyKeyId = cursor.marker.keyId;
      return readNextPage(recordFiles, cursor);
    },

    async pushRecords(records) {
      await recordFiles.writeRecords('records', records, getCopyKeyId());
      return [];
    },

    async deleteRecords(tombstones) {
      await recordFiles.writeRecords('tombstones', tombstones, getCopyKeyId());
      return [];
    },

    // The upload comes first, so a crash or a concurrent compaction leaves only duplicates.
    async compactRecords() {
      const { records, replacedFiles } = await planCompaction(recordFiles, Date.now());
      await recordFiles.writeRecords('merged', records, getCopyKeyId());
      await client.deleteFiles(replacedFiles);
    },

    findImages: async (imageNames) => imageNames.filter((name) => listImageFiles(name).length > 0),

    async uploadImage(imageName, bytes) {
      await client.uploadFile(
        formatImageFileName(imageName),
        await cipher.encryptFile(bytes, getCopyKeyId()),
      );
    },

    async downloadImage(imageName) {
      const file = listImageFiles(imageName).at(0);
      const bytes = file && (await client.downloadFile(file));
      return bytes ? cipher.decryptFile(bytes) : null;
    },

    deleteImage: (imageName) => client.deleteFiles(listImageFiles(imageName)),

    // The marker goes first, so other devices notice a deletion that was interrupted.
    async deleteCopy() {
      await client.refreshListing();
      await client.deleteFiles(client.getListing().filter(isMarkerFile));
      await client.deleteFiles(client.getListing());
    },
  };
}
