import { sort } from 'd3-array';

import type { AccountValue } from '@/lib/accounts/account';
import { convertToHomeCents } from '@/lib/currencies/exchangeRate';
import { getYearOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { GoalShortfall } from '@/lib/roadmap/goalFunding';
import { projectColumn, type ColumnProjection } from '@/lib/roadmap/projection';
import { COLUMN_IDS, ROADMAP_CURRENCY } from '@/lib/roadmap/roadmapColumn';
import type { MonthlyAverages } from '@/lib/spending/monthlyAverages';

import { readHomeRates } from '../currencies/readHomeRates';
import type { SqlReader } from '../database/database';
import { listGoalProgress } from '../goals/goalQueries';
import { readNetWorth } from '../net-worth/readNetWorth';
import { listRecords } from '../records/readRecords';
import { readMonthlyAverages } from '../spending/readCashFlowHistory';
import { roadmapColumnTable } from './roadmapColumnTable';

/** Amounts are in `ROADMAP_CURRENCY`. */
export interface Roadmap {
  /** The columns that the user has set up, in display order. */
  projections: ColumnProjection[];
  averages: MonthlyAverages | null;
  accounts: AccountValue[];
}

/** Lists the open goals, leaving out those whose currency has no exchange rate. */
async function listShortfalls(reader: SqlReader, today: CalendarDate): Promise<GoalShortfall[]> {
  const rates = await readHomeRates(reader, ROADMAP_CURRENCY);
  return (await listGoalProgress(reader, today)).flatMap((progress) => {
    const { goal, status } = progress;
    const remainingCents = convertToHomeCents(progress.remainingCents, goal.currency, rates);
    return status === 'reached' || remainingCents === null ? [] : [{ goal, remainingCents }];
  });
}

export async function readRoadmap(reader: SqlReader, today: CalendarDate): Promise<Roadmap> {
  const { accounts, current } = await readNetWorth(reader, today, ROADMAP_CURRENCY);
  const position = {
    year: getYearOfDate(today),
    netWorthCents: current.valueCents,
    investedCents: current.valueByAssetClass.cash + current.valueByAssetClass.investments,
    shortfalls: await listShortfalls(reader, today),
  };
  const storedColumns = await listRecords(reader, roadmapColumnTable);
  const columns = sort(storedColumns, ({ id }) => COLUMN_IDS.indexOf(id));
  return {
    projections: columns.map((column) => projectColumn(column, position)),
    averages: await readMonthlyAverages(reader, today, ROADMAP_CURRENCY),
    accounts,
  };
}
