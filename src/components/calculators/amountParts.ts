import type { ColorToken } from '@/constants/colors';
import type { LoanResult } from '@/lib/calculators/loanResult';
import { formatCents } from '@/lib/money/formatMoney';

import type { LegendItem } from '../charts/ChartLegend';

/** A segment of a chart of amounts. `value` is in cents. */
export interface AmountPart {
  label: string;
  color: ColorToken;
  value: number;
}

export function listLoanParts({ loan, schedule }: LoanResult): AmountPart[] {
  return [
    { label: 'Principal', color: 'series1', value: loan.amountCents },
    { label: 'Interest', color: 'series5', value: schedule.totalInterestCents },
  ];
}

export function buildAmountLegend(parts: AmountPart[]): LegendItem[] {
  return parts.map((part) => ({ ...part, value: formatCents(part.value) }));
}

export function describeAmountParts(parts: AmountPart[]): string {
  return parts.map(({ label, value }) => `${label} ${formatCents(value)}`).join(', ');
}
