import { format } from 'date-fns/format';

import { convertToCalendarDate, type CalendarDate } from '../dates/calendarDate';
import { formatShortDate } from '../dates/formatDate';
import { formatCount } from '../money/formatNumber';
import type { CloudProvider, SyncProblem, SyncStatus } from './syncStatus';

export interface SyncDescription {
  title: string;
  message: string;
}

const SIGNED_OUT_DESCRIPTIONS: Record<CloudProvider, SyncDescription> = {
  iCloud: {
    title: 'Saved on this phone only',
    message:
      'To back up and sync, sign in to iCloud in your phone’s Settings and allow Longtally to use it.',
  },
  'Google Drive': {
    title: 'Saved on this phone only',
    message:
      'Turn on sync to keep an encrypted copy in your own Google Drive, or to bring back the one you have.',
  },
};

function describeSyncProblem(problem: SyncProblem, provider: CloudProvider): SyncDescription {
  const descriptions: Record<SyncProblem, SyncDescription> = {
    slow: {
      title: `${provider} is slow right now`,
      message: 'Your changes are safe on this phone. Longtally will keep trying.',
    },
    unreachable: {
      title: `Can’t reach ${provider}`,
      message: 'Your changes are saved on this phone and will sync when you’re back online.',
    },
    signedOut: SIGNED_OUT_DESCRIPTIONS[provider],
    unavailable: {
      title: 'Sync isn’t available',
      message: `This phone can’t sync with ${provider}. To keep a backup, export your data in Settings.`,
    },
    quotaExceeded: {
      title: `Your ${provider} storage is full`,
      message: 'Your changes are safe on this phone and will sync once you free up some space.',
    },
    restricted: {
      title: `${provider} is restricted`,
      message:
        'Parental controls or your organization’s settings block it. Your data stays on this phone.',
    },
    rejected: {
      title: `${provider} refused some changes`,
      message: 'They’re safe on this phone, and Longtally will try them again.',
    },
    keyMissing: {
      title: 'Enter your recovery code',
      message: `Your data is in ${provider}, encrypted. Unlock it with the code you got when you first turned on sync.`,
    },
    copyDeleted: {
      title: 'Your cloud copy was deleted',
      message: `Everything is still on this phone. Do you want to upload it to ${provider} again?`,
    },
    accountChanged: {
      title: `Your ${provider} account changed`,
      message:
        'Nothing has been sent to the new account. Syncing uploads this phone’s data and combines it with any that’s already there.',
    },
    turnedOff: {
      title: 'Sync is off',
      message: `Changes stay on this phone. Anything already in ${provider} is still there.`,
    },
    phoneErased: {
      title: 'Sync is off',
      message: `Erasing this phone left ${provider} as it was. Turning on sync brings that data back.`,
    },
    deviceError: {
      title: 'Sync didn’t finish',
      message: 'Check that your phone has free space. Longtally will try again.',
    },
  };
  return descriptions[problem];
}

export function describeSyncStatus(status: SyncStatus, provider: CloudProvider): SyncDescription {
  if (status.activity === 'restoring') {
    return {
      title: `Restoring from ${provider}`,
      message: `${formatCount(status.restoredCount, 'item')} so far. Your totals will fill in as the rest arrive.`,
    };
  }
  if (status.problem) return describeSyncProblem(status.problem, provider);
  if (status.activity === 'syncing') {
    return { title: 'Syncing…', message: 'You can keep using Longtally in the meantime.' };
  }
  return { title: 'Up to date', message: `All your changes are saved in ${provider}.` };
}

/** Formats epoch milliseconds as `Today, 9:41 AM` or `Mar 12, 9:41 AM`. */
export function formatSyncTime(syncedAt: number | null, today: CalendarDate): string {
  if (syncedAt === null) return 'Not yet';
  const date = convertToCalendarDate(syncedAt);
  return `${date === today ? 'Today' : formatShortDate(date, today)}, ${format(syncedAt, 'h:mm a')}`;
}
