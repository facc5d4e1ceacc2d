import { router } from 'expo-router';

import { useGuardedAction } from '../subscription/useGuardedAction';

export function useOpenImport(): (accountId?: string) => void {
  return useGuardedAction((accountId?: string) =>
    router.push({ pathname: '/import', params: accountId ? { accountId } : {} }),
  );
}
