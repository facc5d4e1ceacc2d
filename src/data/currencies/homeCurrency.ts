import { DEFAULT_HOME_CURRENCY, HOUSEHOLD_ID } from '@/lib/currencies/household';

import type { SqlReader, SqlWriter } from '../database/database';
import { findRecord } from '../records/readRecords';
import { saveRecords } from '../records/writeRecords';
import { householdTable } from './householdTable';

export async function readHomeCurrency(reader: SqlReader): Promise<string> {
  const household = await findRecord(reader, householdTable, HOUSEHOLD_ID);
  return household?.homeCurrency ?? DEFAULT_HOME_CURRENCY;
}

export function saveHomeCurrency(writer: SqlWriter, homeCurrency: string): Promise<void> {
  return saveRecords(writer, householdTable, [{ id: HOUSEHOLD_ID, homeCurrency }]);
}
