import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import type { Fix } from '@/lib/retirement/analysis/fixes';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { getCurrentAge, hasRetired, hasTaxWhileWorking } from '@/lib/retirement/planFigures';
import { formatMonthlyAmount } from '@/lib/retirement/planText';

import type { IconName } from '../../ui/Icon';

interface FixDescription {
  icon: IconName;
  title: string;
  /** The new total, or why there is none. */
  detail: string;
}

const UNREACHABLE_DETAIL = 'Not enough on its own';

export function describeFix(plan: SimulationPlan, { field, value }: Fix): FixDescription {
  if (field === 'retireAge') {
    const icon = 'time-outline';
    if (value === null)
      return {
        icon,
        title: hasRetired(plan) ? 'Work again' : 'Retire later',
        detail: UNREACHABLE_DETAIL,
      };
    if (hasRetired(plan))
      return {
        icon,
        title: `Work again until ${value}`,
        detail: formatCount(value - getCurrentAge(plan), 'year'),
      };
    return {
      icon,
      title: `Retire ${formatCount(value - plan.retireAge, 'year')} later`,
      detail: `At ${value}`,
    };
  }

  if (field === 'monthlySpend') {
    const icon = 'cart-outline';
    if (value === null) return { icon, title: 'Spend less', detail: UNREACHABLE_DETAIL };
    return {
      icon,
      title: `Spend ${formatMonthlyAmount(plan.monthlySpend - value)} less`,
      detail: formatMonthlyAmount(value),
    };
  }

  const icon = 'trending-up-outline';
  if (value === null) return { icon, title: 'Save more', detail: UNREACHABLE_DETAIL };
  return field === 'annualSavings'
    ? {
        icon,
        title: `Save ${formatMonthlyAmount(Math.ceil((value - plan.annualSavings) / 12))} more`,
        detail: `${formatDollars(value)}/yr`,
      }
    : {
        icon,
        title: `Add ${formatDollars(value - plan.balances.taxable)} to savings`,
        detail: `${formatDollars(value)} taxable`,
      };
}

/** Tells whether `fix` adds working years whose tax is too low because the plan has no pay. */
export function needsWagesForFix(plan: SimulationPlan, { field, value }: Fix): boolean {
  return (
    field === 'retireAge' &&
    value !== null &&
    plan.annualWages === 0 &&
    hasTaxWhileWorking({ ...plan, retireAge: value })
  );
}
