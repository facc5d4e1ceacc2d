// A stand-in for the iOS module, built from CloudKit's documented limits and errors.
import {
  ACCOUNT_STATUSES,
  ERROR_CODES,
  type CloudKitError,
  type CloudKitItem,
  type CloudKitModule,
  type CloudKitResult,
} from '@/services/cloud/cloudKit/cloudKitModule';

const PAGE_SIZE = 200;
const MAXIMUM_RECORD_BYTES = 1_000_000;

interface Zone {
  id: number;
  itemsByName: Map<string, CloudKitItem>;
  changeLog: CloudKitItem[];
  images: Map<string, Uint8Array>;
}

interface CloudKitServer {
  accountStatus: number;
  zone: Zone | null;
  /** Makes the zone unusable until it is deleted. */
  isKeychainReset: boolean;
  /** Fails every request. */
  requestError: CloudKitError | null;
  findItemError(item: CloudKitItem): CloudKitError | undefined;
  maximumBatchCount: number;
}

function createFailure(errorName: keyof typeof ERROR_CODES): { error: CloudKitError } {
  return { error: { code: ERROR_CODES[errorName] } };
}

/** `server` is the state that a test reads and sets. Several devices can share `cloudKit`. */
export function createFakeCloudKit(): { server: CloudKitServer; cloudKit: CloudKitModule } {
  let zoneCount = 0;
  const server: CloudKitServer = {
    accountStatus: ACCOUNT_STATUSES.available,
    zone: null,
    isKeychainReset: false,
    requestError: null,
    findItemError: () => undefined,
    maximumBatchCount: 400,
  };

  async function handleRequest<Value>(
    respond: () => CloudKitResult<Value>,
  ): Promise<CloudKitResult<Value>> {
    if (server.requestError) return { error: server.requestError };
    if (server.accountStatus !== ACCOUNT_STATUSES.available)
      return createFailure('notAuthenticated');
    return respond();
  }

  function handleZoneRequest<Value>(
    respond: (zone: Zone) => CloudKitResult<Value>,
  ): Promise<CloudKitResult<Value>> {
    const { zone, isKeychainReset } = server;
    const error = { code: ERROR_CODES.zoneNotFound, isKeychainReset };
    return handleRequest(() => (zone && !isKeychainReset ? respond(zone) : { error }));
  }

  function validateItem(zone: Zone, item: CloudKitItem): CloudKitError | undefined {
    if (item.payload.length > MAXIMUM_RECORD_BYTES) return { code: ERROR_CODES.limitExceeded };
    const { payload = '', systemFields } = zone.itemsByName.get(item.recordName) ?? {};
    const hasConflict = systemFields !== undefined && systemFields !== item.systemFields;
    const conflict = hasConflict
      ? { code: ERROR_CODES.serverRecordChanged, serverItem: { payload, systemFields } }
      : undefined;
    return server.findItemError(item) ?? conflict;
  }

  const cloudKit: CloudKitModule = {
    getAccountStatus: async () => ({ value: server.accountStatus }),
    getAccountId: () => handleRequest(() => ({ value: 'account-a' })),
    addListener: () => ({ remove: () => undefined }),

    createZone: () =>
      handleRequest(() => {
        server.zone ??= {
          id: ++zoneCount,
          itemsByName: new Map(),
          changeLog: [],
          images: new Map(),
        };
        return { value: undefined };
      }),

    deleteZone: () =>
      handleRequest(() => {
        server.zone = null;
        server.isKeychainReset = false;
        return { value: undefined };
      }),

    fetchChanges: (token) =>
      handleZoneRequest(({ id, itemsByName, changeLog }) => {
        const [zoneId, startIndex] = token === null ? [id, 0] : token.split(':').map(Number);
        if (zoneId !== id) return createFailure('changeTokenExpired');
        const endIndex = Math.min(changeLog.length, startIndex + PAGE_SIZE);
        const items = changeLog
          .slice(startIndex, endIndex)
          .filter((item) => itemsByName.get(item.recordName) === item);
        return {
          value: { items, token: `${id}:${endIndex}`, hasMore: endIndex < changeLog.length },
        };
      }),

    fetchPayload: (recordName) =>
      handleZoneRequest(({ itemsByName }) => {
        const item = itemsByName.get(recordName);
        return item ? { value: item.payload } : createFailure('unknownItem');
      }),

    // One failure rolls back the batch, which is the worst that CloudKit does.
    saveItems: (items) =>
      handleZoneRequest((zone) => {
        if (items.length > server.maximumBatchCount) return createFailure('limitExceeded');
        const errors = items.map((item) => validateItem(zone, item));
        if (errors.some(Boolean)) {
          const { error: rollback } = createFailure('batchRequestFailed');
          return {
            value: Object.fromEntries(
              items.map(({ recordName }, index) => [recordName, errors[index] ?? rollback]),
            ),
          };
        }
        for (const item of items) {
          const savedItem = { ...item, systemFields: `tag-${zone.changeLog.length}` };
          zone.itemsByName.set(item.recordName, savedItem);
          zone.changeLog.push(savedItem);
        }
        return { value: {} };
      }),

    findImages: (imageNames) =>
      handleZoneRequest(({ images }) => ({ value: imageNames.filter((name) => images.has(name)) })),

    saveImage: (imageName, bytes) =>
      handleZoneRequest(({ images }) => {
        if (images.has(imageName)) return createFailure('serverRecordChanged');
        images.set(imageName, bytes);
        return { value: undefined };
      }),

    fetchImage: (imageName) =>
      handleZoneRequest(({ images }) => {
        const bytes = images.get(imageName);
        return bytes ? { value: bytes } : createFailure('unknownItem');
      }),

    deleteImage: (imageName) =>
      handleZoneRequest(({ images }) =>
        images.delete(imageName) ? { value: undefined } : createFailure('unknownItem'),
      ),
  };
  return { server, cloudKit };
}
