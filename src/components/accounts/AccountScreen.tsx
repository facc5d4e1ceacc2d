import type { ReactElement } from 'react';

import { useAccountHistory } from '@/hooks/accounts/useAccountHistory';

import { RecordScreen } from '../app/RecordScreen';
import { AccountDetails } from './AccountDetails';

export function AccountScreen({ accountId }: { accountId: string }): ReactElement {
  return (
    <RecordScreen title="Account" query={useAccountHistory(accountId)}>
      {(history) => <AccountDetails history={history} />}
    </RecordScreen>
  );
}
