import { lockApp } from '@/stores/appLockStore';

import { previewDeviceLock } from '../preview/previewDeviceLock';
import type { DevAction } from './devActions';

/** A phone uses its real biometrics, so these states apply to the browser preview only. */
const PREVIEW_STATES = {
  'Preview unlock succeeds': { hasPasscode: true, acceptsUser: true },
  'Preview unlock fails': { hasPasscode: true, acceptsUser: false },
  'Preview has no passcode': { hasPasscode: false },
};

export const APP_LOCK_ACTIONS: DevAction[] = [
  { label: 'Lock if enabled', runAction: lockApp },
  ...Object.entries(PREVIEW_STATES).map(([label, state]) => ({
    label,
    runAction: () => Object.assign(previewDeviceLock, state),
  })),
];
