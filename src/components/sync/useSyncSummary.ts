import type { Tone } from '@/constants/colors';
import { useServices } from '@/hooks/app/useServices';
import { describeSyncStatus, type SyncDescription } from '@/lib/sync/describeSyncStatus';
import type { SyncProblem, SyncStatus } from '@/lib/sync/syncStatus';
import { useSyncStore } from '@/stores/syncStore';

import type { IconName } from '../ui/Icon';

interface SyncAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<SyncProblem | SyncStatus['activity'], SyncAppearance> = {
  idle: { icon: 'cloud-done-outline', tone: 'positive' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  restoring: { icon: 'cloud-download-outline', tone: 'info' },
  slow: { icon: 'time-outline', tone: 'neutral' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'neutral' },
  signedOut: { icon: 'cloud-offline-outline', tone: 'warning' },
  unavailable: { icon: 'cloud-offline-outline', tone: 'neutral' },
  quotaExceeded: { icon: 'alert-circle-outline', tone: 'negative' },
  restricted: { icon: 'lock-closed-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'negative' },
  keyMissing: { icon: 'key-outline', tone: 'warning' },
  copyDeleted: { icon: 'cloud-upload-outline', tone: 'warning' },
  accountChanged: { icon: 'person-circle-outline', tone: 'warning' },
  turnedOff: { icon: 'cloud-offline-outline', tone: 'neutral' },
  phoneErased: { icon: 'cloud-offline-outline', tone: 'neutral' },
  deviceError: { icon: 'alert-circle-outline', tone: 'negative' },
};

/** Returns the sync status with the words, icon and tone that present it. */
export function useSyncSummary(): SyncStatus & SyncDescription & SyncAppearance {
  const status = useSyncStore();
  const { provider } = useServices().cloudStore;
  return {
    ...status,
    ...describeSyncStatus(status, provider),
    ...APPEARANCES[status.problem ?? status.activity],
  };
}
