import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { DiscardDialog } from './DiscardDialog';

/**
 * Asks before a pushed screen is left by any means while `hasChanges` is true.
 * After a save, render it with `false` first and navigate in an effect.
 */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
}
