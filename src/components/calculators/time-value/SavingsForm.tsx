import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import type { SavingsFields } from '@/lib/calculators/savingsInputs';

import { Column } from '../../ui/Column';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TermField } from '../fields/TermField';
import { DIRECTION_WORDS } from './savingsWording';

const DIRECTIONS = [
  { value: 'deposit', label: 'I add' },
  { value: 'withdrawal', label: 'I take out' },
] as const;

const PERIOD_SUFFIXES = { month: '/mo', quarter: '/qtr', year: '/yr' };

/** The four values that are not being solved for. */
export function SavingsForm({ form }: { form: CalculatorForm<SavingsFields> }): ReactElement {
  const { solveFor, direction, period, endCents, otherEndCents } = form.fields;
  const words = DIRECTION_WORDS[direction];
  const inputs = [
    <CurrencyInput
      key="start"
      label="Starting amount"
      placeholder="0"
      {...form.bindField('startCents')}
    />,
    <CurrencyInput
      key="payment"
      label={words.paymentField}
      placeholder="0"
      suffix={PERIOD_SUFFIXES[period]}
      {...form.bindField('paymentCents')}
    />,
    <CurrencyInput
      key="futureValue"
      label={words.endField}
      placeholder="0"
      {...form.bindField('endCents')}
    />,
    <NumberInput
      key="rate"
      label="Yearly return"
      suffix="%"
      {...form.bindField('annualRatePercent')}
    />,
    <TermField key="time" label="Time" {...form.bindField('term')} />,
  ].filter(({ key }) => key !== solveFor);

  // A savings goal is not what someone wants left after withdrawals, so each direction has its own.
  function changeDirection(nextDirection: SavingsFields['direction']): void {
    if (nextDirection === direction) return;
    form.updateFields({
      direction: nextDirection,
      endCents: otherEndCents,
      otherEndCents: endCents,
    });
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label="Add or take out"
        options={DIRECTIONS}
        value={direction}
        onChange={changeDirection}
      />
      <GridRow>{inputs.slice(0, 2)}</GridRow>
      <GridRow>{inputs.slice(2)}</GridRow>
    </Column>
  );
}
