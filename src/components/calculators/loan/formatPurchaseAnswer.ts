import type { AutoResult } from '@/lib/calculators/autoCalculator';
import type { MortgageResult } from '@/lib/calculators/mortgageCalculator';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';

import type { Answer } from '../AnswerCard';

export function formatPurchaseAnswer(result: MortgageResult | AutoResult): Answer {
  return result.solveFor === 'payment'
    ? { label: 'Monthly payment', value: formatCents(result.monthlyTotalCents) }
    : { label: 'You can afford', value: formatRoundedCents(result.priceCents) };
}
