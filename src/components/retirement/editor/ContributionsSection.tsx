import type { ReactElement } from 'react';

import { formatDollars } from '@/lib/money/formatMoney';

import { DollarInput } from '../../ui/DollarInput';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import type { PlanSection, SectionFieldsProps } from './planSection';

function ContributionFields({ form }: SectionFieldsProps): ReactElement {
  return (
    <>
      <DollarInput
        label="Saving each year"
        placeholder="0"
        suffix="/yr"
        {...form.bindField('annualSavings')}
      />
      <GridRow minimumColumnWidth={96}>
        <NumberInput
          label="To traditional"
          suffix="%"
          {...form.bindField('savingsAllocationPct.traditional')}
        />
        <NumberInput label="To Roth" suffix="%" {...form.bindField('savingsAllocationPct.roth')} />
        <NumberInput
          label="To taxable"
          suffix="%"
          {...form.bindField('savingsAllocationPct.taxable')}
        />
      </GridRow>
    </>
  );
}

export const CONTRIBUTIONS_SECTION: PlanSection = {
  title: 'Contributions',
  icon: 'add-circle-outline',
  help: 'What you add each year until you retire, including any employer match.',
  fieldNames: ['annualSavings', 'savingsAllocationPct'],
  isEssential: true,
  formatSummary: ({ annualSavings }) =>
    annualSavings > 0 ? `${formatDollars(annualSavings)} a year while working` : '',
  Fields: ContributionFields,
};
