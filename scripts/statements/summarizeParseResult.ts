import { max, min, sum } from 'd3-array';

import type { CsvLayout } from '@/lib/statements/csv/csvMapping';
import type { StatementRow, UnparsedLine } from '@/lib/statements/parsedStatement';
import type { ParseStatementResult } from '@/lib/statements/parseStatementFile';
import type { StatementErrorCode } from '@/lib/statements/statementError';

/** The output of `npm run parse-statement`, described in docs/statement-formats.md. */
interface ParseSummary {
  transactionCount: number;
  totalCents: number;
  firstDate: string | null;
  lastDate: string | null;
  startBalanceCents?: number;
  endBalanceCents?: number;
  balanceDifferenceCents?: number;
  positionCount?: number;
  statementCount?: number;
  pendingCount?: number;
  error?: StatementErrorCode;
  ambiguousParts?: CsvLayout['ambiguousParts'];
  hasEncodingErrors?: boolean;
  unparsedLines?: UnparsedLine[];
  transactions: StatementRow[];
}

function summarizeRows(rows: StatementRow[]): ParseSummary {
  return {
    transactionCount: rows.length,
    totalCents: sum(rows, ({ amountCents }) => amountCents),
    firstDate: min(rows, ({ date }) => date) ?? null,
    lastDate: max(rows, ({ date }) => date) ?? null,
    transactions: rows,
  };
}

/** Totals `result` over its accounts. Balances are given for a file of one account. */
export function summarizeParseResult(result: ParseStatementResult): ParseSummary {
  if (result.status === 'failed') return { ...summarizeRows([]), error: result.error };
  if (result.status === 'needsMapping') {
    return { ...summarizeRows([]), error: 'unreadable', ambiguousParts: ['columns'] };
  }
  const { statements } = result;
  const { transactions, ...totals } = summarizeRows(statements.flatMap(({ rows }) => rows));
  const onlyStatement = statements.length === 1 ? statements[0] : undefined;
  const startBalanceCents = onlyStatement?.startBalance?.amountCents;
  const endBalanceCents = onlyStatement?.endBalance?.amountCents;
  const hasBalances = startBalanceCents !== undefined && endBalanceCents !== undefined;
  return {
    ...totals,
    startBalanceCents,
    endBalanceCents,
    balanceDifferenceCents: hasBalances
      ? endBalanceCents - startBalanceCents - totals.totalCents
      : undefined,
    positionCount: sum(statements, ({ positions }) => positions.length),
    statementCount: statements.length,
    pendingCount: sum(statements, ({ pendingCount }) => pendingCount),
    ambiguousParts: result.csvLayout?.ambiguousParts,
    hasEncodingErrors: result.hasEncodingErrors,
    unparsedLines: result.unparsedLines,
    transactions,
  };
}
