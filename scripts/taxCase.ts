import { z } from 'zod';

import { convertFromCents, convertToCents } from '@/lib/money/cents';
import PARAMETERS from '@/lib/tax/federalParameters2027.json';
import { calculateFederalTax, createTaxWorksheet, type TaxWorksheet } from '@/lib/tax/federalTax';
import { filingStatusSchema } from '@/lib/tax/filingStatus';
import { buildTaxRules } from '@/lib/tax/taxRules';

const ageSchema = z.number().min(0).max(120);
const incomeSchema = z.number().min(0).max(1e12);

export const taxCaseSchema = z.object({
  filingStatus: filingStatusSchema,
  age: ageSchema,
  /** Read for a joint return only. The default is `age`. */
  spouseAge: z.preprocess((value) => (value === '' ? null : value), ageSchema.nullish()).optional(),
  ordinaryIncome: incomeSchema,
  socialSecurityIncome: incomeSchema,
  capitalGains: incomeSchema,
});

function roundToCent(amount: number): number {
  // toFixed removes the floating-point error that would misround an exact half cent.
  return convertFromCents(convertToCents(amount.toFixed(6)));
}

export function calculateTaxCase(
  taxCase: z.infer<typeof taxCaseSchema>,
): TaxWorksheet & { totalTax: number } {
  const { filingStatus, age, spouseAge, ordinaryIncome, socialSecurityIncome, capitalGains } =
    taxCase;
  const ages = filingStatus === 'marriedJoint' ? [age, spouseAge ?? age] : [age];
  const rules = buildTaxRules(filingStatus, ages, PARAMETERS.taxYear);
  const worksheet = createTaxWorksheet();
  const totalTax = calculateFederalTax(
    rules,
    ordinaryIncome,
    socialSecurityIncome,
    capitalGains,
    1,
    worksheet,
  );
  return {
    taxableSocialSecurity: roundToCent(worksheet.taxableSocialSecurity),
    adjustedGrossIncome: roundToCent(worksheet.adjustedGrossIncome),
    taxableIncome: roundToCent(worksheet.taxableIncome),
    totalTax: roundToCent(totalTax),
  };
}
