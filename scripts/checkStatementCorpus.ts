// Usage: npx tsx scripts/checkStatementCorpus.ts DIRECTORY
// Compares the parser's results with every expected.json under DIRECTORY.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './runCommand';
import { findDifferences, readExpectations } from './statements/statementCorpus';

async function main(): Promise<void> {
  const rootDirectory = process.argv[2];
  if (!rootDirectory) throw new Error('DIRECTORY is required');
  const directories = readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === 'expected.json')
    .map((filePath) => path.join(rootDirectory, path.dirname(filePath)));
  if (directories.length === 0) throw new Error(`No expected.json exists under ${rootDirectory}`);

  let fileCount = 0;
  let matchCount = 0;
  for (const directory of directories) {
    for (const expectation of readExpectations(directory)) {
      const differences = await findDifferences(directory, expectation);
      for (const difference of differences) {
        console.error(`${path.join(directory, expectation.file)}: ${difference}`);
      }
      fileCount++;
      if (differences.length === 0) matchCount++;
    }
  }
  console.log(`${matchCount} of ${fileCount} statements match their expected results`);
  if (matchCount < fileCount) process.exitCode = 1;
}

void runCommand(main);
