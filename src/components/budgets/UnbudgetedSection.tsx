import type { ReactElement } from 'react';

import type { BudgetMonth } from '@/data/budgets/budgetQueries';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { sumCents, type ReportCategory } from '@/lib/spending/cashFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import { formatGroupTitle } from '../accounts/formatGroupTitle';
import { CategoryCell } from '../spending/CategoryCell';
import { ListSection } from '../ui/ListSection';
import { PillButton } from '../ui/PillButton';

interface UnbudgetedSectionProps {
  budget: BudgetMonth;
  onAddLine: (category: ReportCategory) => void;
}

export function UnbudgetedSection({
  budget: { month, unbudgeted },
  onAddLine,
}: UnbudgetedSectionProps): ReactElement | null {
  const currency = useHomeCurrency();
  if (unbudgeted.length === 0) return null;

  const title = formatGroupTitle(
    { label: 'Not budgeted', totalCents: sumCents(unbudgeted) },
    currency,
  );

  function openCategories(categoryIds: string[]): void {
    openTotalTransactions('spending', buildSingleMonthRange(month), { categoryIds });
  }

  return (
    <ListSection
      title={title}
      action={{
        label: 'See all',
        onPress: () => openCategories(unbudgeted.map(({ category }) => category.id)),
      }}
    >
      {unbudgeted.map((total) => {
        const { category, amountCents } = total;
        const isUncategorized = category.group === 'uncategorized';
        return (
          <CategoryCell
            key={category.id}
            total={total}
            value={undefined}
            subtitle={`${formatRoundedCents(Math.abs(amountCents), { currency })} ${amountCents < 0 ? 'refunded' : 'spent'}`}
            accessoryIcon={isUncategorized ? 'chevron-forward' : undefined}
            trailing={
              !isUncategorized && (
                <PillButton
                  icon="add"
                  label="Add"
                  accessibilityLabel={`Add a line for ${category.name}`}
                  onPress={() => onAddLine(category)}
                />
              )
            }
            onPress={() => openCategories([category.id])}
          />
        );
      })}
    </ListSection>
  );
}
