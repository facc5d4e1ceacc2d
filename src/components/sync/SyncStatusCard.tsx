import type { ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { formatNumber } from '@/lib/money/formatNumber';
import { isSyncOff } from '@/lib/sync/syncStatus';
import { formatSyncTime } from '@/lib/sync/describeSyncStatus';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { LeadingIcon } from '../ui/LeadingIcon';
import { Surface } from '../ui/Surface';
import { ValueRow } from '../ui/ValueRow';
import { SyncActions } from './SyncActions';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusCard({ onTurnOn }: { onTurnOn: () => void }): ReactElement {
  const { title, message, icon, tone, problem, providerCode, queuedCount, lastSyncedAt } =
    useSyncSummary();
  const today = useToday();
  return (
    <Surface>
      <LeadingIcon icon={icon} tone={tone} />
      <Column gap="xs" aria-live="polite">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText>{message}</AppText>
        {tone === 'negative' && providerCode !== null && (
          <AppText variant="caption" selectable>
            Error code: {providerCode}
          </AppText>
        )}
      </Column>
      <Divider />
      <ValueRow label="Last synced" value={formatSyncTime(lastSyncedAt, today)} />
      {!isSyncOff(problem) && (
        <ValueRow
          label="Changes waiting"
          value={queuedCount > 0 ? formatNumber(queuedCount) : 'None'}
        />
      )}
      <Column gap="sm">
        <SyncActions onTurnOn={onTurnOn} />
      </Column>
    </Surface>
  );
}
