import { transactionSchema, type Transaction } from '@/lib/transactions/transaction';

import type { RecordTable } from '../records/recordTable';

export const transactionTable: RecordTable<Transaction> = {
  name: 'transactions',
  schema: transactionSchema,
  booleanFields: ['isTransfer', 'isDuplicateDismissed'],
  jsonFields: ['tags', 'splits'],
};
