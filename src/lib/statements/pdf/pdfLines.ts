import { parseStatementAmount, type StatementAmount } from '../statementAmount';
import { collapseWhitespace } from '../statementWording';

/** Text with its horizontal extent, in points. */
export interface PdfSpan {
  text: string;
  left: number;
  right: number;
}

export interface PdfTextItem extends PdfSpan {
  /** The baseline, increasing toward the top of the page. */
  y: number;
  height: number;
}

/** A word, or an amount with its sign and currency. Its extent within a cell is an estimate. */
export interface PdfWord extends PdfSpan {
  amount: StatementAmount | null;
  isWholeCell: boolean;
}

export interface PdfLine {
  pageNumber: number;
  y: number;
  height: number;
  text: string;
  /** Runs of text between column gaps. There is at least one. */
  cells: PdfSpan[];
  words: PdfWord[];
}

const BASELINE_TOLERANCE = 2.5;
/** Half of a generous line height, as a multiple of the font size. */
const RAISED_CELL_OFFSET = 0.85;
/** Gaps between items, as multiples of the font size. */
const WORD_GAP = 0.12;
const CELL_GAP = 0.75;
const SIGN_GAP = 2;
const MAXIMUM_CELL_LENGTH = 300;
const WORD_PATTERN =
  /((?:^[-−–+] |[-−–+] (?=[$€£])|[-−–+])?\(?(?:[$€£] ?)?[-−(]?[\d,.']{0,20}([.,])\d\d\)?(?: ?(?:CR|DR|€)|[-−+]| -$)?)[*†⧫♦]?(?= |$)|\S+/gi;

function groupByBaseline(items: readonly PdfTextItem[]): PdfTextItem[][] {
  const rows: PdfTextItem[][] = [];
  for (const item of [...items].sort((first, second) => second.y - first.y)) {
    const row = rows.at(-1);
    if (row && row[0].y - item.y <= BASELINE_TOLERANCE) row.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

/** Tests whether `upperRow` is the first line of a wrapped cell beside the centred `lowerRow`. */
function isRaisedCell(upperRow: readonly PdfTextItem[], lowerRow: readonly PdfTextItem[]): boolean {
  const [{ left, y, height }] = upperRow;
  const upperSpan = { text: '', left, right: upperRow[upperRow.length - 1].right };
  return (
    y - lowerRow[0].y < height * RAISED_CELL_OFFSET &&
    lowerRow[0].left < left &&
    lowerRow[lowerRow.length - 1].left > left &&
    !lowerRow.some((item) => overlapsHorizontally(item, upperSpan))
  );
}

function lowerRaisedCells(rows: readonly PdfTextItem[][]): PdfTextItem[] {
  return rows.flatMap((row, index) => {
    const nextRow = rows.at(index + 1);
    return nextRow && isRaisedCell(row, nextRow)
      ? row.map((item) => ({ ...item, y: nextRow[0].y }))
      : row;
  });
}

/** Tests for an amount and its sign that are typeset apart, such as `25.00` and `CR`. */
function isDetachedSign(leftText: string, rightText: string): boolean {
  return (
    (/^(?:CR|DR|-)$/i.test(rightText) && /\.\d\d$/.test(leftText)) ||
    (/^[-−+]? ?\$?$/.test(leftText) && /^\$?[\d,]*\.\d\d/.test(rightText))
  );
}

function mergeIntoCells(items: readonly PdfTextItem[]): PdfSpan[] {
  const cells: PdfSpan[] = [];
  items.forEach(({ text, left, right, height }, index) => {
    const cell = cells.at(-1);
    // Some generators imitate bold type by drawing the text twice.
    if (cell && items[index - 1].text === text && left - items[index - 1].left < 1) return;
    const gap = cell ? (left - cell.right) / height : Infinity;
    if (cell && gap < (isDetachedSign(cell.text, text) ? SIGN_GAP : CELL_GAP)) {
      cell.text += Math.abs(gap) < WORD_GAP ? text : ` ${text}`;
      cell.right = right;
    } else {
      cells.push({ text, left, right });
    }
  });
  return cells.map((cell) => ({
    ...cell,
    text: collapseWhitespace(cell.text.slice(0, MAXIMUM_CELL_LENGTH).replace(/\.{3,}/g, ' ')),
  }));
}

function splitIntoWords({ text, left, right }: PdfSpan): PdfWord[] {
  const characterWidth = (right - left) / text.length;
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    text: match[0],
    isWholeCell: match[0] === text,
    left: left + match.index * characterWidth,
    right: left + (match.index + match[0].length) * characterWidth,
    amount: match[1] ? parseStatementAmount(match[1], match[2] === ',' ? ',' : '.') : null,
  }));
}

export function joinSpans(spans: readonly PdfSpan[]): string {
  return spans.map(({ text }) => text).join(' ');
}

export function overlapsHorizontally(first: PdfSpan, second: PdfSpan): boolean {
  return first.left < second.right && second.left < first.right;
}

/** Tests whether two lines are on one page, at most `fontSizeCount` font sizes apart. */
export function areLinesWithin(first: PdfLine, second: PdfLine, fontSizeCount: number): boolean {
  const distance = Math.abs(first.y - second.y) / Math.max(first.height, second.height);
  return first.pageNumber === second.pageNumber && distance <= fontSizeCount;
}

/** Arranges the text items of a page, which may be stored in any order, into lines. */
export function buildPdfLines(items: readonly PdfTextItem[], pageNumber: number): PdfLine[] {
  return groupByBaseline(lowerRaisedCells(groupByBaseline(items))).map((row) => {
    const cells = mergeIntoCells(row);
    const words = cells.flatMap(splitIntoWords).filter(({ text }) => text !== '$');
    return { pageNumber, y: row[0].y, height: row[0].height, text: joinSpans(cells), cells, words };
  });
}
