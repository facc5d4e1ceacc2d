import type { Database } from '@/data/database/database';

import type { DeviceLock } from './app-lock/deviceLock';
import type { SystemAppearance } from './appearance/appearance';
import type { Billing } from './billing/billing';
import type { CloudStore } from './cloud/cloudStore';
import type { Connectivity } from './connectivity/connectivity';
import type { DatePicker } from './datePicker/datePicker';
import type { FilePicker } from './filePicker/filePicker';
import type { FileSharer } from './fileSharer/fileSharer';
import type { ImageStore } from './images/imageStore';
import type { PhotoLibrary } from './photoLibrary/photoLibrary';
import type { BuildSettings } from './settings/buildSettings';
import type { QuoteSource } from './quotes/quoteSource';
import type { SimulationWorker } from './simulation/simulationWorker';

/** Features of the phone that the browser preview and tests replace with stand-ins. */
export interface DeviceServices {
  appearance: SystemAppearance;
  connectivity: Connectivity;
  DatePicker: DatePicker;
  deviceLock: DeviceLock;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  imageStore: ImageStore;
  simulationWorker: SimulationWorker;
  photoLibrary: PhotoLibrary;
}

/** Everything that an entry point hands to the app. */
export interface Services extends DeviceServices {
  billing: Billing;
  buildSettings: BuildSettings;
  cloudStore: CloudStore;
  database: Database;
  /** `null` in a build without a quote provider. */
  quoteSource: QuoteSource | null;
}
