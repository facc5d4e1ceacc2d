import { listRecords } from '@/data/records/readRecords';
import { updateRecord } from '@/data/records/writeRecords';
import { planTable } from '@/data/retirement/planTable';
import type { CashFlow, RetirementPlan } from '@/lib/retirement/plan';
import { showSnackbar } from '@/stores/snackbarStore';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';
import { useGuardedWrite } from '../database/useGuardedWrite';

interface MortgagePlans {
  plansQuery: QueryResult<RetirementPlan[]>;
  /** Stores `cashFlows` in `plan` and offers Undo. Resolves to whether they were stored. */
  addMortgage: (plan: RetirementPlan, cashFlows: CashFlow[]) => Promise<boolean>;
}

/** The retirement plans that a mortgage can be added to. */
export function useMortgagePlans(): MortgagePlans {
  const plansQuery = useDatabaseQuery(['mortgagePlans'], (reader) =>
    listRecords(reader, planTable, 'ORDER BY name'),
  );
  const saveCashFlows = useGuardedWrite((writer, planId: string, cashFlows: CashFlow[]) =>
    updateRecord(writer, planTable, planId, { cashFlows }),
  );

  async function addMortgage(plan: RetirementPlan, cashFlows: CashFlow[]): Promise<boolean> {
    const { isSaved } = await saveCashFlows(plan.id, cashFlows);
    if (isSaved) {
      showSnackbar({
        text: `Added to ${plan.name}. Run the plan to see the effect.`,
        action: { label: 'Undo', onPress: () => void saveCashFlows(plan.id, plan.cashFlows) },
      });
    }
    return isSaved;
  }

  return { plansQuery, addMortgage };
}
