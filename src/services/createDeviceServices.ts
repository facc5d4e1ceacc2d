import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { nativeFileSharer } from './fileSharer/nativeFileSharer';
import type { DeviceServices } from './services';

export function createDeviceServices(): DeviceServices {
  return {
    DatePicker: NativeDatePicker,
    fileSharer: nativeFileSharer,
  };
}
