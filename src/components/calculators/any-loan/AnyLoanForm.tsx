import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import type { AnyLoanFields, AnyLoanResult } from '@/lib/calculators/anyLoanCalculator';

import { Column } from '../../ui/Column';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { TermField } from '../fields/TermField';
import { formatLoanAnswer } from './formatLoanAnswer';
import { SolvedField } from './SolvedField';

interface AnyLoanFormProps {
  form: CalculatorForm<AnyLoanFields>;
  result: AnyLoanResult | null;
}

export function AnyLoanForm({ form, result }: AnyLoanFormProps): ReactElement {
  const { solveFor } = form.fields;
  const solvedValue = result?.solveFor === solveFor ? formatLoanAnswer(result).value : null;
  return (
    <Column gap="sm">
      <GridRow>
        {solveFor === 'amount' ? (
          <SolvedField label="Amount" value={solvedValue} />
        ) : (
          <CurrencyInput label="Loan amount" {...form.bindField('amountCents')} />
        )}
        {solveFor === 'rate' ? (
          <SolvedField label="Rate" value={solvedValue} />
        ) : (
          <NumberInput
            label="Interest rate"
            suffix="% a year"
            {...form.bindField('annualRatePercent')}
          />
        )}
      </GridRow>
      <GridRow>
        {solveFor === 'term' ? (
          <SolvedField label="Term" value={solvedValue} />
        ) : (
          <TermField label="Term" {...form.bindField('term')} />
        )}
        {solveFor === 'payment' ? (
          <SolvedField label="Payment" value={solvedValue} />
        ) : (
          <CurrencyInput label="Payment" suffix="/mo" {...form.bindField('paymentCents')} />
        )}
      </GridRow>
    </Column>
  );
}
