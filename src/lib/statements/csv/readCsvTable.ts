import { greatest, max, min, range } from 'd3-array';

import { ROWS_PER_CHUNK, type ProgressReporter } from '../progress';
import { isAmountText } from '../statementAmount';
import { isDateText } from '../statementDate';
import { assertRowCount, StatementError } from '../statementError';
import { classifyBalanceLabel } from '../statementWording';
import { isHeaderRow } from './columnHeaders';
import { getCell, tokenizeCsv, type CsvRecord } from './tokenizeCsv';

export interface CsvTable {
  /** One per column; empty strings in a file without a header row. */
  headers: string[];
  /** Title and summary records above the header row. */
  preamble: CsvRecord[];
  records: CsvRecord[];
  /** Cells of the first records that have a date and a number. */
  sampleRows: string[][];
  layoutSignature: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const DETECTION_LENGTH = 100_000;
const DETECTION_RECORD_COUNT = 500;
const SAMPLE_ROW_COUNT = 200;
const MAXIMUM_COLUMN_COUNT = 200;

/** Tests for a date and a number in different cells, in a row that is not a stated balance. */
function resemblesTransaction(cells: readonly string[]): boolean {
  if (cells.length < 2 || cells.length > MAXIMUM_COLUMN_COUNT) return false;
  const dateIndex = cells.findIndex(isDateText);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && isAmountText(cell)) &&
    !cells.some(classifyBalanceLabel)
  );
}

/** Finds a row of known headers or, failing that, a row of labels above the first transaction. */
function findHeaderIndex(rows: readonly string[][]): number {
  const knownIndex = rows.findIndex(
    (cells) => cells.length <= MAXIMUM_COLUMN_COUNT && isHeaderRow(cells),
  );
  if (knownIndex >= 0) return knownIndex;
  const firstIndex = rows.findIndex(resemblesTransaction);
  if (firstIndex < 0) return -1;
  const valueCount = rows[firstIndex].filter(Boolean).length;
  return rows
    .slice(0, firstIndex)
    .findLastIndex(
      (cells) =>
        cells.filter(Boolean).length >= Math.max(2, valueCount - 1) &&
        !cells.some((cell) => isDateText(cell) || isAmountText(cell)),
    );
}

interface TableLocation {
  delimiter: string;
  /** -1 in a file without a header row. */
  headerIndex: number;
  sampleRows: string[][];
}

function locateTable(text: string, delimiter: string): TableLocation {
  const rows: string[][] = [];
  for (const { cells } of tokenizeCsv(text.slice(0, DETECTION_LENGTH), delimiter)) {
    if (rows.push(cells) === DETECTION_RECORD_COUNT) break;
  }
  const headerIndex = findHeaderIndex(rows);
  const bodyRows = rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
  return { delimiter, headerIndex, sampleRows: bodyRows.filter(resemblesTransaction) };
}

function scoreLocation({ headerIndex, sampleRows }: TableLocation): number {
  return sampleRows.length + Number(headerIndex >= 0);
}

/** Uses only ASCII letters, so that a change of encoding keeps the signature. */
function createLayoutSignature(headers: string[], firstRow: string[] = []): string {
  const dateIndex = firstRow.findIndex(isDateText);
  // A mapping for ISO dates or month names has a date order that nobody confirmed.
  const dateStyle = /^\d\d?[-/.] ?\d/.test(getCell(firstRow, dateIndex)) ? 'numeric' : 'explicit';
  if (headers.some(Boolean)) {
    return [
      dateStyle,
      ...headers.map((header) => header.replace(/[^a-z]/gi, '').toLowerCase()),
    ].join('|');
  }
  const textIndex = firstRow.findIndex((cell) => /[a-z]{3}/i.test(cell) && !isDateText(cell));
  return `${dateStyle}|columns:${headers.length}|date:${dateIndex}|text:${textIndex}`;
}

/** Detects the delimiter and the header row of `text`, and reads all of its records. */
export async function readCsvTable(
  text: string,
  reportProgress: ProgressReporter,
): Promise<CsvTable> {
  const delimiters = DELIMITERS.filter((delimiter) => text.includes(delimiter));
  const locations = delimiters.map((delimiter) => locateTable(text, delimiter));
  const location = greatest(locations, scoreLocation);
  if (!location || scoreLocation(location) === 0) throw new StatementError('unreadable');

  const allRecords: CsvRecord[] = [];
  for (const record of tokenizeCsv(text, location.delimiter)) {
    if (record.cells.length > MAXIMUM_COLUMN_COUNT) throw new StatementError('unreadable');
    if (allRecords.push(record) % ROWS_PER_CHUNK > 0) continue;
    // The margin allows for headers and summaries; the exact limit applies to the parsed rows.
    assertRowCount(allRecords.length - DETECTION_RECORD_COUNT);
    await reportProgress(record.endIndex / text.length);
  }

  const { headerIndex } = location;
  const records = allRecords.slice(headerIndex + 1);
  const sampleRows =
    location.sampleRows.length > 0
      ? location.sampleRows
      : records.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells);
  const headerCells = headerIndex < 0 ? [] : allRecords[headerIndex].cells;
  const rowLengths = sampleRows.map((cells) => cells.length);
  // Under a header row, a further column exists only if every row fills it.
  const rowLength = (headerIndex < 0 ? max(rowLengths) : min(rowLengths)) ?? 0;
  const columnCount = Math.max(headerCells.length, rowLength);
  const headers = range(columnCount).map((index) => getCell(headerCells, index));
  return {
    headers,
    preamble: allRecords.slice(0, Math.max(0, headerIndex)),
    records,
    sampleRows,
    layoutSignature: createLayoutSignature(headers, sampleRows[0]),
  };
}
