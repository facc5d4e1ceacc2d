import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOpenPlanEditor } from '@/hooks/retirement/planRoutes';
import { usePlanEditYear } from '@/hooks/retirement/usePlans';
import { formatDollars } from '@/lib/money/formatMoney';
import { sumBalances } from '@/lib/retirement/planFigures';

import type { PlanScreenProps } from './PlanRoute';

/** A run takes the stored balances as this year's, so a plan from an earlier year needs new ones. */
export function StaleBalancesNotice({
  savedPlan: { record, plan },
}: PlanScreenProps): ReactElement | null {
  const editYear = usePlanEditYear(record.id).data;
  const openEditor = useOpenPlanEditor();
  if (!editYear || editYear >= plan.startYear) return null;
  return (
    <Banner
      tone="warning"
      title={`Update your savings for ${plan.startYear}`}
      message={`This plan was last edited in ${editYear}, and still starts from ${formatDollars(sumBalances(plan.balances))}.`}
      action={{ label: 'Update savings', onPress: () => openEditor(record.id, 'balances') }}
    />
  );
}
