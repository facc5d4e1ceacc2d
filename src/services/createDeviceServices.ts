import { Appearance, Platform } from 'react-native';

import { nativeDeviceLock } from './app-lock/nativeDeviceLock';
import { nativeConnectivity } from './connectivity/nativeConnectivity';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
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
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    deviceLock: nativeDeviceLock,
    filePicker: nativeFilePicker,
    fileSharer: nativeFileSharer,
    imageStore: createNativeImageStore(),
    simulationWorker: createWorkerPool(createWorkletThread),
    photoLibrary: nativePhotoLibrary,
  };
}
