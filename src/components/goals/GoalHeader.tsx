import { useState, type ReactElement } from 'react';

import { navigateBack } from '@/hooks/app/navigateBack';
import { useGoalActions } from '@/hooks/goals/useGoalActions';
import { useGoalPhotos } from '@/hooks/goals/useGoalPhotos';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { GOAL_TIER_LABELS } from '@/lib/goals/goal';
import type { GoalProgress } from '@/lib/goals/goalProgress';
import { showSnackbar } from '@/stores/snackbarStore';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ScreenHeader } from '../ui/ScreenHeader';

interface GoalHeaderProps {
  progress: GoalProgress;
  onEdit: () => void;
}

/** The header of a goal's screen, with its menu. */
export function GoalHeader({ progress, onEdit }: GoalHeaderProps): ReactElement {
  const { id, title, tier, imageName } = progress.goal;
  const { deleteGoal, reopenGoal } = useGoalActions();
  const { exportPhoto } = useGoalPhotos();
  const [overlay, setOverlay] = useState<'menu' | 'deletion' | null>(null);
  const requestDeletion = useGuardedAction(() => setOverlay('deletion'));
  const closeOverlay = (): void => setOverlay(null);

  async function confirmDeletion(): Promise<void> {
    closeOverlay();
    const { isSaved } = await deleteGoal(id);
    if (!isSaved) return;
    showSnackbar({ text: 'Goal deleted' });
    navigateBack();
  }

  const actions: SheetAction[] = [{ label: 'Edit goal', icon: 'create-outline', onPress: onEdit }];
  if (imageName !== null) {
    actions.push({
      label: 'Save to photos',
      icon: 'download-outline',
      onPress: () => void exportPhoto(imageName),
    });
  }
  if (progress.status === 'reached' && progress.remainingCents > 0) {
    actions.push({
      label: 'Mark as not reached',
      icon: 'arrow-undo-outline',
      onPress: () => void reopenGoal(id),
    });
  }
  actions.push({
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: requestDeletion,
  });

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={`${GOAL_TIER_LABELS[tier]} goal`}
        action={{
          label: 'Goal options',
          icon: 'ellipsis-horizontal',
          onPress: () => setOverlay('menu'),
        }}
      />
      {overlay === 'menu' && <ActionSheet title={title} actions={actions} onClose={closeOverlay} />}
      {overlay === 'deletion' && (
        <ConfirmDialog
          isDestructive
          title={`Delete ${title}?`}
          message="This removes it from your Vision Board and Roadmap. Your accounts stay as they are."
          confirmLabel="Delete goal"
          onConfirm={() => void confirmDeletion()}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
