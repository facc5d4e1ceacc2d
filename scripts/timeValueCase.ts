import { z } from 'zod';

import {
  PAYMENT_TIMINGS,
  solveFutureValue,
  solvePayment,
  solvePeriodCount,
  solvePresentValue,
  solveRatePerPeriod,
} from '@/lib/calculators/timeValue';

const fieldsSchema = z.object({
  presentValue: z.number(),
  payment: z.number(),
  futureValue: z.number(),
  periodCount: z.number().positive(),
  ratePerPeriod: z.number().gt(-1),
  paymentTiming: z.enum(PAYMENT_TIMINGS).default('end'),
});

export const timeValueCaseSchema = z.discriminatedUnion('solveFor', [
  fieldsSchema.omit({ presentValue: true }).extend({ solveFor: z.literal('presentValue') }),
  fieldsSchema.omit({ payment: true }).extend({ solveFor: z.literal('payment') }),
  fieldsSchema.omit({ futureValue: true }).extend({ solveFor: z.literal('futureValue') }),
  fieldsSchema.omit({ periodCount: true }).extend({ solveFor: z.literal('periodCount') }),
  fieldsSchema.omit({ ratePerPeriod: true }).extend({ solveFor: z.literal('ratePerPeriod') }),
]);

type TimeValueCase = z.output<typeof timeValueCaseSchema>;

function solveTimeValueCase(timeValueCase: TimeValueCase): number | null {
  switch (timeValueCase.solveFor) {
    case 'presentValue':
      return solvePresentValue(timeValueCase);
    case 'payment':
      return solvePayment(timeValueCase);
    case 'futureValue':
      return solveFutureValue(timeValueCase);
    case 'periodCount':
      return solvePeriodCount(timeValueCase);
    case 'ratePerPeriod':
      return solveRatePerPeriod(timeValueCase);
  }
}

export function calculateTimeValueCase(
  timeValueCase: TimeValueCase,
): Record<string, number | string> {
  const { solveFor } = timeValueCase;
  const value = solveTimeValueCase(timeValueCase);
  if (value === null || !Number.isFinite(value)) {
    throw new RangeError(
      `${solveFor} has no single finite solution. Outflows are negative and inflows positive.`,
    );
  }
  return { ...timeValueCase, [solveFor]: value };
}
