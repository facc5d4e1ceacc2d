import type { ReactElement } from 'react';

import { needsPreMedicareCost } from '@/hooks/retirement/planDraft';
import { formatDollars } from '@/lib/money/formatMoney';
import { PART_B_ANNUAL_PREMIUM } from '@/lib/tax/medicare';

import { DollarInput } from '../../ui/DollarInput';
import type { PlanSection, SectionFieldsProps } from './planSection';

function HealthFields({ form }: SectionFieldsProps): ReactElement {
  return (
    <>
      {needsPreMedicareCost(form.values, form.startYear) && (
        <DollarInput
          label="Health insurance before 65"
          suffix="/yr"
          hint="Premiums and out-of-pocket costs until Medicare starts. Enter 0 if an employer covers you."
          {...form.bindField('preMedicareHealthAnnual')}
        />
      )}
      <DollarInput
        label="Medicare from 65"
        suffix="/yr"
        hint={`Part B is ${formatDollars(PART_B_ANNUAL_PREMIUM)} a person. Add any drug or supplement plan.`}
        {...form.bindField('medicareAnnual')}
      />
    </>
  );
}

export const HEALTH_SECTION: PlanSection = {
  title: 'Health insurance',
  icon: 'medkit-outline',
  help: 'Paid on top of your spending once you retire. For a couple, enter the cost for two.',
  fieldNames: ['preMedicareHealthAnnual', 'medicareAnnual'],
  isEssential: true,
  formatSummary: ({ preMedicareHealthAnnual, medicareAnnual }) =>
    preMedicareHealthAnnual > 0
      ? `${formatDollars(preMedicareHealthAnnual)} a year, then ${formatDollars(medicareAnnual)} from 65`
      : `${formatDollars(medicareAnnual)} a year from 65`,
  Fields: HealthFields,
};
