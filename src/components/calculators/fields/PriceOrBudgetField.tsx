import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import type { PurchaseFields } from '@/lib/calculators/inputSchemas';

import { CurrencyInput } from '../../ui/CurrencyInput';

interface PriceOrBudgetFieldProps {
  form: CalculatorForm<PurchaseFields>;
  priceLabel: string;
}

export function PriceOrBudgetField({ form, priceLabel }: PriceOrBudgetFieldProps): ReactElement {
  return form.fields.solveFor === 'payment' ? (
    <CurrencyInput key="price" label={priceLabel} {...form.bindField('priceCents')} />
  ) : (
    <CurrencyInput
      key="budget"
      label="Monthly budget"
      suffix="/mo"
      {...form.bindField('budgetCents')}
    />
  );
}
