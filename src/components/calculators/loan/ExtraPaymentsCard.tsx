import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import type { LoanFields } from '@/lib/calculators/inputSchemas';
import { calculateExtraPaymentSavings, type LoanResult } from '@/lib/calculators/loanResult';
import { formatDuration } from '@/lib/calculators/term';
import { formatCents } from '@/lib/money/formatMoney';

import { ActionButton } from '../../ui/ActionButton';
import { CardHeader } from '../../ui/CardHeader';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { StatGroup } from '../../ui/StatGroup';
import { Surface } from '../../ui/Surface';
import { OneTimePaymentFields } from './OneTimePaymentFields';

const NEW_PAYMENT = { amountCents: null, monthNumber: 1 };
const NO_SAVINGS = { interestCents: 0, monthCount: 0 };

interface ExtraPaymentsCardProps {
  form: CalculatorForm<LoanFields>;
  result: LoanResult | null;
}

/** The savings are above the fields, where the keyboard does not cover them. */
export function ExtraPaymentsCard({ form, result }: ExtraPaymentsCardProps): ReactElement {
  const { oneTimePayments } = form.fields;
  const { interestCents, monthCount } = result ? calculateExtraPaymentSavings(result) : NO_SAVINGS;
  const color = result?.hasExtraPayments ? 'positive' : 'textMuted';

  return (
    <Surface>
      <CardHeader title="Pay it off sooner" caption="Extra payments go straight to principal" />
      <StatGroup
        stats={[
          { label: 'Interest saved', value: formatCents(interestCents), color },
          { label: 'Time saved', value: formatDuration(monthCount), color },
        ]}
      />
      <CurrencyInput
        label="Extra each month"
        placeholder="0"
        suffix="/mo"
        {...form.bindField('extraMonthlyCents')}
      />
      {oneTimePayments.map((_, index) => (
        <OneTimePaymentFields
          key={index}
          form={form}
          index={index}
          paymentCount={result?.schedule.months.length}
        />
      ))}
      <ActionButton
        label="Add a one-time payment"
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => form.updateFields({ oneTimePayments: [...oneTimePayments, NEW_PAYMENT] })}
      />
    </Surface>
  );
}
