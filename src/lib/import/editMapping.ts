import type { CsvColumns, CsvMapping } from '../statements/csv/csvMapping';
import { getCsvLayout, type ImportFile } from './importFile';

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

function haveSameLayoutAndAccount(first: ImportFile, second: ImportFile): boolean {
  return (
    getCsvLayout(first)?.mapping.layoutSignature ===
      getCsvLayout(second)?.mapping.layoutSignature &&
    first.destinations.find(Boolean)?.account.id === second.destinations.find(Boolean)?.account.id
  );
}

/** Confirms the mapping of `confirmedFile`, and gives it to the account's other files of its layout. */
export function confirmFileMapping(
  files: readonly ImportFile[],
  confirmedFile: ImportFile,
): ImportFile[] {
  const csvMapping = getCsvLayout(confirmedFile)?.mapping;
  return files.map((file) => {
    if (file.id === confirmedFile.id) return { ...file, isMappingConfirmed: true };
    if (file.isMappingConfirmed || !haveSameLayoutAndAccount(file, confirmedFile)) return file;
    return { ...file, overrides: { ...file.overrides, csvMapping } };
  });
}
