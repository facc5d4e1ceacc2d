// Usage: npm run -s parse-statement -- --account-type TYPE [--password TEXT] [--encoding NAME] FILE...
// Prints one line of JSON per file, including a file that the parser refuses.
import './statements/setUpPdfjsOnNode';

import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { accountSchema } from '@/lib/accounts/account';
import { csvMappingSchema } from '@/lib/statements/csv/csvMapping';
import { parseStatementFile } from '@/lib/statements/parseStatementFile';

import { runCommand } from './runCommand';
import { summarizeParseResult } from './statements/summarizeParseResult';

const argumentsSchema = z.object({
  'account-type': accountSchema.shape.type,
  password: z.string().optional(),
  encoding: csvMappingSchema.shape.encoding.optional(),
});

async function main(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    options: {
      'account-type': { type: 'string' },
      password: { type: 'string' },
      encoding: { type: 'string' },
    },
    allowPositionals: true,
  });
  const { 'account-type': accountType, ...options } = argumentsSchema.parse(values);
  if (filePaths.length === 0) throw new Error('At least one FILE is required');

  for (const filePath of filePaths) {
    const result = await parseStatementFile(readFileSync(filePath), { accountType, ...options });
    console.log(JSON.stringify({ accountType, ...summarizeParseResult(result) }));
  }
}

void runCommand(main);
