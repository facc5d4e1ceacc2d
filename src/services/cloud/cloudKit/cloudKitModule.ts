/** Raw values of `CKAccountStatus`. */
export const ACCOUNT_STATUSES = { available: 1, restricted: 2, noAccount: 3 };

/** Raw values of `CKError.Code`. */
export const ERROR_CODES = {
  networkUnavailable: 3,
  networkFailure: 4,
  badContainer: 5,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  missingEntitlement: 8,
  notAuthenticated: 9,
  permissionFailure: 10,
  unknownItem: 11,
  invalidArguments: 12,
  serverRecordChanged: 14,
  serverRejectedRequest: 15,
  changeTokenExpired: 21,
  batchRequestFailed: 22,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
  serverResponseLost: 34,
  accountTemporarilyUnavailable: 36,
};

export interface CloudKitError {
  code: number;
  retryAfterSeconds?: number;
  /** The zone is gone because the user reset their iCloud Keychain. */
  isKeychainReset?: boolean;
  /** The server's version, with `serverRecordChanged`. */
  serverItem?: { payload: string; systemFields: string };
}

export type CloudKitResult<Value> = { value: Value; error?: undefined } | { error: CloudKitError };

export interface CloudKitItem {
  /** Not encrypted. */
  recordName: string;
  /** Stored in `encryptedValues`. */
  payload: string;
  /** Names the server version to replace. Without it, saving an existing name is a conflict. */
  systemFields?: string;
}

export interface ZoneChanges {
  items: CloudKitItem[];
  token: string;
  hasMore: boolean;
}

/** The iOS interface of `modules/personal-cloud`. */
export interface CloudKitModule {
  getAccountStatus(): Promise<CloudKitResult<number>>;
  getAccountId(): Promise<CloudKitResult<string>>;
  /** Leaves an existing zone as it is. */
  createZone(): Promise<CloudKitResult<void>>;
  deleteZone(): Promise<CloudKitResult<void>>;
  fetchChanges(token: string | null): Promise<CloudKitResult<ZoneChanges>>;
  fetchPayload(recordName: string): Promise<CloudKitResult<string>>;
  /** Its value is the error of each item that was not saved, by record name. */
  saveItems(items: CloudKitItem[]): Promise<CloudKitResult<Partial<Record<string, CloudKitError>>>>;
  findImages(imageNames: string[]): Promise<CloudKitResult<string[]>>;
  saveImage(imageName: string, bytes: Uint8Array): Promise<CloudKitResult<void>>;
  fetchImage(imageName: string): Promise<CloudKitResult<Uint8Array>>;
  deleteImage(imageName: string): Promise<CloudKitResult<void>>;
  addListener(eventName: 'onAccountChange', listener: () => void): { remove(): void };
}
