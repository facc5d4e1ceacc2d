import { nativeConnectivity } from './connectivity/nativeConnectivity';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { nativeFileSharer } from './fileSharer/nativeFileSharer';
import { createNativeImageStore } from './images/nativeImageStore';
import type { DeviceServices } from './services';

export function createDeviceServices(): DeviceServices {
  return {
    connectivity: nativeConnectivity,
    DatePicker: NativeDatePicker,
    fileSharer: nativeFileSharer,
    imageStore: createNativeImageStore(),
  };
}
