import { listAccountValues } from '@/data/accounts/listAccountValues';
import { readMonthlyAverages } from '@/data/spending/readCashFlowHistory';
import { proposeLedgerFigures, type LedgerFigures } from '@/lib/retirement/ledgerFigures';

import { useToday } from '../app/useToday';
import { useDatabaseQuery } from '../database/useDatabaseQuery';

/** A plan follows US tax law, so it is in US dollars whatever the home currency. */
const PLAN_CURRENCY = 'USD';

export function useLedgerFigures(): LedgerFigures | undefined {
  const today = useToday();
  return useDatabaseQuery(['ledgerFigures', today], async (reader) =>
    proposeLedgerFigures(
      await readMonthlyAverages(reader, today, PLAN_CURRENCY),
      await listAccountValues(reader, today, PLAN_CURRENCY),
    ),
  ).data;
}
