import { createFakeConnectivity } from './fakes/fakeConnectivity';

/** The network as the dev app and its fake hosted services see it. The dev menu switches it. */
export const devConnectivity = createFakeConnectivity();
