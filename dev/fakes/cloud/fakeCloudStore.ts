import { compareVersions, formatRecordKey, type CloudRecord } from '@/lib/sync/cloudRecord';
import { SyncError } from '@/lib/sync/syncError';
import type { SyncProblem } from '@/lib/sync/syncStatus';
import { CopyLostError, type CloudStore, type Refusal } from '@/services/cloud/cloudStore';

interface CloudConditions {
  /** `null` is signed out. Each account has its own copy. */
  accountId: string | null;
  latencyMs: number;
  /** Makes every request fail, for example as `unreachable` or `slow`. */
  outage: SyncProblem | null;
  isFull: boolean;
  isKeyMissing: boolean;
  isRefused(record: CloudRecord): boolean;
  pageSize: number;
}

export const NORMAL_CONDITIONS: CloudConditions = {
  accountId: 'account-a',
  latencyMs: 0,
  outage: null,
  isFull: false,
  isKeyMissing: false,
  isRefused: () => false,
  pageSize: 500,
};

export interface FakeCloudStore extends CloudStore {
  conditions: Readonly<CloudConditions>;
  setConditions(changes: Partial<CloudConditions>): void;
  /** Returns the current account's records and tombstones. */
  listStoredRecords(): CloudRecord[];
}

interface CloudCopy {
  id: number;
  latestByKey: Map<string, CloudRecord>;
  /** Every accepted version in order. A cursor holds an index into it. */
  changeLog: CloudRecord[];
  images: Map<string, Uint8Array>;
}

/** A cloud in memory. It takes a cursor from before a reload as a lost copy, so sync refills it. */
export function createFakeCloudStore(
  initialConditions: Partial<CloudConditions> = {},
): FakeCloudStore {
  const conditions = { ...NORMAL_CONDITIONS, ...initialConditions };
  const copiesByAccount = new Map<string | null, CloudCopy>();
  const deletedCopyIds = new Set<number>();

  function getCopy(): CloudCopy {
    const copy = copiesByAccount.get(conditions.accountId) ?? {
      id: Math.random(),
      latestByKey: new Map(),
      changeLog: [],
      images: new Map(),
    };
    copiesByAccount.set(conditions.accountId, copy);
    return copy;
  }

  async function simulateNetwork(): Promise<void> {
    const { latencyMs } = conditions;
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (conditions.outage) throw new SyncError(conditions.outage);
  }

  async function requestCopy(): Promise<CloudCopy> {
    await simulateNetwork();
    if (conditions.accountId === null) throw new SyncError('signedOut');
    return getCopy();
  }

  async function storeVersions(records: readonly CloudRecord[]): Promise<Refusal[]> {
    const { latestByKey, changeLog } = await requestCopy();
    if (conditions.isFull) throw new SyncError('quotaExceeded');
    const refusals: Refusal[] = [];
    for (const record of records) {
      const stored = latestByKey.get(formatRecordKey(record));
      if (conditions.isRefused(record)) {
        const { tableName, id } = record;
        refusals.push({ tableName, id, providerCode: 'serverRejectedRequest' });
      } else if (!stored || compareVersions(record, stored) > 0) {
        latestByKey.set(formatRecordKey(record), record);
        changeLog.push(record);
      }
    }
    return refusals;
  }

  return {
    provider: 'iCloud',
    conditions,
    setConditions: (changes) => Object.assign(conditions, changes),
    listStoredRecords: () => [...getCopy().latestByKey.values()],
    pushRecords: storeVersions,
    deleteRecords: storeVersions,

    async getStatus() {
      await simulateNetwork();
      const { accountId } = conditions;
      return accountId === null ? { state: 'signedOut' } : { state: 'available', accountId };
    },

    async pullRecords(since) {
      const { id, latestByKey, changeLog } = await requestCopy();
      if (conditions.isKeyMissing) throw new SyncError('keyMissing');
      const [copyId, startIndex]: number[] = since === null ? [id, 0] : JSON.parse(since);
      if (deletedCopyIds.has(copyId)) throw new SyncError('copyDeleted');
      if (copyId !== id) throw new CopyLostError();

      const endIndex = Math.min(changeLog.length, startIndex + conditions.pageSize);
      return {
        records: changeLog
          .slice(startIndex, endIndex)
          .filter((record) => latestByKey.get(formatRecordKey(record)) === record),
        cursor: JSON.stringify([id, endIndex]),
        hasMore: endIndex < changeLog.length,
      };
    },

    async findImages(imageNames) {
      const { images } = await requestCopy();
      return imageNames.filter((imageName) => images.has(imageName));
    },

    async uploadImage(imageName, bytes) {
      (await requestCopy()).images.set(imageName, bytes);
    },

    async downloadImage(imageName) {
      return (await requestCopy()).images.get(imageName) ?? null;
    },

    async deleteImage(imageName) {
      (await requestCopy()).images.delete(imageName);
    },

    async deleteCopy() {
      deletedCopyIds.add((await requestCopy()).id);
      copiesByAccount.delete(conditions.accountId);
      conditions.isKeyMissing = false;
    },
  };
}
