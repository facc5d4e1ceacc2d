import { collapseWhitespace } from '../statementWording';

export interface CsvRecord {
  /** Trimmed cells, without the empty ones at the end. */
  cells: string[];
  /** One-based number of the record's first line. */
  lineNumber: number;
  /** Index of the record's end in the text, after line endings are normalized. */
  endIndex: number;
}

/** Matches what `cleanCell` may change beyond trimming. */
const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}|^[=']/;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;

/** Normalizes Unicode and spaces, and removes the `="…"` and `'` that make spreadsheets keep text. */
function cleanCell(cell: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(cell)) return cell.trim();
  const text = cell.normalize().replace(FULL_WIDTH_PATTERN, (run) => run.normalize('NFKC'));
  return collapseWhitespace(text).replace(/^="(.*)"$|^'(?=[-+\d][^']*$)/, '$1');
}

function findLineEnd(text: string, startIndex: number): number {
  const index = text.indexOf('\n', startIndex);
  return index < 0 ? text.length : index;
}

function skipSpaces(text: string, startIndex: number): number {
  let index = startIndex;
  while (text[index] === ' ') index++;
  return index;
}

function isCellEnd(text: string, index: number, delimiter: string): boolean {
  const character = text[skipSpaces(text, index)];
  return character === delimiter || character === '\n' || character === undefined;
}

/**
 * Returns the index of the quote that closes the cell opened at `openIndex`, or -1.
 *
 * A quote closes a cell only before a delimiter or a line ending. A cell with an unescaped quote
 * ends on its own line, so that one unbalanced quote cannot absorb the following rows.
 */
function findClosingQuote(
  text: string,
  openIndex: number,
  lineEndIndex: number,
  delimiter: string,
): number {
  let unescapedCount = 0;
  for (
    let index = text.indexOf('"', openIndex + 1);
    index >= 0;
    index = text.indexOf('"', index + 1)
  ) {
    if (unescapedCount > 0 && index > lineEndIndex) return -1;
    if (text[index + 1] === '"') {
      index++;
      // In `"for "rent"",` the pair is the end of the quotation and the end of the cell.
      if (unescapedCount % 2 === 1 && isCellEnd(text, index + 1, delimiter)) return index;
    } else if (isCellEnd(text, index + 1, delimiter)) {
      return index;
    } else {
      unescapedCount++;
    }
  }
  return -1;
}

function readRecord(
  text: string,
  startIndex: number,
  delimiter: string,
): { cells: string[]; endIndex: number } {
  let endIndex = findLineEnd(text, startIndex);
  const line = text.slice(startIndex, endIndex);
  if (!line.includes('"')) return { cells: line.split(delimiter), endIndex };

  const cells: string[] = [];
  for (let index = startIndex; index <= endIndex; index++) {
    const cellIndex = skipSpaces(text, index);
    if (text[cellIndex] !== '"') {
      while (index < endIndex && text[index] !== delimiter) index++;
      cells.push(text.slice(cellIndex, index));
      continue;
    }
    const closeIndex = findClosingQuote(text, cellIndex, endIndex, delimiter);
    if (closeIndex < 0) {
      return { cells: cells.concat(text.slice(cellIndex, endIndex).split(delimiter)), endIndex };
    }
    cells.push(text.slice(cellIndex + 1, closeIndex).replaceAll('""', '"'));
    index = skipSpaces(text, closeIndex + 1);
    if (index > endIndex) endIndex = findLineEnd(text, index);
  }
  return { cells, endIndex };
}

/** Yields the records of `text` that have any content. Line endings may be LF, CRLF or CR. */
export function* tokenizeCsv(text: string, delimiter: string): Generator<CsvRecord> {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  let lineNumber = 1;
  for (let index = 0; index < normalizedText.length; index++, lineNumber++) {
    if (normalizedText[index] === '\n') continue;
    const record = readRecord(normalizedText, index, delimiter);
    const cells = record.cells.map(cleanCell);
    while (cells.at(-1) === '') cells.pop();
    if (cells.length > 0) yield { cells, lineNumber, endIndex: record.endIndex };
    lineNumber += normalizedText.slice(index, record.endIndex).split('\n').length - 1;
    index = record.endIndex;
  }
}

/** Returns the cell at `columnIndex`, or an empty string for an unmapped or missing column. */
export function getCell(cells: readonly string[], columnIndex: number | null): string {
  return columnIndex === null ? '' : (cells[columnIndex] ?? '');
}
