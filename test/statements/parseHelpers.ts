import '../../scripts/statements/setUpPdfjsOnNode';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ParsedStatement } from '@/lib/statements/parsedStatement';
import {
  parseStatementFile,
  type ParsedStatementFile,
  type ParseStatementOptions,
  type ParseStatementResult,
} from '@/lib/statements/parseStatementFile';

export const STATEMENT_FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/statements');

type Content = string | Uint8Array;

/** A parsed file, its first statement, and the columns of that statement's rows. */
interface FirstStatement extends ParsedStatementFile, ParsedStatement {
  dates: string[];
  amounts: number[];
  payees: string[];
  balances: [startCents: number | undefined, endCents: number | undefined];
}

export function readStatementFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(STATEMENT_FIXTURE_DIRECTORY, fileName)));
}

/** Parses `content` for a checking account, unless `options` names another type. */
export function parseContent(
  content: Content,
  options: Partial<ParseStatementOptions> = {},
): Promise<ParseStatementResult> {
  const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
  return parseStatementFile(bytes, { accountType: 'checking', ...options });
}

export async function parseFirstStatement(
  content: Content,
  options: Partial<ParseStatementOptions> = {},
): Promise<FirstStatement> {
  const result = await parseContent(content, options);
  if (result.status !== 'parsed') {
    const cause = result.status === 'failed' ? result.cause : undefined;
    throw new Error(`Expected status parsed, received ${JSON.stringify(result)}`, { cause });
  }
  const [statement] = result.statements;
  return {
    ...result,
    ...statement,
    dates: statement.rows.map(({ date }) => date),
    amounts: statement.rows.map(({ amountCents }) => amountCents),
    payees: statement.rows.map(({ rawPayee }) => rawPayee),
    balances: [statement.startBalance?.amountCents, statement.endBalance?.amountCents],
  };
}
