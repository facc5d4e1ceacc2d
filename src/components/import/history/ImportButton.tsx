import type { ReactElement } from 'react';

import { useOpenImport } from '@/hooks/import/useOpenImport';

import { ActionButton } from '../../ui/ActionButton';

export function ImportButton({ accountId }: { accountId: string }): ReactElement {
  const openImport = useOpenImport();
  return (
    <ActionButton
      label="Import statements"
      icon="download-outline"
      onPress={() => openImport(accountId)}
    />
  );
}
