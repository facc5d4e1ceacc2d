// Runs sample calls of each directory of src/lib on Node and on the Hermes VM, and compares them.
import { deepStrictEqual } from 'node:assert';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runOnHermes } from './benchmarks/runOnHermes';
import { runSampleCalls } from './hermes/runSampleCalls';
import { runCommand } from './runCommand';

async function main(): Promise<void> {
  const nodeResults = JSON.parse(await runSampleCalls());
  const hermesResults = JSON.parse(await runOnHermes(path.join(__dirname, 'hermes/entry.ts')));
  if (hermesResults.error) throw new Error(`Hermes threw ${hermesResults.error}`);

  const directoryNames = readdirSync(path.join(__dirname, '../src/lib'));
  for (const name of directoryNames) {
    if (!(name in nodeResults)) throw new Error(`scripts/hermes has no call of src/lib/${name}`);
    deepStrictEqual({ [name]: hermesResults[name] }, { [name]: nodeResults[name] });
  }
  console.log(`Hermes and Node agree on all ${directoryNames.length} directories of src/lib`);
}

void runCommand(main);
