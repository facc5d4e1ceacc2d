import { sum } from 'd3-array';

import { MONTHS_PER_YEAR } from '../calculators/term';
import type { SpendingGroup } from '../categories/category';
import { convertFromCents, convertToCents } from '../money/cents';
import { calculateFederalTax, createTaxWorksheet } from '../tax/federalTax';
import { calculatePayrollTax } from '../tax/payrollTax';
import { buildTaxRules } from '../tax/taxRules';
import type { RoadmapColumn } from './roadmapColumn';

export const TAX_LABELS = {
  federal: 'Federal income tax',
  socialSecurity: 'Social Security',
  medicare: 'Medicare',
  state: 'State income tax',
};

/** One year of a column: `incomeCents` less `taxCents` and spending is `savedCents`. */
export interface YearlyBudget {
  incomeCents: number;
  taxCents: number;
  taxCentsByKind: Record<keyof typeof TAX_LABELS, number>;
  spendingCentsByGroup: Record<SpendingGroup, number>;
  /** Negative when spending exceeds take-home pay. */
  savedCents: number;
}

/** Each tax is rounded to a whole dollar, so that the displayed amounts add up. */
function calculateTaxes(
  column: RoadmapColumn,
  wagesByEarner: number[],
  year: number,
): YearlyBudget['taxCentsByKind'] {
  const rules = buildTaxRules(column.filingStatus, [], year);
  const worksheet = createTaxWorksheet();
  const federalTax = calculateFederalTax(rules, sum(wagesByEarner), 0, 0, 1, worksheet);
  const stateTax = (worksheet.taxableIncome * column.stateTaxPercent) / 100;
  const { socialSecurity, medicare } = calculatePayrollTax(column.filingStatus, wagesByEarner);
  return {
    federal: convertToCents(Math.round(federalTax)),
    socialSecurity: convertToCents(Math.round(socialSecurity)),
    medicare: convertToCents(Math.round(medicare)),
    state: convertToCents(Math.round(stateTax)),
  };
}

export function calculateYearlyBudget(column: RoadmapColumn, year: number): YearlyBudget {
  const { filingStatus, grossIncomeCents, spouseIncomeCents, monthlyBudgetCents } = column;
  const centsByEarner =
    filingStatus === 'marriedJoint' ? [grossIncomeCents, spouseIncomeCents] : [grossIncomeCents];
  const incomeCents = sum(centsByEarner);
  const taxCentsByKind = calculateTaxes(column, centsByEarner.map(convertFromCents), year);
  const taxCents = sum(Object.values(taxCentsByKind));
  const spendingCentsByGroup = {
    fixed: monthlyBudgetCents.fixed * MONTHS_PER_YEAR,
    essentials: monthlyBudgetCents.essentials * MONTHS_PER_YEAR,
    extras: monthlyBudgetCents.extras * MONTHS_PER_YEAR,
  };
  const savedCents = incomeCents - taxCents - sum(Object.values(spendingCentsByGroup));
  return { incomeCents, taxCents, taxCentsByKind, spendingCentsByGroup, savedCents };
}
