import type { Services } from '@/services/services';
import { createFakeConnectivity } from '@dev/fakes/fakeConnectivity';
import { createFakeFilePicker } from '@dev/fakes/fakeFilePicker';
import { TextDatePicker } from '@dev/fakes/TextDatePicker';

import { createMemoryImageStore } from './memoryImageStore';
import { openTestDatabase } from './testDatabase';

export async function createTestServices(): Promise<Services> {
  return {
    connectivity: createFakeConnectivity(),
    database: await openTestDatabase(),
    DatePicker: TextDatePicker,
    filePicker: createFakeFilePicker(),
    fileSharer: { shareFile: jest.fn() },
    imageStore: createMemoryImageStore(),
  };
}
