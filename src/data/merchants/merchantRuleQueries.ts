import { createCategorizer, type Categorizer } from '@/lib/merchants/categorizer';

import { listCategories } from '../categories/categoryQueries';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { merchantRuleTable } from './merchantRuleTable';

export async function loadCategorizer(reader: SqlReader): Promise<Categorizer> {
  return createCategorizer(
    await listRecords(reader, merchantRuleTable),
    await listCategories(reader),
  );
}
