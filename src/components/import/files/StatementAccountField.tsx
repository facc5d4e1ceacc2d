import { useState, type ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';
import { ACCOUNT_TYPE_LABELS, type Account } from '@/lib/accounts/account';
import { describeNewAccount, findAccountConflict } from '@/lib/import/assignAccounts';
import { getStatementPeriod } from '@/lib/import/statementCoverage';
import type { ParsedStatement } from '@/lib/statements/parsedStatement';

import { AccountFormSheet } from '../../accounts/AccountFormSheet';
import { AccountSelectField } from '../../accounts/AccountSelectField';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { PillButton } from '../../ui/PillButton';
import { Row } from '../../ui/Row';
import { formatPeriod, joinDetails } from '../importLabels';

interface StatementAccountFieldProps {
  statement: ParsedStatement;
  account: Account | null;
  /** The file has other statements, so this one can be left out by itself. */
  isOneOfSeveral: boolean;
  onChange: (accountId: string | null) => void;
}

function describeConflict(statement: ParsedStatement, account: Account): string | null {
  switch (findAccountConflict(statement, account)) {
    case 'currency':
      return `This statement is in ${statement.currency}, but ${account.name} is in ${account.currency}. Amounts won’t be converted, so choose or add an account in ${statement.currency}.`;
    case 'type':
      return `This statement is for a different type of account than ${account.name}. Check that you chose the right one.`;
    case null:
      return null;
  }
}

/** Chooses, or creates, the account that a statement goes into. */
export function StatementAccountField(props: StatementAccountFieldProps): ReactElement {
  const { statement, account, isOneOfSeveral, onChange } = props;
  const { accountLabel, accountType, currency } = statement;
  const [isAddingAccount, setIsAddingAccount] = useState(false);
  const hasNoAccounts = useAccounts().data?.length === 0;
  const period = getStatementPeriod(statement);
  const title = joinDetails(
    accountType && ACCOUNT_TYPE_LABELS[accountType],
    accountLabel ?? (isOneOfSeveral && currency),
  );
  const conflictMessage = account && describeConflict(statement, account);
  const addAction = { icon: 'add', onPress: () => setIsAddingAccount(true) } as const;

  return (
    <>
      <Divider />
      {(title !== '' || period) && (
        <Column>
          {title !== '' && <AppText variant="label">{title}</AppText>}
          {period && <AppText variant="caption">{formatPeriod(period)}</AppText>}
        </Column>
      )}
      {hasNoAccounts ? (
        <ActionButton {...addAction} label="Add its account" />
      ) : (
        <>
          <AccountSelectField label="Import into" value={account?.id ?? null} onChange={onChange} />
          {conflictMessage ? <Banner tone="warning" message={conflictMessage} /> : null}
          <Row wraps>
            <PillButton {...addAction} label="New account" />
            {isOneOfSeveral && account && (
              <PillButton label="Leave out" onPress={() => onChange(null)} />
            )}
          </Row>
        </>
      )}
      {isAddingAccount && (
        <AccountFormSheet
          account={describeNewAccount(statement)}
          onSaved={({ id }) => onChange(id)}
          onClose={() => setIsAddingAccount(false)}
        />
      )}
    </>
  );
}
