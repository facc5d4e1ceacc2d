import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCount } from '@/lib/money/formatNumber';
import { isSyncOff } from '@/lib/sync/syncStatus';

import { ListCell } from '../ui/ListCell';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusCell(): ReactElement {
  const { title, icon, tone, problem, queuedCount, lastSyncedAt } = useSyncSummary();
  const hasBacklog =
    problem !== null && !isSyncOff(problem) && lastSyncedAt !== null && queuedCount > 0;
  return (
    <ListCell
      title="Sync"
      subtitle={hasBacklog ? `${title} · ${formatCount(queuedCount, 'change')} waiting` : title}
      icon={icon}
      iconTone={tone}
      accessoryIcon="chevron-forward"
      onPress={() => router.push('/settings/sync')}
    />
  );
}
