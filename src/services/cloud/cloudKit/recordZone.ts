import { parseCloudRecord, type CloudRecord } from '@/lib/sync/cloudRecord';
import { SyncError } from '@/lib/sync/syncError';

import type { RecordPage } from '../cloudStore';
import { ERROR_CODES, type CloudKitItem, type CloudKitModule } from './cloudKitModule';
import {
  awaitOptionalValue,
  awaitResult,
  awaitValue,
  convertError,
  unwrapResult,
} from './cloudKitResults';

/** Its payload is a random id, which tells a re-created zone from the one that a cursor came from. */
const MARKER_RECORD_NAME = 'copy';

const MISSING_ZONE_CODES = [ERROR_CODES.zoneNotFound, ERROR_CODES.userDeletedZone];
const MISSING_MARKER_CODES = [...MISSING_ZONE_CODES, ERROR_CODES.unknownItem];

export interface ZoneCursor {
  copyId: string;
  token: string | null;
}

export async function deleteZone(cloudKit: CloudKitModule): Promise<void> {
  await awaitOptionalValue(cloudKit.deleteZone(), MISSING_ZONE_CODES);
}

/** @returns `copyId`, or the id from another device that created the zone at the same time. */
async function createCopy(cloudKit: CloudKitModule, copyId: string): Promise<string> {
  await awaitValue(cloudKit.createZone());
  const marker = { recordName: MARKER_RECORD_NAME, payload: copyId };
  const error = (await awaitValue(cloudKit.saveItems([marker])))[MARKER_RECORD_NAME];
  if (error && !error.serverItem) throw convertError(error);
  return error?.serverItem?.payload ?? copyId;
}

/** Returns a cursor at the zone's start. It only reads an existing zone, so a full iCloud restores. */
export async function openZone(
  cloudKit: CloudKitModule,
  createId: () => string,
): Promise<ZoneCursor> {
  const result = await awaitResult(cloudKit.fetchPayload(MARKER_RECORD_NAME));
  // After a keychain reset the zone cannot be decrypted, and must be deleted before its reuse.
  if (result.error?.isKeychainReset) await deleteZone(cloudKit);
  const isMissing = result.error && MISSING_MARKER_CODES.includes(result.error.code);
  const copyId = isMissing ? await createCopy(cloudKit, createId()) : unwrapResult(result);
  return { copyId, token: null };
}

/** A payload without a valid envelope becomes a record of no known table, which sync holds. */
function decodeItem({ recordName, payload }: CloudKitItem): CloudRecord {
  const unknownRecord = { tableName: '', id: recordName, formatVersion: 0, updatedAt: 0 };
  return parseCloudRecord(payload) ?? { ...unknownRecord, content: payload };
}

export async function pullZoneChanges(
  cloudKit: CloudKitModule,
  { copyId, token }: ZoneCursor,
): Promise<RecordPage> {
  let changes = await awaitOptionalValue(cloudKit.fetchChanges(token), [
    ERROR_CODES.changeTokenExpired,
  ]);
  if (!changes) {
    const request = cloudKit.fetchPayload(MARKER_RECORD_NAME);
    const currentCopyId = await awaitOptionalValue(request, MISSING_MARKER_CODES);
    if (currentCopyId !== copyId) throw new SyncError('copyDeleted');
    changes = await awaitValue(cloudKit.fetchChanges(null));
  }
  const marker = changes.items.find(({ recordName }) => recordName === MARKER_RECORD_NAME);
  if (marker && marker.payload !== copyId) throw new SyncError('copyDeleted');
  return {
    records: changes.items.filter((item) => item !== marker).map(decodeItem),
    cursor: JSON.stringify({ copyId, token: changes.token } satisfies ZoneCursor),
    hasMore: changes.hasMore,
  };
}
