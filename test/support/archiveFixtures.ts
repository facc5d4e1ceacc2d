import { createArchive } from '@/services/archive/createArchive';
import { readArchive } from '@/services/archive/readArchive';
import { restoreArchive } from '@/services/archive/restoreArchive';
import type { Services } from '@/services/services';

import { createMemoryImageStore } from './memoryImageStore';
import { openTestDatabase } from './testDatabase';

export type DeviceStorage = Pick<Services, 'database' | 'imageStore'>;

export async function openDeviceStorage(): Promise<DeviceStorage> {
  return { database: await openTestDatabase(), imageStore: createMemoryImageStore() };
}

export function exportBytes(storage: DeviceStorage): Promise<Uint8Array> {
  return createArchive(storage, {
    exportDate: '2027-03-18',
    preferences: { reminderDays: 14, theme: 'dark' },
  });
}

export async function restoreBytes(
  { database, imageStore }: DeviceStorage,
  bytes: Uint8Array,
): Promise<void> {
  const file = { sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
  const archive = await readArchive(file);
  await database.runTransaction((writer) => restoreArchive(writer, imageStore, archive));
}
