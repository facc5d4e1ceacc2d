import { createDeviceServices } from './createDeviceServices';
import { openDeviceDatabase } from './database/openDeviceDatabase';
import type { Services } from './services';

export async function createReleaseServices(): Promise<Services> {
  return {
    ...createDeviceServices(),
    database: await openDeviceDatabase(),
  };
}
