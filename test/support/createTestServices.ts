import type { Services } from '@/services/services';
import { createFakeBilling } from '@dev/fakes/fakeBilling';
import { FAKE_BUILD_SETTINGS } from '@dev/fakes/fakeBuildSettings';
import { createFakeCloudStore } from '@dev/fakes/cloud/fakeCloudStore';
import { createFakeConnectivity } from '@dev/fakes/fakeConnectivity';
import { createFakeDeviceLock } from '@dev/fakes/fakeDeviceLock';
import { createFakeFilePicker } from '@dev/fakes/fakeFilePicker';
import { createFakePhotoLibrary } from '@dev/fakes/fakePhotoLibrary';
import { createFakeQuoteSource } from '@dev/fakes/fakeQuoteSource';
import { TextDatePicker } from '@dev/fakes/TextDatePicker';

import { directWorker } from './directWorker';
import { createMemoryImageStore } from './memoryImageStore';
import { openTestDatabase } from './testDatabase';

export async function createTestServices(): Promise<Services> {
  return {
    appearance: { setColorScheme: jest.fn() },
    billing: createFakeBilling(),
    buildSettings: FAKE_BUILD_SETTINGS,
    cloudStore: createFakeCloudStore(),
    connectivity: createFakeConnectivity(),
    database: await openTestDatabase(),
    DatePicker: TextDatePicker,
    deviceLock: createFakeDeviceLock(),
    filePicker: createFakeFilePicker(),
    fileSharer: { shareFile: jest.fn() },
    imageStore: createMemoryImageStore(),
    photoLibrary: createFakePhotoLibrary(),
    quoteSource: createFakeQuoteSource(),
    simulationWorker: directWorker,
  };
}
