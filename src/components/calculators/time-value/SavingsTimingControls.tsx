import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import type { SavingsFields } from '@/lib/calculators/savingsInputs';

import { Column } from '../../ui/Column';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';

const PERIODS = [
  { value: 'month', label: 'Monthly' },
  { value: 'quarter', label: 'Quarterly' },
  { value: 'year', label: 'Yearly' },
] as const;

export function SavingsTimingControls({
  form,
}: {
  form: CalculatorForm<SavingsFields>;
}): ReactElement {
  const { period } = form.fields;
  const timings = [
    { value: 'begin', label: `Start of ${period}` },
    { value: 'end', label: `End of ${period}` },
  ] as const;
  return (
    <Column gap="sm">
      <SectionHeader title="How often" caption={`Compounds each ${period}`} />
      <SegmentedControl label="How often" options={PERIODS} {...form.bindField('period')} />
      <SegmentedControl label="When" options={timings} {...form.bindField('paymentTiming')} />
    </Column>
  );
}
