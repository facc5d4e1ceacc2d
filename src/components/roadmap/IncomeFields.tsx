import type { ReactElement } from 'react';

import type { SchemaForm } from '@/hooks/forms/useSchemaForm';
import { MONTHS_PER_YEAR } from '@/lib/calculators/term';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import type { ColumnFormValues } from '@/lib/roadmap/roadmapColumn';
import type { MonthlyAverages } from '@/lib/spending/monthlyAverages';
import { FILING_STATUS_OPTIONS } from '@/lib/tax/filingStatus';

import { ChipGroup } from '../ui/ChipGroup';
import { CurrencyInput } from '../ui/CurrencyInput';
import { NumberInput } from '../ui/NumberInput';

export interface ColumnFieldsProps {
  form: SchemaForm<ColumnFormValues>;
  averages: MonthlyAverages | null;
}

function describeDeposits(averages: MonthlyAverages | null): string | undefined {
  if (!averages || averages.incomeCents <= 0) return undefined;
  const amountText = formatRoundedCents(averages.incomeCents * MONTHS_PER_YEAR);
  return `Your deposits come to ${amountText} a year, but that’s take-home pay.`;
}

export function IncomeFields({ form, averages }: ColumnFieldsProps): ReactElement {
  // A hidden field with an error would block saving without saying why.
  const isSpouseFieldVisible =
    form.values.filingStatus === 'marriedJoint' || 'spouseIncomeCents' in form.errors;
  return (
    <>
      <CurrencyInput
        label="Your income before tax"
        suffix="a year"
        hint={describeDeposits(averages)}
        {...form.bindField('grossIncomeCents')}
      />
      <ChipGroup
        label="Filing status"
        options={FILING_STATUS_OPTIONS}
        {...form.bindField('filingStatus')}
      />
      {isSpouseFieldVisible && (
        <CurrencyInput
          label="Spouse’s income before tax"
          suffix="a year"
          {...form.bindField('spouseIncomeCents')}
        />
      )}
      <NumberInput label="State tax rate" suffix="%" {...form.bindField('stateTaxPercent')} />
    </>
  );
}
