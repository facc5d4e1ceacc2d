import { Platform } from 'react-native';

import { openDeviceDatabase } from '@/services/database/openDeviceDatabase';
import type { DeviceServices, Services } from '@/services/services';

import { devBilling } from './devBilling';
import { devCloudStore } from './devCloudStore';
import { devConnectivity } from './devConnectivity';
import { FAKE_BUILD_SETTINGS } from './fakes/fakeBuildSettings';
import { devQuoteSource } from './devQuoteSource';

/** Each side imports libraries that throw on the other, so both imports are dynamic. */
async function loadDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    return (await import('./preview/createPreviewServices')).createPreviewServices();
  }
  return (await import('@/services/createDeviceServices')).createDeviceServices();
}

export async function createDevServices(): Promise<Services> {
  return {
    ...(await loadDeviceServices()),
    billing: devBilling,
    buildSettings: FAKE_BUILD_SETTINGS,
    cloudStore: devCloudStore,
    connectivity: devConnectivity,
    database: await openDeviceDatabase(),
    quoteSource: devQuoteSource,
  };
}
