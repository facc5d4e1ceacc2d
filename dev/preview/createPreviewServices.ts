import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type { DeviceServices } from '@/services/services';
import { createWorkerPool } from '@/services/simulation/workerPool';

import { devConnectivity } from '../devConnectivity';
import { TextDatePicker } from '../fakes/TextDatePicker';
import { addPreviewStyles } from './addPreviewStyles';
import { browserAppearance } from './browserAppearance';
import { openBrowserImageStore } from './browserImageStore';
import { browserFilePicker } from './browserFilePicker';
import { browserPhotoLibrary } from './browserPhotoLibrary';
import { downloadFileSharer } from './downloadFileSharer';
import { previewDeviceLock } from './previewDeviceLock';
import { waitForDatabaseFiles } from './waitForDatabaseFiles';
import { webWorkerThread } from './webWorkerThread';

/** Loads Skia for the browser, and returns stand-ins for the phone's features. */
export async function createPreviewServices(): Promise<DeviceServices> {
  addPreviewStyles();
  await waitForDatabaseFiles();
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  return {
    appearance: browserAppearance,
    connectivity: devConnectivity,
    DatePicker: TextDatePicker,
    deviceLock: previewDeviceLock,
    filePicker: browserFilePicker,
    fileSharer: downloadFileSharer,
    imageStore: await openBrowserImageStore(),
    simulationWorker: createWorkerPool(() => webWorkerThread),
    photoLibrary: browserPhotoLibrary,
  };
}
