import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { deletePlan, duplicatePlan } from '@/data/retirement/planWrites';
import { useGuardedWrite } from '@/hooks/database/useGuardedWrite';
import { useOpenPlanEditor } from '@/hooks/retirement/planRoutes';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { SavedPlan } from '@/lib/retirement/savedPlan';
import { showSnackbar } from '@/stores/snackbarStore';

import { ActionSheet } from '../../ui/ActionSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { RenamePlanSheet } from './RenamePlanSheet';

export function PlanMenuButton({ savedPlan }: { savedPlan: SavedPlan }): ReactElement {
  const { record } = savedPlan;
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const openEditOverlay = useGuardedAction(setOpenOverlay);
  const openEditor = useOpenPlanEditor();
  const saveCopy = useGuardedWrite(duplicatePlan);
  const removePlan = useGuardedWrite(deletePlan);

  async function handleDuplicate(): Promise<void> {
    if ((await saveCopy(savedPlan, randomUUID())).isSaved)
      showSnackbar({ text: 'Plan duplicated' });
  }

  async function handleDelete(): Promise<void> {
    closeOverlay();
    if ((await removePlan(record.id)).isSaved) showSnackbar({ text: 'Plan deleted' });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${record.name}`}
        onPress={() => setOpenOverlay('menu')}
      />
      {openOverlay === 'menu' && (
        <ActionSheet
          title={record.name}
          onClose={closeOverlay}
          actions={[
            { label: 'Edit', icon: 'create-outline', onPress: () => openEditor(record.id) },
            { label: 'Rename', icon: 'text-outline', onPress: () => openEditOverlay('rename') },
            { label: 'Duplicate', icon: 'copy-outline', onPress: () => void handleDuplicate() },
            {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => openEditOverlay('delete'),
            },
          ]}
        />
      )}
      {openOverlay === 'rename' && <RenamePlanSheet record={record} onClose={closeOverlay} />}
      {openOverlay === 'delete' && (
        <ConfirmDialog
          isDestructive
          title="Delete this plan?"
          message={`“${record.name}”, its results and any withdrawals logged for it will be deleted.`}
          confirmLabel="Delete plan"
          onConfirm={() => void handleDelete()}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
