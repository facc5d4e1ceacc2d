import { requireOptionalNativeModule } from 'expo';
import { fetch } from 'expo/fetch';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { CloudKitModule } from './cloudKit/cloudKitModule';
import { createCloudKitStore } from './cloudKit/cloudKitStore';
import type { CloudStore } from './cloudStore';
import { createDriveStore } from './drive/driveStore';
import type { GoogleAccountModule } from './drive/googleAccountModule';
import { nativeCryptography } from './nativeCryptography';
import { createUnavailableCloudStore } from './unavailableCloudStore';

export function createReleaseCloudStore(): CloudStore {
  if (Platform.OS === 'ios') {
    const cloudKit = requireOptionalNativeModule<CloudKitModule>('CloudKit');
    if (!cloudKit) return createUnavailableCloudStore('iCloud');
    return createCloudKitStore(cloudKit, nativeCryptography);
  }
  const googleAccount = requireOptionalNativeModule<GoogleAccountModule>('GoogleAccount');
  if (!googleAccount) return createUnavailableCloudStore('Google Drive');
  return createDriveStore({
    googleAccount,
    fetch,
    secureStore: SecureStore,
    cryptography: nativeCryptography,
  });
}
