import type { ReactElement } from 'react';

import { useOpenImport } from '@/hooks/import/useOpenImport';

import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';

interface ImportPromptProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel?: string;
}

/** The empty state of a screen that needs more transactions. */
export function ImportPrompt({
  actionLabel = 'Import a statement',
  ...contentProps
}: ImportPromptProps): ReactElement {
  const openImport = useOpenImport();
  return (
    <EmptyState
      {...contentProps}
      action={{ label: actionLabel, icon: 'download-outline', onPress: openImport }}
    />
  );
}
