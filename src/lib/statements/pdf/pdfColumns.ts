import { greatest } from 'd3-array';

import {
  areLinesWithin,
  joinSpans,
  overlapsHorizontally,
  type PdfLine,
  type PdfSpan,
  type PdfWord,
} from './pdfLines';

/** `other` is a number that is not money moved, such as a quantity, a price or a reward. */
export type ColumnRole = 'amount' | 'debit' | 'credit' | 'balance' | 'other';

export interface TableHeader {
  numberColumns: (PdfSpan & { role: ColumnRole })[];
  hasDescription: boolean;
  text: string;
}

export interface AssignedAmount {
  word: PdfWord;
  role: ColumnRole;
}

/** Lines of a wrapped header are at most this many font sizes from the one with the date label. */
const HEADER_LINE_SPACING = 1.45;
/** Greatest gap, in points, between a left-aligned header and a right-aligned amount. */
const MAXIMUM_HEADER_GAP = 60;
const DATE_HEADER_PATTERN =
  /^(?:(?:trans(?:action)?|tran|txn|post(?:ed|ing)?|effective|eff|sale|trade|settle(?:ment)?|value|process|activity)\.? ?)?date\b|^(?:trans?\.?|post(?:ed)?)$/i;
const DESCRIPTION_HEADER_PATTERN = /description|details|merchant|payee|particulars|narrative/i;
const DEBIT_HEADER_PATTERN = /debit|withdrawal|subtract|charges|purchases|\bout\b|\bchecks\b/i;
const CREDIT_HEADER_PATTERN = /credit|deposit|addition|added|(?:^|paid |money )in\b|receipts/i;
const OTHER_NUMBER_HEADER_PATTERN =
  /quantity|shares|units|price|\bfees?\b|commission|daily cash|cash ?back|points|reward|foreign|finance|^principal|^interest$|escrow/i;

function classifyHeaderCell(text: string, headerText: string): ColumnRole | null {
  if (DESCRIPTION_HEADER_PATTERN.test(text) || DATE_HEADER_PATTERN.test(text)) return null;
  if (/balance/i.test(text)) return 'balance';
  if (OTHER_NUMBER_HEADER_PATTERN.test(text)) {
    return 'other';
  }
  const isDebit = DEBIT_HEADER_PATTERN.test(text);
  const isCredit = CREDIT_HEADER_PATTERN.test(text);
  if (isDebit !== isCredit) return isDebit ? 'debit' : 'credit';
  // Payments are the outflows beside deposits, and the inflows beside charges.
  if (/^payments?$/i.test(text)) return CREDIT_HEADER_PATTERN.test(headerText) ? 'debit' : 'credit';
  return isDebit || /amount|^total$/i.test(text) ? 'amount' : null;
}

function isLabelLine({ words }: PdfLine): boolean {
  return !words.some(({ amount }) => amount) && !/^\d/.test(words.at(0)?.text ?? '');
}

/** Joins each cell of the line at `index` with the cells wrapped directly above and below it. */
function readWrappedCells(lines: readonly PdfLine[], index: number): PdfSpan[] {
  const headerLines = lines
    .slice(Math.max(0, index - 1), index + 2)
    .filter(
      (line) =>
        line === lines[index] ||
        (isLabelLine(line) &&
          areLinesWithin(line, lines[index], HEADER_LINE_SPACING) &&
          (line.cells.length > 1 || line.cells[0].left > lines[index].cells[0].right)),
    );
  const columns: PdfSpan[] = [];
  for (const cell of headerLines.flatMap(({ cells }) => cells)) {
    const column = columns.find((other) => overlapsHorizontally(other, cell));
    if (column) {
      column.text = joinSpans([column, cell]);
      column.left = Math.min(column.left, cell.left);
      column.right = Math.max(column.right, cell.right);
    } else {
      columns.push({ ...cell });
    }
  }
  return columns;
}

/** Reads the line at `index` as the header of a table with a date column and a number column. */
export function readTableHeader(lines: readonly PdfLine[], index: number): TableHeader | null {
  const line = lines[index];
  const dateIndex = line.cells.findIndex(({ text }) => DATE_HEADER_PATTERN.test(text));
  // A sidebar can put numbers on the line of a header, but only after its columns.
  if (dateIndex < 0 || /\d/.test(joinSpans(line.cells.slice(0, dateIndex + 2)))) return null;
  const cells = readWrappedCells(lines, index);
  const headerText = joinSpans(cells);
  const numberColumns = cells.flatMap((cell) => {
    const role = classifyHeaderCell(cell.text, headerText);
    return role ? [{ ...cell, role }] : [];
  });
  if (numberColumns.length === 0) return null;
  return {
    text: headerText,
    numberColumns,
    hasDescription: DESCRIPTION_HEADER_PATTERN.test(headerText),
  };
}

export function isMovementRole(role: ColumnRole): boolean {
  return role !== 'balance' && role !== 'other';
}

/** Finds the header above `word` or, for a right-aligned amount, the nearest one to its left. */
function findColumnRole(word: PdfWord, { numberColumns }: TableHeader): ColumnRole | undefined {
  const columns = numberColumns.filter(
    (column) =>
      overlapsHorizontally(word, column) ||
      (word.isWholeCell &&
        column.left < word.left &&
        word.left - column.right <= MAXIMUM_HEADER_GAP),
  );
  return greatest(
    columns,
    ({ left, right }) => Math.min(right, word.right) - Math.max(left, word.left),
  )?.role;
}

/** Assigns amounts to the columns above them. An amount under no column is part of the text. */
export function assignAmountsByHeader(
  words: readonly PdfWord[],
  header: TableHeader | null,
): AssignedAmount[] {
  return words.flatMap((word) => {
    const role = word.amount && header && findColumnRole(word, header);
    return role ? [{ word, role }] : [];
  });
}

/** Without a header, the amounts that end a row are its amount and then its running balance. */
export function assignTrailingAmounts(
  words: readonly PdfWord[],
  isDebt: boolean,
): AssignedAmount[] {
  const [lastWord, previousWord] = [words.at(-1), words.at(-2)];
  if (!lastWord?.amount) return [];
  if (isDebt || !previousWord?.amount) return [{ word: lastWord, role: 'amount' }];
  return [
    { word: previousWord, role: 'amount' },
    { word: lastWord, role: 'balance' },
  ];
}
