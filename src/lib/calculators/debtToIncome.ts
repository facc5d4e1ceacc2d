import { MONTHS_PER_YEAR } from './term';

/** The shares of gross income that lenders usually allow. */
export const HOUSING_LIMIT_PERCENT = 28;
export const TOTAL_DEBT_LIMIT_PERCENT = 36;

/** Shares of gross income, to 1 decimal. */
export interface DebtToIncome {
  housingPercent: number;
  totalDebtPercent: number;
}

/** Compares monthly costs with gross income. Returns `null` without an income. */
export function calculateDebtToIncome(
  housingCents: number,
  { annualIncomeCents, otherDebtCents }: { annualIncomeCents: number; otherDebtCents: number },
): DebtToIncome | null {
  if (annualIncomeCents === 0) return null;
  const calculatePercent = (monthlyCents: number): number =>
    Number(((100 * MONTHS_PER_YEAR * monthlyCents) / annualIncomeCents).toFixed(1));
  return {
    housingPercent: calculatePercent(housingCents),
    totalDebtPercent: calculatePercent(housingCents + otherDebtCents),
  };
}
