import { formatRecordKey, type CloudRecord } from '@/lib/sync/cloudRecord';
import { splitIntoBatches } from '@/lib/sync/splitIntoBatches';
import { SyncError } from '@/lib/sync/syncError';

import type { CloudStore, Refusal } from '../cloudStore';
import type { Cryptography } from '../cryptography';
import { ACCOUNT_STATUSES, ERROR_CODES, type CloudKitModule } from './cloudKitModule';
import { awaitOptionalValue, awaitValue } from './cloudKitResults';
import { deleteZone, openZone, pullZoneChanges, type ZoneCursor } from './recordZone';
import { saveVersions, type PendingSave } from './saveVersions';

const MAXIMUM_BATCH_COUNT = 200;
const MAXIMUM_BATCH_BYTES = 1_000_000;
const MAXIMUM_BYTES_PER_CHARACTER = 3;
const IMAGE_TIMEOUT_MS = 5 * 60_000;

/** The iOS store: one zone of the user's private CloudKit database. */
export function createCloudKitStore(
  cloudKit: CloudKitModule,
  cryptography: Cryptography,
): CloudStore {
  let copyId: string | null = null;

  async function prepareSave(record: CloudRecord): Promise<PendingSave> {
    if (copyId === null) throw new Error('pullRecords must be called before the first write');
    // An id can contain a merchant's name. The salt is secret, since it is stored encrypted.
    const recordName = await cryptography.hashText(`${copyId}/${formatRecordKey(record)}`);
    return { record, item: { recordName, payload: JSON.stringify(record) }, conflictCount: 0 };
  }

  async function storeVersions(records: readonly CloudRecord[]): Promise<Refusal[]> {
    const batches = splitIntoBatches(await Promise.all(records.map(prepareSave)), {
      maximumCount: MAXIMUM_BATCH_COUNT,
      maximumSize: MAXIMUM_BATCH_BYTES,
      measureSize: ({ item }) => item.payload.length * MAXIMUM_BYTES_PER_CHARACTER,
    });
    const refusals: Refusal[] = [];
    for (const batch of batches) refusals.push(...(await saveVersions(cloudKit, batch)));
    return refusals;
  }

  return {
    provider: 'iCloud',
    pushRecords: storeVersions,
    deleteRecords: storeVersions,
    deleteCopy: () => deleteZone(cloudKit),

    async getStatus() {
      const accountStatus = await awaitValue(cloudKit.getAccountStatus());
      if (accountStatus === ACCOUNT_STATUSES.noAccount) return { state: 'signedOut' };
      if (accountStatus === ACCOUNT_STATUSES.restricted) return { state: 'restricted' };
      if (accountStatus !== ACCOUNT_STATUSES.available) throw new SyncError('unreachable');
      return { state: 'available', accountId: await awaitValue(cloudKit.getAccountId()) };
    },

    async pullRecords(since) {
      const cursor: ZoneCursor =
        since === null ? await openZone(cloudKit, cryptography.createId) : JSON.parse(since);
      copyId = cursor.copyId;
      return pullZoneChanges(cloudKit, cursor);
    },

    async findImages(imageNames) {
      const batches = splitIntoBatches(imageNames, { maximumCount: MAXIMUM_BATCH_COUNT });
      return (
        await Promise.all(batches.map((batch) => awaitValue(cloudKit.findImages(batch))))
      ).flat();
    },

    async uploadImage(imageName, bytes) {
      // A conflict means that another device has uploaded the same bytes.
      const request = cloudKit.saveImage(imageName, bytes);
      await awaitOptionalValue(request, [ERROR_CODES.serverRecordChanged], IMAGE_TIMEOUT_MS);
    },

    downloadImage: (imageName) =>
      awaitOptionalValue(
        cloudKit.fetchImage(imageName),
        [ERROR_CODES.unknownItem],
        IMAGE_TIMEOUT_MS,
      ),

    async deleteImage(imageName) {
      await awaitOptionalValue(cloudKit.deleteImage(imageName), [ERROR_CODES.unknownItem]);
    },

    subscribeToAccountChanges(listener) {
      const subscription = cloudKit.addListener('onAccountChange', listener);
      return () => subscription.remove();
    },
  };
}
