import { ROWS_PER_CHUNK, type ProgressReporter } from '../progress';
import { classifyBalanceLabel } from '../statementWording';
import { readPrintedBalances } from './pdfBalances';
import { readTableHeader } from './pdfColumns';
import type { PdfCalendar } from './pdfDates';
import { areLinesWithin, type PdfLine } from './pdfLines';
import { readDatedRows, readUndatedRow, type PdfRow } from './pdfRows';
import { classifySectionHeading, isCardHeading } from './pdfSections';
import {
  addBalance,
  addRows,
  createScanState,
  startTable,
  type PdfAccount,
  type ScanState,
} from './scanState';

/** A continuation line is at most this many font sizes below the previous line. */
const CONTINUATION_SPACING = 1.9;
const INDENT_TOLERANCE = 6;
const ACCOUNT_TITLE_PATTERN =
  /^(?=.{0,60}$).*\b(?:checking|savings|money market|certificate|share draft)\b/i;
const TOTAL_PATTERN = /\b(?:sub)?totals?\b/i;

/** Applies an indented line under a row: more description, its amount, or a row of the same day. */
function continueRow(state: ScanState, line: PdfLine): boolean {
  if (!state.openRow) return false;
  const { row, lastLine } = state.openRow;
  const { left, text } = line.cells[0];
  // Text to the right of the amounts is a sidebar, which does not interrupt the row.
  if (left > row.description.right && line.pageNumber === lastLine.pageNumber) return true;
  const dateCell = row.line.cells[0];
  const minimumLeft =
    row.dateSource === 'printed' ? Math.min(row.description.left, dateCell.right) : dateCell.left;
  if (left < minimumLeft - INDENT_TOLERANCE || (state.isDebt && isCardHeading(text))) return false;

  const nextRow = readUndatedRow(line, row, state);
  if (nextRow.amount && TOTAL_PATTERN.test(text)) return false;
  if (nextRow.amount && row.amount) {
    if (nextRow.description.text) addRows(state, [nextRow]);
    return true;
  }
  if (!areLinesWithin(line, lastLine, CONTINUATION_SPACING)) return false;
  row.description.text = `${row.description.text} ${nextRow.description.text}`.trim();
  row.runningBalance ??= nextRow.runningBalance;
  if (nextRow.amount) {
    Object.assign(row, { amount: nextRow.amount, amountRole: nextRow.amountRole });
  }
  state.openRow.lastLine = line;
  return true;
}

/** Applies a line that is neither a header, a balance nor part of a dated row. */
function scanTextLine(state: ScanState, line: PdfLine): void {
  const { text, left } = line.cells[0];
  const previousRow = state.account.rows.at(-1);
  const row = readUndatedRow(line, previousRow, state);
  // After a page break, a row can still share the date of the previous one.
  const isInTable =
    previousRow?.section === state.section &&
    Math.abs(left - previousRow.description.left) <= INDENT_TOLERANCE;
  if (row.amount) {
    const isTransaction = isInTable || row.dateSource === 'closingDate';
    if (isTransaction && !TOTAL_PATTERN.test(text)) addRows(state, [row]);
    return;
  }
  // A label with its amount beside it is a summary item, not a heading.
  if (line.words.some((word) => word.amount && word.left <= (line.cells.at(1)?.left ?? Infinity))) {
    return;
  }
  const section = classifySectionHeading(text, state.isDebt);
  // Bank statements repeat a neutral title on each page, in the middle of a signed section.
  const isPageTitle =
    !state.isDebt &&
    section?.type === 'posted' &&
    section.sign === null &&
    state.section.sign !== null &&
    previousRow?.section === state.section &&
    previousRow.line.pageNumber < line.pageNumber;
  if (section && !isPageTitle) state.section = section;
  if (ACCOUNT_TITLE_PATTERN.test(text)) state.accountTitle = text;
}

/** Tests for a transaction whose payee reads like a balance label, as `NEW BALANCE #12` does. */
function isMerchantRow({ amount, description }: PdfRow): boolean {
  return (
    amount !== null &&
    (/^new balance/i.test(description.text) || !classifyBalanceLabel(description.text))
  );
}

function scanLine(state: ScanState, lines: readonly PdfLine[], index: number): void {
  const line = lines[index];
  const header = readTableHeader(lines, index);
  if (header) {
    startTable(state, header);
    return;
  }
  const rows = readDatedRows(line, state);
  const balances = rows.some(isMerchantRow) ? [] : readPrintedBalances(lines, index);
  const isNewRow = rows.some(({ amount }) => amount) && state.openRow?.row.amount !== null;
  if (balances.length === 0 && !isNewRow && continueRow(state, line)) return;
  state.openRow = null;
  if (balances.length > 0) balances.forEach((balance) => addBalance(state, balance));
  else if (rows.length > 0) addRows(state, rows);
  else scanTextLine(state, line);
}

/** Reads `lines` from top to bottom, following the current table header and section heading. */
export async function scanPdfAccounts(
  lines: readonly PdfLine[],
  calendar: PdfCalendar,
  isDebt: boolean,
  reportProgress: ProgressReporter,
): Promise<PdfAccount[]> {
  const state = createScanState(calendar, isDebt);
  for (let index = 0; index < lines.length; index++) {
    scanLine(state, lines, index);
    if ((index + 1) % ROWS_PER_CHUNK === 0) await reportProgress(index / lines.length);
  }
  return state.accounts.filter(({ rows }, index) => index === 0 || rows.length > 0);
}
