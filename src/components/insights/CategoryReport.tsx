import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import type { Report } from '@/lib/insights/report';
import { formatCents } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';
import { sumCents, type CashFlowKind } from '@/lib/spending/cashFlow';

import { CategoryCell } from '../spending/CategoryCell';
import { ListSection } from '../ui/ListSection';
import { GroupTotalsCard } from './GroupTotalsCard';

export function CategoryReport({ report }: { report: Report }): ReactElement {
  const currency = useHomeCurrency();

  function renderSection(kind: CashFlowKind, title: string): ReactElement | null {
    const totals = report.categories[kind];
    if (totals.length === 0) return null;
    const totalCents = sumCents(totals);
    return (
      <ListSection
        title={title}
        action={{
          label: formatCents(totalCents, { currency }),
          onPress: () => openTotalTransactions(kind, report.range),
        }}
      >
        {totals.map((total) => (
          <CategoryCell
            key={total.category.id}
            total={total}
            subtitle={
              total.amountCents > 0 &&
              totalCents > 0 &&
              `${formatPercent(total.amountCents / totalCents, 1)} of ${kind}`
            }
            onPress={() =>
              openTotalTransactions(kind, report.range, { categoryIds: [total.category.id] })
            }
          />
        ))}
      </ListSection>
    );
  }

  return (
    <>
      {report.cashFlow.spending.length > 0 && <GroupTotalsCard report={report} />}
      {renderSection('spending', 'Spending')}
      {renderSection('income', 'Income')}
    </>
  );
}
