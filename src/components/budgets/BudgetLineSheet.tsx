import { useState, type ReactElement } from 'react';

import { useBudgetActions } from '@/hooks/budgets/useBudgetActions';
import { useStarterBudget } from '@/hooks/budgets/useBudgetQueries';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { budgetLineSchema } from '@/lib/budgets/budget';
import { SPENDING_GROUPS } from '@/lib/categories/category';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { filterByCategory, type CategoryTotal } from '@/lib/spending/cashFlow';

import { CategoryField } from '../categories/CategoryField';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { CurrencyInput } from '../ui/CurrencyInput';
import { FormSheet } from '../ui/FormSheet';
import type { BudgetSheetProps } from './budgetSheetProps';

interface BudgetLineSheetProps extends BudgetSheetProps {
  /** The line to edit. A new line has no amount, and may have no category yet. */
  limit: Partial<CategoryTotal>;
}

export function BudgetLineSheet({
  year,
  limits,
  limit,
  onClose,
}: BudgetLineSheetProps): ReactElement {
  const { category, amountCents = null } = limit;
  const currency = useHomeCurrency();
  const { saveLine, removeLine } = useBudgetActions(year);
  const { data: starter } = useStarterBudget();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useSchemaForm(budgetLineSchema, {
    categoryId: category?.id ?? '',
    monthlyCents: amountCents,
  });
  const average = filterByCategory(starter?.limits ?? [], form.values.categoryId).at(0);
  const removeAction = { label: 'Remove line', onPress: () => setIsConfirmingRemoval(true) };

  async function confirmRemoval(): Promise<void> {
    setIsConfirmingRemoval(false);
    const { isSaved } = await removeLine(form.values.categoryId, 'Budget line removed');
    if (isSaved) onClose();
  }

  return (
    <>
      <FormSheet
        title={category?.name ?? 'New budget line'}
        form={form}
        deleteAction={amountCents === null ? undefined : removeAction}
        onSave={(line) => saveLine(line, 'Budget saved')}
        onClose={onClose}
      >
        {!category && (
          <CategoryField
            isRequired
            groups={SPENDING_GROUPS}
            excludedIds={limits.map((existingLimit) => existingLimit.category.id)}
            {...form.bindField('categoryId')}
            onChange={(categoryId) => form.setValue('categoryId', categoryId ?? '')}
          />
        )}
        <CurrencyInput
          label="Monthly amount"
          currency={currency}
          suffix="/mo"
          hint={
            average &&
            `You spend ${formatRoundedCents(average.amountCents, { currency })} in an average month.`
          }
          {...form.bindField('monthlyCents')}
        />
      </FormSheet>
      {isConfirmingRemoval && (
        <ConfirmDialog
          isDestructive
          title="Remove this line?"
          message={`It leaves your ${year} budget. Its transactions stay, and show as not budgeted.`}
          confirmLabel="Remove"
          onConfirm={() => void confirmRemoval()}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
