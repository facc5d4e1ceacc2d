import { useState, type ReactElement } from 'react';

import { runSyncAction } from '@/hooks/sync/runSyncAction';
import { useSyncCoordinator } from '@/hooks/sync/useSyncCoordinator';

import { ActionButton } from '../ui/ActionButton';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EnterRecoveryCodeSheet } from './EnterRecoveryCodeSheet';

export function MissingKeyActions(): ReactElement {
  const coordinator = useSyncCoordinator();
  const [overlay, setOverlay] = useState<'enterCode' | 'startOver' | null>(null);

  function startOver(): void {
    setOverlay(null);
    void runSyncAction(coordinator.replaceCloudCopy);
  }

  return (
    <>
      <ActionButton label="Enter code" onPress={() => setOverlay('enterCode')} />
      <ActionButton
        label="Start over without it"
        variant="secondary"
        onPress={() => setOverlay('startOver')}
      />
      {overlay === 'enterCode' && <EnterRecoveryCodeSheet onClose={() => setOverlay(null)} />}
      {overlay === 'startOver' && (
        <ConfirmDialog
          title="Delete your cloud copy?"
          message="It will be replaced with what’s on this phone now. Anything that’s only in the cloud will be gone for good."
          confirmLabel="Delete and start over"
          isDestructive
          onConfirm={startOver}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
