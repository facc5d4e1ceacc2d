// Usage: npm run -s simulate -- [--detail] plan.json
import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { PATH_COUNT } from '@/lib/retirement/analysis/targets';
import { simulationPlanSchema, type SimulationPlan } from '@/lib/retirement/plan';
import { addAgeIssues } from '@/lib/retirement/planAges';
import { runAnalysis } from '@/lib/retirement/runAnalysis';
import { runJobDirectly } from '@dev/fakes/runJobDirectly';

import { runCommand } from './runCommand';

const KNOWN_KEYS = ['id', 'name', ...Object.keys(simulationPlanSchema.shape)];

function readPlan(filePath: string): SimulationPlan {
  const entries = Object.entries(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  for (const [key] of entries) {
    if (!KNOWN_KEYS.includes(key)) console.error(`ignoring unknown field ${key}`);
  }
  // A null field takes its default.
  const fields = Object.fromEntries(entries.filter(([, value]) => value !== null));
  return simulationPlanSchema
    .superRefine((plan, context) => addAgeIssues(plan, plan.startYear, context))
    .parse({ seed: randomInt(2 ** 32), startYear: new Date().getFullYear(), ...fields });
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { detail: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error('Usage: simulate [--detail] plan.json');

  const plan = readPlan(positionals[0]);
  const analysis = await runAnalysis(plan, runJobDirectly);
  const job = { plan, pathCount: PATH_COUNT };
  const detail = values.detail && {
    yearlyTable: await runJobDirectly({
      ...job,
      name: 'yearlyTable',
      input: analysis.pathIndexByPercentile.p50,
    }),
    historical: await runJobDirectly({ ...job, name: 'historicalReplay' }),
  };
  console.log(JSON.stringify({ seed: plan.seed, ...analysis, ...detail }, null, 2));
}

void runCommand(main);
