import type { Account } from '@/lib/accounts/account';

import {
  createStatement,
  isDebtStatement,
  type ParsedStatement,
  type StatementContent,
  type UnparsedLine,
  type UnparsedReason,
} from '../parsedStatement';
import { splitProgress, type ProgressReporter } from '../progress';
import { StatementError } from '../statementError';
import { extractPdfLines } from './extractPdfLines';
import { readPdfCalendar, type PdfCalendar } from './pdfDates';
import type { PdfLine } from './pdfLines';
import type { PdfRow } from './pdfRows';
import { reconcilePdfAccount } from './reconcilePdfAccount';
import { scanPdfAccounts } from './scanPdfAccounts';
import type { PdfAccount } from './scanState';
import type { CompleteRow } from './signPdfRows';

/** PDF readers accept the signature anywhere in this many leading bytes. */
const SIGNATURE_SEARCH_LENGTH = 1024;
/** The share of the progress that text extraction takes; reading the lines takes the rest. */
const EXTRACTION_PROGRESS_SHARE = 0.8;

export function isPdfFile(bytes: Uint8Array): boolean {
  return /%PDF-\d/.test(String.fromCharCode(...bytes.subarray(0, SIGNATURE_SEARCH_LENGTH)));
}

/** Tests for the terms that a card statement prints on its first page. */
function isCardStatement(lines: readonly PdfLine[]): boolean {
  const text = lines.flatMap((line) => (line.pageNumber === 1 ? line.text : [])).join(' ');
  return (
    /minimum payment/i.test(text) &&
    /credit (?:limit|line|access line)/i.test(text) &&
    !/checking|share draft|savings account/i.test(text)
  );
}

function isCompleteRow(row: PdfRow): row is CompleteRow {
  return row.date !== null && row.amount !== null;
}

function createUnparsedLine(
  { line, date, description }: PdfRow,
  reason: UnparsedReason,
  amountCents: number | null = null,
): UnparsedLine {
  const location = { unit: 'page', number: line.pageNumber } as const;
  return { reason, text: line.text, location, date, amountCents, rawPayee: description.text };
}

function convertAccount(
  { label, rows, balances }: PdfAccount,
  { period, closingDate }: PdfCalendar,
  isDebt: boolean,
): { statement: ParsedStatement; unparsedLines: UnparsedLine[]; isBalanced: boolean } {
  // Card statements print a row of 0.00 for each kind of interest that they did not charge.
  const postedRows = rows.filter(
    ({ section, amount }) => section.type !== 'pending' && amount?.magnitudeCents !== 0,
  );
  const { transactions, excludedTransactions, startCents, endCents, isBalanced } =
    reconcilePdfAccount(postedRows.filter(isCompleteRow), balances, isDebt);
  const statement = createStatement({
    accountLabel: label,
    period,
    startBalance:
      startCents === null ? null : { amountCents: startCents, date: period?.startDate ?? null },
    endBalance: endCents === null ? null : { amountCents: endCents, date: closingDate },
    rows: [...transactions.values()],
    pendingCount: rows.filter(({ section }) => section.type === 'pending').length,
  });
  const unparsedLines = [
    ...postedRows
      .filter((row) => !isCompleteRow(row))
      .map((row) => createUnparsedLine(row, row.date === null ? 'invalidDate' : 'invalidAmount')),
    ...excludedTransactions.map(([row, { amountCents }]) =>
      createUnparsedLine(row, 'excludedByBalance', amountCents),
    ),
  ];
  return { statement, unparsedLines, isBalanced };
}

export async function parsePdf(
  bytes: Uint8Array,
  { accountType, password }: { accountType: Account['type']; password?: string },
  reportProgress: ProgressReporter,
): Promise<StatementContent> {
  const [reportExtraction, reportScan] = splitProgress(reportProgress, EXTRACTION_PROGRESS_SHARE);
  const lines = await extractPdfLines(bytes, password, reportExtraction);
  if (lines.length === 0) throw new StatementError('noTextLayer');

  const statedType = isCardStatement(lines) ? 'creditCard' : null;
  const isDebt = isDebtStatement(statedType ?? accountType);
  const calendar = readPdfCalendar(lines);
  const accounts = await scanPdfAccounts(lines, calendar, isDebt, reportScan);
  const results = accounts.map((account) => convertAccount(account, calendar, isDebt));
  // Without rows, only equal start and end balances show that the document is a statement.
  if (!results.some(({ statement, isBalanced }) => isBalanced || statement.rows.length > 0)) {
    throw new StatementError('unreadable');
  }
  return {
    statements: results.map(({ statement }) => ({ ...statement, accountType: statedType })),
    unparsedLines: results.flatMap(({ unparsedLines }) => unparsedLines),
  };
}
