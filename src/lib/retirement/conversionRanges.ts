import { range, rollups, sum } from 'd3-array';
import { z } from 'zod';

import { MAXIMUM_AGE, planInputsSchema, rothConversionSchema, type RothConversion } from './plan';

const ageSchema = planInputsSchema.shape.retireAge;

/** Equal conversions in consecutive years, as the editor shows them. */
export const conversionRangeSchema = z
  .object({ startAge: ageSchema, endAge: ageSchema, amount: rothConversionSchema.shape.amount })
  .refine(({ startAge, endAge }) => endAge >= startAge, {
    path: ['endAge'],
    error: `Enter an age from the first age to ${MAXIMUM_AGE}.`,
  });

export type ConversionRange = z.infer<typeof conversionRangeSchema>;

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
