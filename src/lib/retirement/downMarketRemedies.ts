import { formatDollars } from '../money/formatMoney';
import { MINIMUM_STOCK_PCT, type PlanInputs, type SimulationPlan } from './plan';
import { getCurrentAge, hasRetired } from './planFigures';

const FLOOR_FACTOR = 0.9;
const STOCK_REDUCTION_PCT = 20;

export interface Remedy {
  field: 'retireAge' | 'floorMonthly' | 'stockPct';
  title: string;
  changes: Partial<PlanInputs>;
}

/** Lists the changes that could soften a down market, without those that the plan rules out. */
export function listDownMarketRemedies(plan: SimulationPlan): Remedy[] {
  const remedies: Remedy[] = [];

  const retireAge = Math.max(plan.retireAge, getCurrentAge(plan)) + 1;
  if (retireAge <= plan.endAge) {
    const title = hasRetired(plan)
      ? 'Work again for a year'
      : `Retire a year later, at ${retireAge}`;
    remedies.push({ field: 'retireAge', title, changes: { retireAge } });
  }

  const floorMonthly = Math.round(
    FLOOR_FACTOR * Math.min(plan.floorMonthly || Infinity, plan.monthlySpend),
  );
  if (floorMonthly > 0) {
    remedies.push({
      field: 'floorMonthly',
      title: `Spend ${formatDollars(floorMonthly)}/mo in down years`,
      changes: { floorMonthly },
    });
  }

  const stockPct = Math.max(MINIMUM_STOCK_PCT, plan.stockPct - STOCK_REDUCTION_PCT);
  if (stockPct < plan.stockPct) {
    remedies.push({
      field: 'stockPct',
      title: `Hold ${stockPct}% stocks, not ${plan.stockPct}%`,
      changes: { stockPct },
    });
  }
  return remedies;
}
