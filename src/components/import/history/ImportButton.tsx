import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';

import { ActionButton } from '../../ui/ActionButton';

export function ImportButton({ accountId }: { accountId: string }): ReactElement {
  const openImport = useGuardedAction(() =>
    router.navigate({ pathname: '/import', params: { accountId } }),
  );
  return <ActionButton label="Import statements" icon="download-outline" onPress={openImport} />;
}
