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

/** Says that the app is local-only, restoring or needs the user. Otherwise it renders nothing. */
export function SyncBanner(): ReactElement {
  const { title, message, icon, tone, activity, problem, isRecoveryCodeUnsaved } = useSyncSummary();
  const { requestAccess } = useServices().cloudStore;
  const { recoveryCode, turnOnSync, showRecoveryCode, hideRecoveryCode } = useSyncSetup();

  const statusProps = { title, message, icon, tone };
  const canTurnOn = problem === 'signedOut' && requestAccess !== undefined;
  const action = canTurnOn ? { label: 'Turn on sync', onPress: turnOnSync } : OPEN_SYNC_ACTION;
  return (
    <>
      {activity === 'restoring' && <Banner {...statusProps} />}
      {!PROBLEMS_WITHOUT_BANNER.includes(problem) && <Banner {...statusProps} action={action} />}
      {problem === null && isRecoveryCodeUnsaved && (
        <Banner
          tone="info"
          icon="key-outline"
          title="Save your recovery code"
          message="You may need it to get your data back on a new phone."
          action={{ label: 'Show code', onPress: showRecoveryCode }}
        />
      )}
      {recoveryCode !== null && (
        <RecoveryCodeSheet code={recoveryCode} onClose={hideRecoveryCode} />
      )}
    </>
  );
}
