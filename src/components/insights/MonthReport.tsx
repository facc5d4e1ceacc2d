import { useState, type ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import { formatMonth, formatShortMonthName } from '@/lib/dates/formatDate';
import type { MonthSummary, Report } from '@/lib/insights/report';
import { formatCents } from '@/lib/money/formatMoney';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import { listGroupSeries } from '../spending/listGroupSeries';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { DataTable } from '../ui/DataTable';
import { Surface } from '../ui/Surface';
import { MonthlySpendingCard } from './MonthlySpendingCard';

function listMonthActions(
  { month, incomeCents, spendingCents }: MonthSummary,
  currency: string,
): SheetAction[] {
  const range = buildSingleMonthRange(month);
  return [
    {
      label: 'See spending',
      description: formatCents(spendingCents, { currency }),
      icon: 'receipt-outline',
      onPress: () => openTotalTransactions('spending', range),
    },
    {
      label: 'See income',
      description: formatCents(incomeCents, { currency }),
      icon: 'wallet-outline',
      onPress: () => openTotalTransactions('income', range),
    },
  ];
}

export function MonthReport({ report }: { report: Report }): ReactElement {
  const { range, months, cashFlow } = report;
  const currency = useHomeCurrency();
  const [selectedSummary, setSelectedSummary] = useState<MonthSummary | null>(null);
  const rows = months.map((summary) => ({
    key: summary.month,
    cells: [
      formatShortMonthName(summary.month),
      ...[summary.incomeCents, summary.spendingCents, summary.savedCents].map((cents) =>
        formatCents(cents, { currency }),
      ),
    ],
    onPress: () => setSelectedSummary(summary),
  }));

  return (
    <>
      {months.length > 1 && report.spendingCents > 0 && (
        <MonthlySpendingCard range={range} series={listGroupSeries(cashFlow.spending)} />
      )}
      <Surface isFlush>
        <DataTable columnTitles={['', 'Income', 'Spent', 'Saved']} rows={rows.reverse()} />
      </Surface>
      {selectedSummary && (
        <ActionSheet
          title={formatMonth(selectedSummary.month)}
          actions={listMonthActions(selectedSummary, currency)}
          onClose={() => setSelectedSummary(null)}
        />
      )}
    </>
  );
}
