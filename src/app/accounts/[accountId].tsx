import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/components/accounts/AccountScreen';

export default function AccountRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  return <AccountScreen accountId={accountId} />;
}
