import { formatDollars } from '@/lib/money/formatMoney';

import { DollarInput } from '../../ui/DollarInput';
import type { PlanSection } from './planSection';

export const SPENDING_SECTION: PlanSection = {
  title: 'Spending',
  icon: 'cart-outline',
  help: 'What you expect to live on once retired. Leave out income tax and health insurance; the plan adds those.',
  fieldNames: ['monthlySpend'],
  isEssential: true,
  formatSummary: ({ monthlySpend }) => `${formatDollars(monthlySpend)} a month`,
  Fields: ({ form }) => (
    <DollarInput label="Monthly spending" suffix="/mo" {...form.bindField('monthlySpend')} />
  ),
};
