import type { Categorizer } from '../merchants/categorizer';
import { ROWS_PER_CHUNK, type ProgressReporter } from '../statements/progress';
import { createTransaction } from '../transactions/transaction';
import type { AssignedStatement, PreviewRow } from './statementPreview';

type CategorizedRow = Pick<PreviewRow, 'transaction' | 'ruleId'>;

/** Converts a statement's rows to the transactions of the batch `batchId`. */
export async function categorizeRows(
  { account, statement }: AssignedStatement,
  batchId: string,
  categorize: Categorizer,
  reportProgress: ProgressReporter,
): Promise<CategorizedRow[]> {
  const rows: CategorizedRow[] = [];
  for (const { date, postedDate, amountCents, rawPayee, memo, fitId } of statement.rows) {
    if (rows.length % ROWS_PER_CHUNK === 0) {
      await reportProgress(rows.length / statement.rows.length);
    }
    const { payee, categoryId, tags, ruleId } = categorize({
      rawPayee,
      amountCents,
      accountType: account.type,
    });
    const transaction = createTransaction({
      id: `${batchId}:${rows.length}`,
      accountId: account.id,
      date,
      postedDate,
      amountCents,
      payee,
      rawPayee,
      categoryId,
      tags,
      note: memo,
      importBatchId: batchId,
      fitId,
    });
    rows.push({ transaction, ruleId });
  }
  return rows;
}
