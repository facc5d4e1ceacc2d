import { Appearance } from 'react-native';

import { nativeDeviceLock } from './app-lock/nativeDeviceLock';
import { nativeConnectivity } from './connectivity/nativeConnectivity';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { nativeFilePicker } from './filePicker/nativeFilePicker';
import { nativeFileSharer } from './fileSharer/nativeFileSharer';
import { createNativeImageStore } from './images/nativeImageStore';
import { nativePhotoLibrary } from './photoLibrary/nativePhotoLibrary';
import type { DeviceServices } from './services';
import { createWorkerPool } from './simulation/workerPool';
import { createWorkletThread } from './simulation/workletThread';

export function createDeviceServices(): DeviceServices {
  return {
    appearance: Appearance,
    connectivity: nativeConnectivity,
    DatePicker: NativeDatePicker,
    deviceLock: nativeDeviceLock,
    filePicker: nativeFilePicker,
    fileSharer: nativeFileSharer,
    imageStore: createNativeImageStore(),
    simulationWorker: createWorkerPool(createWorkletThread),
    photoLibrary: nativePhotoLibrary,
  };
}
