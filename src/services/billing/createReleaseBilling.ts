import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Billing } from './billing';
import { createStoreBilling, SUBSCRIPTION_PRODUCT_ID } from './createStoreBilling';
import type { StoreBillingModule } from './storeBillingModule';

function getManagementUrl(): string {
  if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const query = `sku=${SUBSCRIPTION_PRODUCT_ID}&package=${Constants.expoConfig?.android?.package}`;
  return `https://play.google.com/store/account/subscriptions?${query}`;
}

export function createReleaseBilling(): Billing {
  const nativeModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  return createStoreBilling(nativeModule, getManagementUrl());
}
