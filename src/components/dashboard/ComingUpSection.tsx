import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useComingUp } from '@/hooks/dashboard/useComingUp';
import { useOpenImport } from '@/hooks/import/useOpenImport';
import type { ImportReminder } from '@/lib/import/importReminder';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import type { ScheduledBill } from '@/lib/yearly-bills/yearlyBill';

import { ActionButton } from '../ui/ActionButton';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';
import { BillCell } from '../yearly-bills/BillCell';

function openYearlyBills(): void {
  router.push('/yearly-bills');
}

function renderNextBill(nextBill: ScheduledBill | null): ReactElement {
  if (nextBill === null) {
    return (
      <ListCell
        icon="calendar-outline"
        title="Add your Yearly Bills"
        subtitle="Know what to set aside each month"
        accessoryIcon="chevron-forward"
        onPress={openYearlyBills}
      />
    );
  }
  return (
    <BillCell
      scheduledBill={nextBill}
      subtitle="Next Yearly Bill"
      formatAmount={formatRoundedCents}
      onPress={openYearlyBills}
    />
  );
}

export function ComingUpSection(): ReactElement {
  const query = useComingUp();
  const openImport = useOpenImport();

  function renderReminder({ account, daysSinceImport }: ImportReminder): ReactElement {
    const importAccount = (): void => openImport(account.id);
    return (
      <ListCell
        key={account.id}
        icon="download-outline"
        iconTone="warning"
        title={account.name}
        subtitle={`Last import ${formatCount(daysSinceImport, 'day')} ago`}
        trailing={
          <ActionButton
            variant="secondary"
            size="small"
            label="Import"
            accessibilityLabel={`Import ${account.name}`}
            onPress={importAccount}
          />
        }
        onPress={importAccount}
      />
    );
  }

  return (
    <QueryView query={query} skeletonHeight={90}>
      {({ nextBill, reminders }) => (
        <ListSection title="Coming up">
          {renderNextBill(nextBill)}
          {reminders.map(renderReminder)}
        </ListSection>
      )}
    </QueryView>
  );
}
