import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/components/import/ImportScreen';

export default function ImportRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return <ImportScreen requestedAccountId={accountId} />;
}
