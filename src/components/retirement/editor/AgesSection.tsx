import type { ReactElement } from 'react';

import { getCurrentAge, hasRetired } from '@/lib/retirement/planFigures';

import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { AgeInput } from './AgeInput';
import type { PlanSection, SectionFieldsProps } from './planSection';

function AgeFields({ form }: SectionFieldsProps): ReactElement {
  return (
    <GridRow minimumColumnWidth={96}>
      <AgeInput label="Your age" startYear={form.startYear} {...form.bindField('birthYear')} />
      <NumberInput label="Retire at" {...form.bindField('retireAge')} />
      <NumberInput label="Plan to age" {...form.bindField('endAge')} />
    </GridRow>
  );
}

export const AGES_SECTION: PlanSection = {
  title: 'Ages',
  icon: 'person-outline',
  help: 'Use the age you turn this year. If you’ve already retired, enter the age you stopped working.',
  fieldNames: ['birthYear', 'retireAge', 'endAge'],
  isEssential: true,
  formatSummary: (plan) =>
    `${getCurrentAge(plan)} now · ${hasRetired(plan) ? 'retired' : 'retire'} at ${plan.retireAge} · plan to ${plan.endAge}`,
  Fields: AgeFields,
};
