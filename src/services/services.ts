import type { Database } from '@/data/database/database';

import type { DatePicker } from './datePicker/datePicker';
import type { FileSharer } from './fileSharer/fileSharer';

/** Features of the phone that the browser preview and tests replace with stand-ins. */
export interface DeviceServices {
  DatePicker: DatePicker;
  fileSharer: FileSharer;
}

/** Everything that an entry point hands to the app. */
export interface Services extends DeviceServices {
  database: Database;
}
