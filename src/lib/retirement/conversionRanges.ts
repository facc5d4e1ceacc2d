import { range, rollups, sum } from 'd3-array';
import { z } from 'zod';

import { createRangeSchema } from '../records/fieldSchemas';
import { planInputsSchema, rothConversionSchema, type RothConversion } from './plan';

/** Equal conversions in consecutive years, as the editor shows them. */
export interface ConversionRange {
  startAge: number;
  endAge: number;
  amount: number;
}

/** A range must end within the plan. It can start earlier, as it does once the years pass. */
export function createConversionRangeSchema(
  currentAge: number,
  planEndAge: number,
): z.ZodType<ConversionRange> {
  const startAge = planInputsSchema.shape.retireAge;
  const endAge = createRangeSchema(
    currentAge,
    planEndAge,
    `Enter an age from ${currentAge} to ${planEndAge}.`,
  ).pipe(startAge);
  return z
    .object({ startAge, endAge, amount: rothConversionSchema.shape.amount })
    .refine((ages) => ages.endAge >= ages.startAge, {
      path: ['endAge'],
      error: `Enter an age from the first age to ${planEndAge}.`,
    });
}

export function groupConversions(
  conversions: RothConversion[],
  birthYear: number,
): ConversionRange[] {
  const amountsByAge = rollups(
    conversions,
    (rows) => sum(rows, ({ amount }) => amount),
    ({ year }) => year - birthYear,
  );
  const ranges: ConversionRange[] = [];
  for (const [age, amount] of amountsByAge.sort(([leftAge], [rightAge]) => leftAge - rightAge)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.amount === amount && lastRange.endAge === age - 1) lastRange.endAge = age;
    else ranges.push({ startAge: age, endAge: age, amount });
  }
  return ranges;
}

export function expandConversionRanges(
  ranges: ConversionRange[],
  birthYear: number,
): RothConversion[] {
  return ranges.flatMap(({ startAge, endAge, amount }) =>
    range(startAge, endAge + 1).map((age) => ({ year: birthYear + age, amount })),
  );
}
