import { useState, type ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';
import type { FieldBinding } from '@/hooks/forms/useSchemaForm';
import { toggleItem } from '@/lib/transactions/toggleItem';

import { AccountFormSheet } from '../accounts/AccountFormSheet';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';

export function LinkedAccountsField({ value, onChange }: FieldBinding<string[]>): ReactElement {
  const accountsQuery = useAccounts();
  const [isAddingAccount, setIsAddingAccount] = useState(false);

  function toggleAccount(accountId: string): void {
    onChange(toggleItem(value, accountId));
  }

  return (
    <Column gap="sm">
      <SectionHeader title="Linked accounts" />
      <QueryView query={accountsQuery} skeletonHeight={32}>
        {(accounts) => (
          <Row wraps>
            {accounts
              .filter(({ id, isArchived }) => !isArchived || value.includes(id))
              .map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  isSelected={value.includes(id)}
                  onPress={() => toggleAccount(id)}
                />
              ))}
            <Chip label="New account" icon="add" onPress={() => setIsAddingAccount(true)} />
          </Row>
        )}
      </QueryView>
      <AppText variant="caption">Your progress is what these accounts are worth together.</AppText>
      {isAddingAccount && (
        <AccountFormSheet
          account={{ type: 'savings' }}
          onSaved={({ id }) => toggleAccount(id)}
          onClose={() => setIsAddingAccount(false)}
        />
      )}
    </Column>
  );
}
