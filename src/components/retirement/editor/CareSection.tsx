import { describeCare } from '@/lib/retirement/planText';

import { DollarInput } from '../../ui/DollarInput';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import type { PlanSection } from './planSection';

export const CARE_SECTION: PlanSection = {
  title: 'Long-term care',
  icon: 'heart-outline',
  help: 'Home care or a nursing home late in life, on top of your spending. Leave the years blank to pay until the plan ends.',
  fieldNames: ['ltcAnnual', 'ltcStartAge', 'ltcDurationYears'],
  formatSummary: describeCare,
  Fields: ({ form }) => (
    <>
      <DollarInput label="Cost of care" suffix="/yr" {...form.bindField('ltcAnnual')} />
      <GridRow>
        <NumberInput label="Starting age" {...form.bindField('ltcStartAge')} />
        <NumberInput label="Years of care" {...form.bindField('ltcDurationYears')} />
      </GridRow>
    </>
  ),
};
