import type { ReactElement } from 'react';

import type { AssignedStatement } from '@/lib/import/statementPreview';
import { showImportStep } from '@/stores/importDraftStore';

import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';

const RESTART_DESCRIPTION = 'Starts this review over.';

interface PreviewMenuProps {
  source: AssignedStatement;
  onAddRow: () => void;
  onClose: () => void;
}

export function PreviewMenu({ source, onAddRow, onClose }: PreviewMenuProps): ReactElement {
  const actions: SheetAction[] = [
    { label: 'Add a row', icon: 'add', onPress: onAddRow },
    {
      label: 'Change account or files',
      description: RESTART_DESCRIPTION,
      icon: 'folder-open-outline',
      onPress: () => showImportStep({ name: 'files' }),
    },
  ];
  if (source.format === 'csv') {
    actions.push({
      label: 'Change columns, dates or signs',
      description: RESTART_DESCRIPTION,
      icon: 'options-outline',
      onPress: () => showImportStep({ name: 'mapping', fileId: source.fileId }),
    });
  }
  return <ActionSheet title="Import options" actions={actions} onClose={onClose} />;
}
