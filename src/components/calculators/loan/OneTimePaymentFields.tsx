import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import { useFormatPaymentMonth } from '@/hooks/calculators/useFormatPaymentMonth';
import type { LoanFields } from '@/lib/calculators/inputSchemas';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { Row } from '../../ui/Row';
import { TextButton } from '../../ui/TextButton';

interface OneTimePaymentFieldsProps {
  form: CalculatorForm<LoanFields>;
  index: number;
  /** The length of the schedule, if there is one. */
  paymentCount?: number;
}

export function OneTimePaymentFields(props: OneTimePaymentFieldsProps): ReactElement {
  const { form, index, paymentCount = Infinity } = props;
  const formatPaymentMonth = useFormatPaymentMonth();
  const { value: payments, onChange } = form.bindField('oneTimePayments');
  const payment = payments[index];
  const monthError = form.getError('oneTimePayments', index, 'monthNumber');

  function updatePayment(changes: Partial<typeof payment>): void {
    onChange(
      payments.map((item, itemIndex) => (itemIndex === index ? { ...item, ...changes } : item)),
    );
  }

  function describeMonth(): string {
    if (typeof payment.monthNumber !== 'number' || monthError) return 'Month 1 is next month';
    if (payment.monthNumber > paymentCount) return 'The loan is paid off before then';
    return `With your ${formatPaymentMonth(payment.monthNumber)} payment`;
  }

  return (
    <Column gap="sm">
      <GridRow>
        <CurrencyInput
          label="One-time extra"
          placeholder="0"
          value={payment.amountCents}
          error={form.getError('oneTimePayments', index, 'amountCents')}
          onChange={(amountCents) => updatePayment({ amountCents })}
        />
        <NumberInput
          label="In month"
          value={payment.monthNumber}
          error={monthError}
          onChange={(monthNumber) => updatePayment({ monthNumber })}
        />
      </GridRow>
      <Row justify="space-between">
        <AppText variant="caption">{describeMonth()}</AppText>
        <TextButton
          label="Remove"
          onPress={() => onChange(payments.filter((_, itemIndex) => itemIndex !== index))}
        />
      </Row>
    </Column>
  );
}
