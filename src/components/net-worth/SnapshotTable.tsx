import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { formatShortMonth } from '@/lib/dates/formatDate';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import type { NetWorthSnapshot } from '@/lib/net-worth/netWorth';

import { Column } from '../ui/Column';
import { DataTable } from '../ui/DataTable';
import { SectionHeader } from '../ui/SectionHeader';
import { Surface } from '../ui/Surface';

const MAXIMUM_MONTHLY_ROW_COUNT = 25;

/** Lists `snapshots` newest first: every month, or each year's last month of a long range. */
export function SnapshotTable({ snapshots }: { snapshots: NetWorthSnapshot[] }): ReactElement {
  const currency = useHomeCurrency();
  const isMonthly = snapshots.length <= MAXIMUM_MONTHLY_ROW_COUNT;
  const currentMonth = snapshots[snapshots.length - 1].month;
  const listed = snapshots.filter(
    ({ month }, index) =>
      isMonthly || index === 0 || month.endsWith('-12') || month === currentMonth,
  );
  const rows = listed.map(({ month, valueCents }, index) => ({
    key: month,
    cells: [
      month === currentMonth ? 'Today' : formatShortMonth(month),
      formatRoundedCents(valueCents, { currency }),
      index === 0
        ? '–'
        : formatRoundedCents(valueCents - listed[index - 1].valueCents, {
            currency,
            showPlusSign: true,
          }),
    ],
  }));

  return (
    <Column gap="sm">
      <SectionHeader title={isMonthly ? 'Month by month' : 'Year by year'} />
      <Surface isFlush>
        <DataTable columnTitles={['End of', 'Net worth', 'Change']} rows={rows.reverse()} />
      </Surface>
    </Column>
  );
}
