import { devConnectivity } from '../devConnectivity';
import type { DevAction } from './devActions';

export const NETWORK_ACTIONS: DevAction[] = [
  { label: 'Go offline', runAction: () => devConnectivity.setOnline(false) },
  { label: 'Go online', runAction: () => devConnectivity.setOnline(true) },
];
