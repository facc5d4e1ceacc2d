// Usage: npm run -s calculate -- tax|loan|time-value cases.json
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { calculateLoanCase, loanCaseSchema } from './loanCase';
import { runCommand } from './runCommand';
import { calculateTaxCase, taxCaseSchema } from './taxCase';
import { calculateTimeValueCase, timeValueCaseSchema } from './timeValueCase';

/** Returns a function that validates an array of cases and calculates each one. */
function createSubcommand<Case>(
  caseSchema: z.ZodType<Case>,
  calculateCase: (inputCase: Case) => object,
): (json: unknown) => object[] {
  const resultSchema = caseSchema.transform((inputCase, context) => {
    try {
      return calculateCase(inputCase);
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      // As a zod issue, the message is printed with the index of its case.
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
  return (json) => z.array(resultSchema).parse(json);
}

const SUBCOMMANDS = new Map([
  ['tax', createSubcommand(taxCaseSchema, calculateTaxCase)],
  ['loan', createSubcommand(loanCaseSchema, calculateLoanCase)],
  ['time-value', createSubcommand(timeValueCaseSchema, calculateTimeValueCase)],
]);

function main(): void {
  const [subcommandName, ...filePaths] = process.argv.slice(2);
  const calculateCases = SUBCOMMANDS.get(subcommandName);
  if (!calculateCases || filePaths.length !== 1) {
    throw new Error('Usage: calculate tax|loan|time-value cases.json');
  }
  const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(filePaths[0])));
  console.log(JSON.stringify(calculateCases(json), null, 2));
}

void runCommand(main);
