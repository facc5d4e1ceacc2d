import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { sum } from 'd3-array';

import type { Account } from '@/lib/accounts/account';
import { MAXIMUM_AMOUNT_CENTS } from '@/lib/money/cents';

import type { CsvLayout, CsvMapping, TextEncoding } from './csv/csvMapping';
import { parseCsv } from './csv/parseCsv';
import { isOfxText, parseOfx } from './ofx/parseOfx';
import type { ParsedStatement, StatementContent } from './parsedStatement';
import { isPdfFile, parsePdf } from './pdf/parsePdf';
import { assertNotCancelled, createProgressReporter, type ProgressOptions } from './progress';
import {
  assertRowCount,
  STATEMENT_LIMITS,
  StatementError,
  type StatementErrorCode,
} from './statementError';

export interface ParseStatementOptions extends ProgressOptions {
  /** Type of the destination account. It selects the sign convention of a CSV or PDF file. */
  accountType: Account['type'];
  password?: string;
  /** Applies to text without a byte order mark. Defaults to that of `csvMapping`, then UTF-8. */
  encoding?: TextEncoding;
  /** Replaces the proposed mapping if its `layoutSignature` equals the file's. */
  csvMapping?: CsvMapping;
}

export interface ParsedStatementFile extends StatementContent {
  status: 'parsed';
  /** `ofx` includes QFX and QBO, which have the same content. */
  format: 'ofx' | 'csv' | 'pdf';
  csvLayout: CsvLayout | null;
  /** A payee has characters that are invalid in the encoding; `windows-1252` may read them. */
  hasEncodingErrors: boolean;
}

export type ParseStatementResult =
  | ParsedStatementFile
  /** A table whose mapping gives no dates or no amounts. */
  | { status: 'needsMapping'; csvLayout: CsvLayout }
  | { status: 'failed'; error: StatementErrorCode; cause?: unknown };

function exceedsAmountLimit({ rows, startBalance, endBalance }: ParsedStatement): boolean {
  return [...rows, startBalance, endBalance].some(
    (item) => item !== null && Math.abs(item.amountCents) > MAXIMUM_AMOUNT_CENTS,
  );
}

function createParsedFile(
  format: ParsedStatementFile['format'],
  content: StatementContent,
  csvLayout: CsvLayout | null = null,
): ParsedStatementFile {
  const { statements } = content;
  assertRowCount(sum(statements, ({ rows }) => rows.length));
  if (statements.some(exceedsAmountLimit)) throw new StatementError('amountTooLarge');
  const hasEncodingErrors =
    format !== 'pdf' &&
    statements.some(({ rows }) => rows.some(({ rawPayee }) => rawPayee.includes('\uFFFD')));
  return { status: 'parsed', format, ...content, csvLayout, hasEncodingErrors };
}

async function parseBytes(
  bytes: Uint8Array,
  options: ParseStatementOptions,
): Promise<ParseStatementResult> {
  const reportProgress = createProgressReporter(options);
  if (isPdfFile(bytes)) {
    return createParsedFile('pdf', await parsePdf(bytes, options, reportProgress));
  }

  const encoding = options.encoding ?? options.csvMapping?.encoding ?? 'utf-8';
  const text = legacyHookDecode(bytes, encoding);
  if (isOfxText(text)) return createParsedFile('ofx', await parseOfx(text, reportProgress));

  const { csvLayout, content } = await parseCsv(text, { ...options, encoding }, reportProgress);
  if (!content) return { status: 'needsMapping', csvLayout };
  return createParsedFile('csv', content, csvLayout);
}

/** Parses an OFX, QFX, QBO, CSV or PDF statement, detected from its content. It never rejects. */
export async function parseStatementFile(
  bytes: Uint8Array,
  options: ParseStatementOptions,
): Promise<ParseStatementResult> {
  try {
    assertNotCancelled(options.signal);
    if (bytes.length > STATEMENT_LIMITS.byteCount) throw new StatementError('fileTooLarge');
    const result = await parseBytes(bytes, options);
    options.onProgress?.(1);
    return result;
  } catch (error) {
    if (error instanceof StatementError) return { status: 'failed', error: error.code };
    return { status: 'failed', error: 'unreadable', cause: error };
  }
}
