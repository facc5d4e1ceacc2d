import type { ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';

import { ActionButton } from '../../ui/ActionButton';
import { Sheet } from '../../ui/Sheet';
import { ToggleChips } from '../ToggleChips';
import type { FilterSheetProps } from './filterProps';

export function AccountFilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { data: accounts = [] } = useAccounts();
  return (
    <Sheet title="Filter by account" onClose={onClose}>
      <ToggleChips
        options={accounts
          .filter(({ isArchived }) => !isArchived)
          .map(({ id, name }) => ({ value: id, label: name }))}
        values={filter.accountIds}
        onChange={(accountIds) => onChange({ ...filter, accountIds })}
      />
      <ActionButton label="Done" onPress={onClose} />
    </Sheet>
  );
}
