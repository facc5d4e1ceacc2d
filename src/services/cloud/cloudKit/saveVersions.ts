import { compareVersions, parseCloudRecord, type CloudRecord } from '@/lib/sync/cloudRecord';
import { SyncError } from '@/lib/sync/syncError';

import type { Refusal } from '../cloudStore';
import { ERROR_CODES, type CloudKitItem, type CloudKitModule } from './cloudKitModule';
import { awaitOptionalValue, convertError, getErrorName, isRefusal } from './cloudKitResults';

const MAXIMUM_CONFLICT_COUNT = 3;

export interface PendingSave {
  record: CloudRecord;
  item: CloudKitItem;
  conflictCount: number;
}

function createRefusal({ record }: PendingSave, providerCode: string): Refusal {
  return { tableName: record.tableName, id: record.id, providerCode };
}

async function saveInHalves(cloudKit: CloudKitModule, saves: PendingSave[]): Promise<Refusal[]> {
  if (saves.length === 1) return [createRefusal(saves[0], 'limitExceeded')];
  const middleIndex = Math.floor(saves.length / 2);
  return [
    ...(await saveVersions(cloudKit, saves.slice(0, middleIndex))),
    ...(await saveVersions(cloudKit, saves.slice(middleIndex))),
  ];
}

/** Saves one batch by last write wins: after a conflict, only a superseding version is sent again. */
export async function saveVersions(
  cloudKit: CloudKitModule,
  saves: PendingSave[],
): Promise<Refusal[]> {
  if (saves.length === 0) return [];
  const request = cloudKit.saveItems(saves.map(({ item }) => item));
  const errorsByName = await awaitOptionalValue(request, [ERROR_CODES.limitExceeded]);
  if (!errorsByName) return saveInHalves(cloudKit, saves);

  const refusals: Refusal[] = [];
  const overwrites: PendingSave[] = [];
  // CloudKit can roll back a whole batch of encrypted records, even with `atomically: false`.
  const rolledBackSaves: PendingSave[] = [];
  for (const save of saves) {
    const error = errorsByName[save.item.recordName];
    if (!error) continue;
    if (!isRefusal(error)) throw convertError(error);
    const serverRecord = error.serverItem && parseCloudRecord(error.serverItem.payload);
    if (error.code === ERROR_CODES.batchRequestFailed) {
      rolledBackSaves.push(save);
    } else if (!serverRecord) {
      refusals.push(createRefusal(save, getErrorName(error)));
    } else if (compareVersions(save.record, serverRecord) > 0) {
      const item = { ...save.item, systemFields: error.serverItem?.systemFields };
      overwrites.push({ ...save, item, conflictCount: save.conflictCount + 1 });
    }
  }

  const isContended = overwrites.some(
    ({ conflictCount }) => conflictCount > MAXIMUM_CONFLICT_COUNT,
  );
  if (isContended || rolledBackSaves.length === saves.length) throw new SyncError('slow');
  return [...refusals, ...(await saveVersions(cloudKit, [...overwrites, ...rolledBackSaves]))];
}
