import { useEffect, useState, type ReactNode } from 'react';

import { useImportDraftStore } from '@/stores/importDraftStore';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { LinearProgress } from '../ui/LinearProgress';

/** A task that ends sooner would only make the footer flicker. */
const PROGRESS_DELAY_MS = 200;

/** Replaces `children` with the progress of a slow task and its Cancel button. */
export function TaskProgress({ children }: { children: ReactNode }): ReactNode {
  const task = useImportDraftStore((draft) => draft.task);
  const [isSlow, setIsSlow] = useState(false);
  const isRunning = task !== null;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isRunning]);

  if (!task || !isSlow) return children;
  return (
    <>
      <AppText variant="caption" align="center" accessibilityLiveRegion="polite" aria-busy>
        {task.label}
      </AppText>
      <LinearProgress fraction={task.fraction} accessibilityLabel={task.label} />
      <ActionButton label="Cancel" variant="secondary" onPress={task.cancelTask} />
    </>
  );
}
