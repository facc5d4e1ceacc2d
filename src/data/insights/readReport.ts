import { buildReport, type Report } from '@/lib/insights/report';
import type { MonthRange } from '@/lib/spending/monthRange';

import type { SqlReader } from '../database/database';
import { readCashFlow } from '../spending/readCashFlow';

export async function readReport(
  reader: SqlReader,
  range: MonthRange,
  homeCurrency: string,
): Promise<Report> {
  return buildReport(await readCashFlow(reader, range, homeCurrency), range);
}
