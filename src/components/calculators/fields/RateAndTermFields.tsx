import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import type { LoanFields } from '@/lib/calculators/inputSchemas';

import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { TermField } from './TermField';

export function RateAndTermFields({ form }: { form: CalculatorForm<LoanFields> }): ReactElement {
  return (
    <GridRow>
      <NumberInput
        label="Interest rate"
        suffix="% a year"
        {...form.bindField('annualRatePercent')}
      />
      <TermField label="Term" {...form.bindField('term')} />
    </GridRow>
  );
}
