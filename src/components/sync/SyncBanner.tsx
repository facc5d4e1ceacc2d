import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSyncSetup } from '@/hooks/sync/useSyncSetup';
import type { SyncProblem } from '@/lib/sync/syncStatus';

import { Banner } from '../ui/Banner';
import type { Action } from '../ui/controlTypes';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { useSyncSummary } from './useSyncSummary';

/** Shown only in Settings, since they pass on their own or the user chose them. */
const PROBLEMS_WITHOUT_BANNER: (SyncProblem | null)[] = [null, 'slow', 'turnedOff'];

const OPEN_SYNC_ACTION: Action = {
  label: 'Sync settings',
  onPress: () => router.push('/settings/sync'),
};

/** Says that the app is local-only or restoring. It renders nothing while sync works. */
export function SyncBanner(): ReactElement {
  const { title, message, icon, tone, activity, problem } = useSyncSummary();
  const { requestAccess } = useServices().cloudStore;
  const { recoveryCode, turnOnSync, hideRecoveryCode } = useSyncSetup();

  const isRestoring = activity === 'restoring';
  const canTurnOn = problem === 'signedOut' && requestAccess !== undefined;
  const action = canTurnOn ? { label: 'Turn on sync', onPress: turnOnSync } : OPEN_SYNC_ACTION;
  return (
    <>
      {(isRestoring || !PROBLEMS_WITHOUT_BANNER.includes(problem)) && (
        <Banner
          tone={tone}
          icon={icon}
          title={title}
          message={message}
          action={isRestoring ? undefined : action}
        />
      )}
      {recoveryCode !== null && (
        <RecoveryCodeSheet code={recoveryCode} onClose={hideRecoveryCode} />
      )}
    </>
  );
}
