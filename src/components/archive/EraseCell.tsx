import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useEraseData } from '@/hooks/archive/useEraseData';
import type { EraseScope } from '@/services/sync/syncCoordinator';

import { ActionSheet } from '../ui/ActionSheet';
import { ListCell } from '../ui/ListCell';
import { EraseDialog } from './EraseDialog';
import { ProgressDialog } from './ProgressDialog';

export function EraseCell(): ReactElement {
  const { provider } = useServices().cloudStore;
  const { isErasing, eraseData } = useEraseData();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [scope, setScope] = useState<EraseScope | null>(null);

  return (
    <>
      <ListCell
        title="Erase all data"
        titleColor="negative"
        icon="trash-outline"
        iconTone="negative"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title="Erase all data"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: 'This phone only',
              description: `Keeps what’s in ${provider} and turns sync off`,
              icon: 'phone-portrait-outline',
              onPress: () => setScope('phone'),
            },
            {
              label: `This phone and ${provider}`,
              description: 'Deletes both copies for good',
              icon: 'cloud-offline-outline',
              isDestructive: true,
              onPress: () => setScope('phoneAndCloud'),
            },
          ]}
        />
      )}
      {scope && (
        <EraseDialog
          scope={scope}
          onCancel={() => setScope(null)}
          onConfirm={() => {
            setScope(null);
            void eraseData(scope);
          }}
        />
      )}
      {isErasing && <ProgressDialog message="Erasing…" />}
    </>
  );
}
