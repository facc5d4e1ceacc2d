import type { CsvColumns, CsvMapping } from '../statements/csv/csvMapping';

/** A file has either one amount column or debit and credit columns. */
const CLEARED_COLUMNS: Partial<Record<keyof CsvColumns, Partial<CsvColumns>>> = {
  amount: { debit: null, credit: null },
  debit: { amount: null },
  credit: { amount: null },
};

export function setMappingColumn(
  mapping: CsvMapping,
  role: keyof CsvColumns,
  columnIndex: number | null,
): CsvMapping {
  const clearedColumns = columnIndex === null ? {} : CLEARED_COLUMNS[role];
  return { ...mapping, columns: { ...mapping.columns, ...clearedColumns, [role]: columnIndex } };
}
