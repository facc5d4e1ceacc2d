import { useState, type ReactElement } from 'react';

import { useCategories } from '@/hooks/categories/useCategories';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { useBillSchedule } from '@/hooks/yearly-bills/useBillSchedule';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';
import {
  formatDueTime,
  type BillSchedule,
  type ScheduledBill,
  type YearlyBill,
} from '@/lib/yearly-bills/yearlyBill';

import { EmptyState } from '../ui/EmptyState';
import { ListSection } from '../ui/ListSection';
import { OverviewCard } from '../ui/OverviewCard';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SwipeableRow } from '../ui/SwipeableRow';
import { BillCell } from './BillCell';
import { BillFormSheet } from './BillFormSheet';
import { DeleteBillDialog } from './DeleteBillDialog';

export function YearlyBillsScreen(): ReactElement {
  const currency = useHomeCurrency();
  const { data: categories } = useCategories();
  const query = useBillSchedule();
  const [formTarget, setFormTarget] = useState<{ bill?: YearlyBill } | null>(null);
  const [deletedBill, setDeletedBill] = useState<YearlyBill | null>(null);
  const openForm = useGuardedAction((bill?: YearlyBill) => setFormTarget({ bill }));
  const confirmDeletion = useGuardedAction((bill: YearlyBill) => setDeletedBill(bill));
  const addAction = { label: 'Add bill', icon: 'add', onPress: openForm } as const;

  function describeBill({ bill, monthsUntilDue }: ScheduledBill): string {
    const category = categories?.find(({ id }) => id === bill.categoryId);
    return formatDueTime(monthsUntilDue) + (category ? ` · ${category.name}` : '');
  }

  function renderSchedule({
    bills,
    setAsideCents,
    yearlyCents,
    accruedCents,
  }: BillSchedule): ReactElement {
    if (bills.length === 0) {
      return (
        <EmptyState
          icon="calendar-outline"
          title="No more surprise bills"
          message="Add costs that come once a year, like insurance or holiday gifts, to see what to set aside each month."
          action={{ ...addAction, label: 'Add your first bill' }}
        />
      );
    }
    return (
      <>
        <OverviewCard
          label="Set aside each month"
          value={formatCents(setAsideCents, { currency })}
          caption="So the money is there when it’s due"
          stats={[
            { label: 'Each year', value: formatRoundedCents(yearlyCents, { currency }) },
            { label: 'Have ready by now', value: formatRoundedCents(accruedCents, { currency }) },
          ]}
        />
        <ListSection title="In due order">
          {bills.map((scheduledBill) => {
            const { bill } = scheduledBill;
            return (
              <SwipeableRow
                key={bill.id}
                itemName={bill.name}
                onDelete={() => confirmDeletion(bill)}
              >
                <BillCell
                  scheduledBill={scheduledBill}
                  subtitle={describeBill(scheduledBill)}
                  formatAmount={formatCents}
                  onPress={() => openForm(bill)}
                />
              </SwipeableRow>
            );
          })}
        </ListSection>
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Yearly Bills" action={addAction} />}>
      <QueryView query={query}>{renderSchedule}</QueryView>
      {formTarget && (
        <BillFormSheet
          {...formTarget}
          onDelete={confirmDeletion}
          onClose={() => setFormTarget(null)}
        />
      )}
      {deletedBill && (
        <DeleteBillDialog
          bill={deletedBill}
          onDeleted={() => setFormTarget(null)}
          onClose={() => setDeletedBill(null)}
        />
      )}
    </Screen>
  );
}
