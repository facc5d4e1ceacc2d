import { formatDollars } from '@/lib/money/formatMoney';

import { DollarInput } from '../../ui/DollarInput';
import type { PlanSection } from './planSection';

export const FLOOR_SECTION: PlanSection = {
  title: 'Spending Floor',
  icon: 'shield-half-outline',
  help: 'What you’d cut back to in a year when stocks fall, which is about one year in three. Leave it blank to never cut.',
  fieldNames: ['floorMonthly'],
  formatSummary: ({ floorMonthly }) =>
    floorMonthly ? `${formatDollars(floorMonthly)} a month in down years` : 'No cuts in down years',
  Fields({ form }) {
    const { floorMonthly, monthlySpend } = form.values;
    const isIneffective =
      Boolean(floorMonthly && monthlySpend) && Number(floorMonthly) >= Number(monthlySpend);
    return (
      <DollarInput
        label="Spending in down years"
        suffix="/mo"
        hint={
          isIneffective ? 'This isn’t below your monthly spending, so nothing is cut.' : undefined
        }
        {...form.bindField('floorMonthly')}
      />
    );
  },
};
