import './setUpPdfjsOnNode';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { accountSchema } from '@/lib/accounts/account';
import { parseStatementFile } from '@/lib/statements/parseStatementFile';

import { summarizeParseResult } from './summarizeParseResult';

/** The other fields of an entry are expected values of `ParseSummary`. */
const expectationSchema = z.looseObject({
  file: z.string(),
  accountType: accountSchema.shape.type,
  payeeIncludes: z.array(z.string()).default([]),
});

type Expectation = z.infer<typeof expectationSchema>;

/** Reads the entries of `expected.json` in `directory`. */
export function readExpectations(directory: string): Expectation[] {
  const json = readFileSync(path.join(directory, 'expected.json'), 'utf8');
  return z.array(expectationSchema).parse(JSON.parse(json));
}

/** Parses the file of `expectation` and describes each way in which the result differs. */
export async function findDifferences(
  directory: string,
  expectation: Expectation,
): Promise<string[]> {
  const { file, accountType, payeeIncludes, ...expectedFields } = expectation;
  const bytes = readFileSync(path.join(directory, file));
  const summary = summarizeParseResult(await parseStatementFile(bytes, { accountType }));
  const actualFields: Record<string, unknown> = { ...summary };
  const payees = summary.transactions.map(({ rawPayee }) => rawPayee.toLowerCase());
  return [
    ...Object.entries({ error: undefined, ...expectedFields })
      .filter(([field, value]) => actualFields[field] !== value)
      .map(([field, value]) => `${field}: expected ${value}, received ${actualFields[field]}`),
    ...payeeIncludes
      .filter((text) => !payees.some((payee) => payee.includes(text.toLowerCase())))
      .map((text) => `no rawPayee includes "${text}"`),
  ];
}
