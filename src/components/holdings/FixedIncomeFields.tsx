import type { ReactElement } from 'react';

import type { HoldingForm } from '@/hooks/holdings/useHoldingForm';
import { getCurrencySymbol } from '@/lib/money/formatMoney';

import { DateField } from '../ui/DateField';
import { DecimalTextInput } from '../ui/DecimalTextInput';
import { GridRow } from '../ui/GridRow';
import { TextField } from '../ui/TextField';

/** The fields of a bond or CD. */
export function FixedIncomeFields({
  form,
  currency,
}: Pick<HoldingForm, 'form' | 'currency'>): ReactElement {
  const isBond = form.values.kind === 'bond';
  return (
    <>
      <TextField
        label="Name"
        placeholder={isBond ? 'Like Treasury note' : 'Like 12-month CD'}
        {...form.bindField('symbol')}
      />
      <GridRow>
        <DecimalTextInput
          label="Face value"
          prefix={getCurrencySymbol(currency)}
          {...form.bindField('quantity')}
        />
        <DecimalTextInput label="Yearly rate" suffix="%" {...form.bindField('ratePercent')} />
      </GridRow>
      <DateField
        label="Interest starts"
        hint="If interest is paid out to you, use the date of the last payment."
        {...form.bindField('accrualStartDate')}
      />
      <DateField label="Matures" {...form.bindField('maturityDate')} />
    </>
  );
}
