import { createReleaseBilling } from './billing/createReleaseBilling';
import { createReleaseCloudStore } from './cloud/createReleaseCloudStore';
import { createDeviceServices } from './createDeviceServices';
import { openDeviceDatabase } from './database/openDeviceDatabase';
import { createConfiguredQuoteSource } from './quotes/createConfiguredQuoteSource';
import type { Services } from './services';
import { readBuildSettings } from './settings/buildSettings';

export async function createReleaseServices(): Promise<Services> {
  return {
    ...createDeviceServices(),
    billing: createReleaseBilling(),
    buildSettings: readBuildSettings(),
    cloudStore: createReleaseCloudStore(),
    database: await openDeviceDatabase(),
    quoteSource: createConfiguredQuoteSource(),
  };
}
