import type { Services } from '@/services/services';
import { TextDatePicker } from '@dev/fakes/TextDatePicker';

import { openTestDatabase } from './testDatabase';

export async function createTestServices(): Promise<Services> {
  return {
    database: await openTestDatabase(),
    DatePicker: TextDatePicker,
    fileSharer: { shareFile: jest.fn() },
  };
}
