import type { ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { runSyncAction } from '@/hooks/sync/runSyncAction';
import { useSyncCoordinator } from '@/hooks/sync/useSyncCoordinator';
import { useSyncSetup } from '@/hooks/sync/useSyncSetup';
import { useSyncStore } from '@/stores/syncStore';

import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { CellGroup } from '../ui/CellGroup';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen(): ReactElement {
  const { provider, keyRecovery } = useServices().cloudStore;
  const { problem, hasUnreadableData, lastSyncedAt } = useSyncStore();
  const { turnOffSync } = useSyncCoordinator();
  const { recoveryCode, turnOnSync, showRecoveryCode, hideRecoveryCode } = useSyncSetup();
  const isWaitingForSetup = problem === 'signedOut' || problem === 'phoneErased';

  return (
    <Screen header={<ScreenHeader title="Sync" />}>
      {hasUnreadableData && (
        <Banner
          tone="info"
          title="Update Longtally to see everything"
          message={`Some items in ${provider} can’t be read by this version. They’ve been left as they are.`}
        />
      )}
      <SyncStatusCard onTurnOn={turnOnSync} />
      {keyRecovery && lastSyncedAt !== null && problem !== 'keyMissing' && (
        <CellGroup>
          <ListCell
            title="Recovery code"
            subtitle="Unlocks your data on a new phone."
            icon="key-outline"
            accessoryIcon="chevron-forward"
            onPress={showRecoveryCode}
          />
        </CellGroup>
      )}
      <ListSection title="How it works">
        <ListCell
          title="Only you can reach it"
          subtitle={`Your data is encrypted in your private ${provider}. Longtally has no servers.`}
          icon="lock-closed-outline"
        />
        <ListCell
          title="There when you reinstall"
          subtitle="Deleting the app keeps your cloud copy. If two phones edit the same item, the later edit wins."
          icon="cloud-download-outline"
        />
        <ListCell
          title="iPhone and Android"
          subtitle="They don’t sync with each other. To switch, export your data and restore it on the new phone."
          icon="swap-horizontal-outline"
        />
      </ListSection>
      {problem !== 'turnedOff' && (
        <ActionButton
          label={isWaitingForSetup ? 'Don’t use sync' : 'Turn off sync'}
          variant="secondary"
          onPress={() => void runSyncAction(turnOffSync)}
        />
      )}
      {recoveryCode !== null && (
        <RecoveryCodeSheet code={recoveryCode} onClose={hideRecoveryCode} />
      )}
    </Screen>
  );
}
