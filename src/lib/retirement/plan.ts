// Amounts are dollars of the first simulated year. docs/retirement-method.md defines each field.
import { z } from 'zod';

import { formatDollars } from '../money/formatMoney';
import { createRangeSchema, idSchema, nameSchema } from '../records/fieldSchemas';
import { filingStatusSchema } from '../tax/filingStatus';
import { RMD_START_AGES } from '../tax/retirementAccountRules';

export const MINIMUM_AGE = 18;
export const MAXIMUM_AGE = 120;
export const MINIMUM_STOCK_PCT = 30;
export const CLAIM_AGES = [62, 63, 64, 65, 66, 67, 68, 69, 70];
const MAXIMUM_ROW_COUNT = 200;

function createIntegerSchema(noun: string, minimum: number, maximum: number): z.ZodNumber {
  const message = `Enter ${noun} from ${minimum} to ${maximum}.`;
  return createRangeSchema(minimum, maximum, message).multipleOf(1, 'Enter a whole number.');
}

function createPercentSchema(minimum: number, maximum: number): z.ZodNumber {
  return createRangeSchema(minimum, maximum, `Enter a percentage from ${minimum} to ${maximum}.`);
}

function createAmountSchema(maximum: number): z.ZodNumber {
  return createRangeSchema(0, maximum, `Enter an amount from $0 to ${formatDollars(maximum)}.`);
}

function createListSchema<Row extends z.ZodType>(rowSchema: Row): z.ZodDefault<z.ZodArray<Row>> {
  return z
    .array(rowSchema)
    .max(MAXIMUM_ROW_COUNT, `Use ${MAXIMUM_ROW_COUNT} rows or fewer.`)
    .default([]);
}

const amountSchema = createAmountSchema(1_000_000_000);
const monthlyAmountSchema = createAmountSchema(10_000_000);
const ageSchema = createIntegerSchema('an age', 0, MAXIMUM_AGE);
const adultAgeSchema = createIntegerSchema('an age', MINIMUM_AGE, MAXIMUM_AGE);
const claimAgeSchema = createIntegerSchema('an age', 62, 70);
const yearSchema = createIntegerSchema('a year', 1900, 2300);
const sharePctSchema = createPercentSchema(0, 100);

export const spouseSchema = z.object({
  birthYear: yearSchema,
  ssClaimAge: claimAgeSchema,
  ssMonthlyAtFRA: monthlyAmountSchema,
});

export const pensionSchema = z.object({
  start: ageSchema,
  monthly: monthlyAmountSchema,
  cola: z.boolean(),
});

export const rothConversionSchema = z.object({ year: yearSchema, amount: amountSchema });

export const cashFlowSchema = z
  .object({
    name: nameSchema,
    kind: z.enum(['income', 'expense']),
    annualAmount: amountSchema,
    startAge: ageSchema,
    endAge: ageSchema,
    isTaxable: z.boolean(),
    isInflationAdjusted: z.boolean(),
  })
  .refine(({ startAge, endAge }) => endAge >= startAge, {
    path: ['endAge'],
    error: `Enter an age from the first age to ${MAXIMUM_AGE}.`,
  });

const assumptionsSchema = z.object({
  stockMeanPct: createPercentSchema(-20, 30).default(7),
  stockSdPct: createPercentSchema(0, 60).default(17),
  bondMeanPct: createPercentSchema(-20, 30).default(3),
  bondSdPct: createPercentSchema(0, 60).default(6),
  inflationMeanPct: createPercentSchema(-5, 20).default(2.5),
  inflationSdPct: createPercentSchema(0, 10).default(1.2),
});

/** The fields of a plan that the simulation reads. */
export const planInputsSchema = z.object({
  seed: z.uint32(),
  birthYear: yearSchema,
  retireAge: adultAgeSchema,
  endAge: adultAgeSchema.default(95),
  filingStatus: filingStatusSchema,
  balances: z.object({ taxable: amountSchema, traditional: amountSchema, roth: amountSchema }),
  taxableCostBasisPct: createRangeSchema(
    0,
    200,
    'Enter the share you paid in, from 0 to 200%. Cash is 100%.',
  ).default(100),
  annualSavings: amountSchema.default(0),
  savingsAllocationPct: z
    .object({ taxable: sharePctSchema, traditional: sharePctSchema, roth: sharePctSchema })
    .refine(
      ({ taxable, traditional, roth }) => Math.abs(taxable + traditional + roth - 100) < 1e-6,
      {
        path: ['taxable'],
        error: 'The three shares must add up to 100%.',
      },
    )
    .default({ taxable: 0, traditional: 100, roth: 0 }),
  annualWages: amountSchema.default(0),
  stockPct: createPercentSchema(MINIMUM_STOCK_PCT, 100),
  monthlySpend: monthlyAmountSchema,
  floorMonthly: monthlyAmountSchema.nullable().default(null),
  ssClaimAge: claimAgeSchema.default(67),
  ssMonthlyAtFRA: monthlyAmountSchema.default(0),
  spouse: spouseSchema.nullable().default(null),
  survivor: z
    .object({ startAge: adultAgeSchema, spendingPct: sharePctSchema })
    .nullable()
    .default(null),
  pensions: createListSchema(pensionSchema),
  cashFlows: createListSchema(cashFlowSchema),
  preMedicareHealthAnnual: amountSchema.default(0),
  medicareAnnual: amountSchema.default(0),
  ltcAnnual: amountSchema.default(0),
  ltcStartAge: ageSchema.default(85),
  ltcDurationYears: createIntegerSchema('a number of years', 0, MAXIMUM_AGE)
    .nullable()
    .default(null),
  rothConversions: createListSchema(rothConversionSchema),
  separatedAt55: z.boolean().default(false),
  rmdStartAge: createIntegerSchema('an age', 72, RMD_START_AGES.laterAge).default(
    RMD_START_AGES.age,
  ),
  stateTaxPct: createPercentSchema(0, 20).default(0),
  annualFeePct: createPercentSchema(0, 10).default(0),
  assumptions: assumptionsSchema.prefault({}),
});

export const planSchema = planInputsSchema.extend({ id: idSchema, name: nameSchema });

export const simulationPlanSchema = planInputsSchema.extend({ startYear: yearSchema });

export type PlanInputs = z.infer<typeof planInputsSchema>;
export type RetirementPlan = z.infer<typeof planSchema>;
export type SimulationPlan = z.infer<typeof simulationPlanSchema>;
export type Pension = z.infer<typeof pensionSchema>;
export type CashFlow = z.infer<typeof cashFlowSchema>;
export type RothConversion = z.infer<typeof rothConversionSchema>;
export type AccountAmounts = PlanInputs['balances'];
