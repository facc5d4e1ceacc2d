import { sort } from 'd3-array';

import type { Account } from '../accounts/account';
import type { CsvLayout, CsvMapping } from '../statements/csv/csvMapping';
import { createStatement, type ParsedStatement } from '../statements/parsedStatement';
import type { ParseStatementOptions, ParseStatementResult } from '../statements/parseStatementFile';
import type { StatementErrorCode } from '../statements/statementError';
import { getStatementPeriod } from './statementCoverage';
import type { AssignedStatement } from './statementPreview';

/** An account, with what its earlier imports left to go by. */
export interface ImportDestination {
  account: Account;
  csvMapping: CsvMapping | undefined;
  originKeys: string[];
}

export type ParserOverrides = Pick<ParseStatementOptions, 'password' | 'encoding' | 'csvMapping'>;

/** A picked file. It exists only in memory. */
export interface ImportFile {
  id: string;
  name: string;
  /** `null` when the file was too large to read, or reading it failed. */
  bytes: Uint8Array | null;
  /** The user's answers, which take precedence over what the account remembers. */
  overrides: ParserOverrides;
  /** One per statement; `null` leaves that statement out. */
  destinations: (ImportDestination | null)[];
  isMappingConfirmed: boolean;
  result: ParseStatementResult;
  /** The serialized parser options that gave `result`; `null` before the first parse. */
  parsedOptionsKey: string | null;
}

/** @param error - The result until parsing replaces it, which never happens without `bytes`. */
export function createImportFile(
  id: string,
  name: string,
  bytes: Uint8Array | null,
  error: StatementErrorCode = 'unreadable',
): ImportFile {
  return {
    id,
    name,
    bytes,
    overrides: {},
    destinations: [],
    isMappingConfirmed: false,
    result: { status: 'failed', error },
    parsedOptionsKey: null,
  };
}

/** A table without a mapping counts as one statement, since its account may remember a mapping. */
export function listStatements({ result }: ImportFile): ParsedStatement[] {
  if (result.status === 'failed') return [];
  return result.status === 'parsed' ? result.statements : [createStatement({})];
}

export function getStatementKey(file: ImportFile, statementIndex: number): string {
  return `${file.id}:${statementIndex}`;
}

export function getCsvLayout({ result }: ImportFile): CsvLayout | null {
  return result.status === 'failed' ? null : result.csvLayout;
}

/** Identifies the bank account that a statement names, or else the CSV layout of its file. */
export function getOriginKey(file: ImportFile, statement: ParsedStatement): string | null {
  const { accountLabel, accountType, currency } = statement;
  const name = accountLabel ?? getCsvLayout(file)?.mapping.layoutSignature;
  return name === undefined ? null : JSON.stringify([name, accountType, currency]);
}

export function isLocked({ result }: ImportFile): boolean {
  return result.status === 'failed' && ['passwordRequired', 'wrongPassword'].includes(result.error);
}

export function hasMappingQuestions(file: ImportFile): boolean {
  const layout = getCsvLayout(file);
  if (!layout || !file.destinations.some(Boolean)) return false;
  if (file.result.status === 'needsMapping') return true;
  return layout.ambiguousParts.length > 0 && !file.isMappingConfirmed;
}

/** Lists the statements that have an account, in date order. */
export function listAssignedStatements(files: readonly ImportFile[]): AssignedStatement[] {
  const assignedStatements = files.flatMap((file) => {
    const { result } = file;
    if (result.status !== 'parsed') return [];
    return result.statements.flatMap((statement, index) => {
      const destination = file.destinations[index];
      if (!destination) return [];
      return {
        key: getStatementKey(file, index),
        fileId: file.id,
        fileName: file.name,
        format: result.format,
        originKey: getOriginKey(file, statement),
        account: destination.account,
        statement,
        csvMapping: result.csvLayout?.mapping ?? null,
        unparsedLines: result.unparsedLines,
        hasEncodingErrors: result.hasEncodingErrors,
      };
    });
  });
  return sort(assignedStatements, ({ statement }) => getStatementPeriod(statement)?.startDate);
}

/** Names each failed file, and each statement whose key is not in `committedKeys`. */
export function listOmittedNames(
  files: readonly ImportFile[],
  committedKeys: readonly string[],
): string[] {
  return files.flatMap((file) => {
    if (file.result.status === 'failed') return [file.name];
    return listStatements(file)
      .filter((_, index) => !committedKeys.includes(getStatementKey(file, index)))
      .map(({ accountLabel }) => (accountLabel ? `${file.name} (${accountLabel})` : file.name));
  });
}
