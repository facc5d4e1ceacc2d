import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';
import { isRowIncluded, type StatementPreview } from './statementPreview';

/** A statement row that was not stored, because another batch had already stored it. */
export const skippedRowSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  /** The batch that skipped the row. */
  importBatchId: idSchema,
  /** The stored transaction that the row repeats, which may have been deleted. */
  transactionId: idSchema,
});

export type SkippedRow = z.infer<typeof skippedRowSchema>;

export function listSkippedRows({ batchId, rows }: StatementPreview): SkippedRow[] {
  return rows.flatMap((row) => {
    if (isRowIncluded(row) || !row.duplicateOf?.importBatchId) return [];
    const { id, accountId } = row.transaction;
    return { id, accountId, importBatchId: batchId, transactionId: row.duplicateOf.id };
  });
}
