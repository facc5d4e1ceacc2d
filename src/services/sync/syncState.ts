import { z } from 'zod';

import { parseJson } from '@/lib/records/parseJson';

const STORAGE_KEY = 'sync';

const syncStateSchema = z.object({
  /** Why sync is off on this device. */
  pauseReason: z.enum(['turnedOff', 'phoneErased']).nullable(),
  /** The only account that this device may upload to; `null` before the first sync. */
  accountId: z.string().nullable(),
  /** `null` makes the next sync pull and push everything. */
  cursor: z.string().nullable(),
  /** Whether a pull has merged some of the cloud's changes and not yet the rest. */
  isPullIncomplete: z.boolean(),
  pushedSequence: z.int(),
  /** Changes at or below `pushedSequence` that the cloud refused. */
  refusals: z.array(z.object({ tableName: z.string(), id: z.string(), providerCode: z.string() })),
  /** Images that records have referenced. Only these are ever deleted from the cloud. */
  imageNames: z.array(z.string()),
  /** Epoch milliseconds before which a slow store is not called automatically. */
  retryAt: z.number(),
  lastSyncedAt: z.number().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  pauseReason: null,
  accountId: null,
  cursor: null,
  isPullIncomplete: false,
  pushedSequence: 0,
  refusals: [],
  imageNames: [],
  retryAt: 0,
  lastSyncedAt: null,
};

/** The part of AsyncStorage that sync uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** A missing or damaged state reads as the initial one, which repeats work and loses nothing. */
export async function readSyncState(storage: KeyValueStorage): Promise<SyncState> {
  const text = await storage.getItem(STORAGE_KEY);
  return syncStateSchema.safeParse(parseJson(text ?? '')).data ?? INITIAL_SYNC_STATE;
}

export async function updateSyncState(
  storage: KeyValueStorage,
  changes: Partial<SyncState>,
): Promise<void> {
  const state = await readSyncState(storage);
  await storage.setItem(STORAGE_KEY, JSON.stringify({ ...state, ...changes }));
}
