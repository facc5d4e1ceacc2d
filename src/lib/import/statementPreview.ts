import type { Account } from '../accounts/account';
import type { CsvMapping } from '../statements/csv/csvMapping';
import type { ParsedStatement, UnparsedLine } from '../statements/parsedStatement';
import type { Transaction } from '../transactions/transaction';
import type { ImportBatch } from './importBatch';

/** One statement of a picked file, with the account that it goes into. */
export interface AssignedStatement extends Pick<ImportBatch, 'fileName' | 'format' | 'originKey'> {
  /** Unique among the picked files. */
  key: string;
  fileId: string;
  account: Account;
  statement: ParsedStatement;
  csvMapping: CsvMapping | null;
  unparsedLines: UnparsedLine[];
  hasEncodingErrors: boolean;
}

/** What the user decided about a row. An absent field keeps the proposal. */
export interface RowChoice {
  isIncluded?: boolean;
  isTransferDeclined?: boolean;
}

export interface PreviewRow extends RowChoice {
  /** The index in the statement's `rows`. */
  rowIndex: number;
  transaction: Transaction;
  /** The learned merchant rule that categorized the row. */
  ruleId: string | null;
  duplicateOf: Transaction | null;
  transferPeer: Transaction | null;
}

export interface StatementPreview {
  source: AssignedStatement;
  batchId: string;
  rows: PreviewRow[];
  /** The account's balance at the statement's end, before the import; `null` when it is unknown. */
  ledgerEndCents: number | null;
  /** The account's transaction count when the preview was made. Another count makes it stale. */
  storedCount: number;
}

export interface RowCounts {
  includedCount: number;
  duplicateCount: number;
  skippedDuplicateCount: number;
  transferCount: number;
  uncategorizedCount: number;
}

export function isRowIncluded({ isIncluded, duplicateOf }: PreviewRow): boolean {
  return isIncluded ?? duplicateOf === null;
}

function isSkippedDuplicate(row: PreviewRow): boolean {
  return row.duplicateOf !== null && !isRowIncluded(row);
}

export function isAcceptedTransfer(row: PreviewRow): boolean {
  return row.transferPeer !== null && !row.isTransferDeclined && isRowIncluded(row);
}

export function countRows(rows: readonly PreviewRow[]): RowCounts {
  const includedRows = rows.filter(isRowIncluded);
  return {
    includedCount: includedRows.length,
    duplicateCount: rows.filter(({ duplicateOf }) => duplicateOf).length,
    skippedDuplicateCount: rows.filter(isSkippedDuplicate).length,
    transferCount: rows.filter(isAcceptedTransfer).length,
    uncategorizedCount: includedRows.filter(
      (row) => row.transaction.categoryId === null && !isAcceptedTransfer(row),
    ).length,
  };
}

export function applyRowChoice(
  preview: StatementPreview,
  rowIndex: number,
  choice: RowChoice,
): StatementPreview {
  const rows = preview.rows.map((row, index) => (index === rowIndex ? { ...row, ...choice } : row));
  return { ...preview, rows };
}

/** Carries the user's choices from an earlier preview of the same statement over to `preview`. */
export function copyRowChoices(
  earlierPreview: StatementPreview,
  preview: StatementPreview,
): StatementPreview {
  const rows = preview.rows.map((row, index) => {
    const { isIncluded, isTransferDeclined }: RowChoice = earlierPreview.rows.at(index) ?? {};
    return { ...row, isIncluded, isTransferDeclined };
  });
  return { ...preview, rows };
}
