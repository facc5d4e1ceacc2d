import { createFakeDeviceLock } from '../fakes/fakeDeviceLock';

/** The browser preview's biometrics. The dev menu sets their result. */
export const previewDeviceLock = createFakeDeviceLock();
