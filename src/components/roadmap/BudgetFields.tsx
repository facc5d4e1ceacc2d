import type { ReactElement } from 'react';

import { CATEGORY_GROUP_LABELS, SPENDING_GROUPS } from '@/lib/categories/category';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import { convertAveragesToBudget } from '@/lib/roadmap/roadmapColumn';

import { AppText } from '../ui/AppText';
import { CurrencyInput } from '../ui/CurrencyInput';
import { SectionHeader } from '../ui/SectionHeader';
import type { ColumnFieldsProps } from './IncomeFields';

export function BudgetFields({ form, averages }: ColumnFieldsProps): ReactElement {
  const fillAction = averages
    ? {
        label: 'Use my averages',
        onPress: () => form.setValue('monthlyBudgetCents', convertAveragesToBudget(averages)),
      }
    : undefined;
  return (
    <>
      <SectionHeader title="Budget" action={fillAction} />
      {SPENDING_GROUPS.map((group) => (
        <CurrencyInput
          key={group}
          label={CATEGORY_GROUP_LABELS[group]}
          suffix="a month"
          {...form.bindField(`monthlyBudgetCents.${group}`)}
        />
      ))}
      {averages && (
        <AppText variant="caption">
          You spent {formatRoundedCents(averages.spendingCents)} a month over the last{' '}
          {formatCount(averages.monthCount, 'full month')}. Uncategorized spending counts as Extras.
        </AppText>
      )}
    </>
  );
}
