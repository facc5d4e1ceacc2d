import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Matches text that a spreadsheet evaluates as a formula. A negative decimal is a number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)([\t\r]|\s*[=+\-@])/;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Formats the contents of a CSV file in which no cell runs as a spreadsheet formula. */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
