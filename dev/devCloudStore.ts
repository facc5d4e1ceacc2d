import { createFakeCloudStore } from './fakes/cloud/fakeCloudStore';

/** The dev app's cloud. The dev menu sets its conditions. */
export const devCloudStore = createFakeCloudStore();
