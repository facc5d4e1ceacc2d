import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import {
  executeJob,
  type JobInput,
  type JobName,
  type JobResult,
} from '@/lib/retirement/analysis/jobs';
import { buildYearlyTable, type YearRow } from '@/lib/retirement/analysis/yearlyTable';
import { buildMeanMarketPath } from '@/lib/retirement/engine/marketPath';
import {
  planSchema,
  simulationPlanSchema,
  type RetirementPlan,
  type SimulationPlan,
} from '@/lib/retirement/plan';
import { filingStatusSchema } from '@/lib/tax/filingStatus';

const START_YEAR = 2027;

export function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../fixtures/retirement', fileName), 'utf8');
}

export function readCsvFixture(fileName: string): unknown[] {
  return Papa.parse(readFixture(fileName), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

export function readFixturePlan(planName: string): SimulationPlan {
  return simulationPlanSchema.parse(JSON.parse(readFixture(`${planName}.json`)));
}

/** Single, retired at 65 in 2027, with $1.2M in Roth, $4,000 a month and no benefit, to age 94. */
export function buildSimulationPlan(overrides: Partial<SimulationPlan> = {}): SimulationPlan {
  return { ...readFixturePlan('four-percent-rule'), ...overrides };
}

export function buildPlanRecord(overrides: Partial<RetirementPlan> = {}): RetirementPlan {
  return planSchema.parse({
    ...buildSimulationPlan(),
    id: 'plan-1',
    name: 'My plan',
    ...overrides,
  });
}

/** Returns the years of a plan when every year has the mean returns, by age. */
export function simulateMeanYears(overrides: Partial<SimulationPlan>): Record<number, YearRow> {
  const plan = buildSimulationPlan(overrides);
  return Object.fromEntries(
    buildYearlyTable(plan, buildMeanMarketPath(plan)).map((row) => [row.age, row]),
  );
}

export function runTestJob<Name extends JobName>(
  name: Name,
  plan: SimulationPlan,
  pathCount: number,
  input?: JobInput<Name>,
): JobResult<Name> {
  return executeJob({ name, plan, pathCount, input }, () => undefined);
}

function generateInteger(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min, max }));
}

function generateAmount(max: number): fc.Arbitrary<number> {
  return fc.option(generateInteger(0, max), { nil: 0 });
}

/** Valid plans that use every field, with incomes on both sides of the IRMAA thresholds. */
export const planArbitrary = fc
  .record({
    seed: fc.nat(),
    birthYear: generateInteger(1950, 1985),
    retireAge: generateInteger(50, 76),
    endAge: generateInteger(80, 100),
    filingStatus: fc.constantFrom(...filingStatusSchema.options),
    balances: fc.record({
      taxable: generateAmount(1e6),
      traditional: generateAmount(4e6),
      roth: generateAmount(4e5),
    }),
    taxableCostBasisPct: generateInteger(0, 120),
    annualSavings: generateAmount(60_000),
    savingsAllocationPct: fc.constant({ taxable: 30, traditional: 50, roth: 20 }),
    annualWages: generateAmount(200_000),
    stockPct: generateInteger(30, 100),
    monthlySpend: generateAmount(20_000),
    floorMonthly: generateAmount(12_000),
    ssClaimAge: generateInteger(62, 70),
    ssMonthlyAtFRA: generateAmount(4_000),
    spouse: fc.option(
      fc.record({
        birthYear: generateInteger(1950, 1985),
        ssClaimAge: generateInteger(62, 70),
        ssMonthlyAtFRA: generateAmount(3_000),
      }),
    ),
    survivor: fc.option(
      fc.record({ startAge: generateInteger(70, 90), spendingPct: generateInteger(50, 100) }),
    ),
    pensions: fc.array(
      fc.record({
        start: generateInteger(55, 70),
        monthly: generateAmount(4_000),
        cola: fc.boolean(),
      }),
      { maxLength: 2 },
    ),
    cashFlows: fc.array(
      fc.record({
        name: fc.constant('Cash flow'),
        kind: fc.constantFrom('income', 'expense'),
        annualAmount: generateAmount(40_000),
        startAge: generateInteger(50, 65),
        endAge: generateInteger(65, 80),
        isTaxable: fc.boolean(),
        isInflationAdjusted: fc.boolean(),
      }),
      { maxLength: 2 },
    ),
    preMedicareHealthAnnual: generateAmount(20_000),
    medicareAnnual: generateAmount(6_000),
    ltcAnnual: generateAmount(80_000),
    ltcDurationYears: fc.option(generateInteger(1, 5)),
    rothConversions: fc.array(
      fc.record({ year: generateInteger(START_YEAR, 2045), amount: generateAmount(200_000) }),
      { maxLength: 4 },
    ),
    separatedAt55: fc.boolean(),
    stateTaxPct: generateAmount(20),
    annualFeePct: generateAmount(2),
  })
  .map((fields) => simulationPlanSchema.parse({ ...fields, startYear: START_YEAR }));
