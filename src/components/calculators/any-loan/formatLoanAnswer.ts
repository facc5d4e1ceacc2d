import type { AnyLoanResult } from '@/lib/calculators/anyLoanCalculator';
import { formatRate } from '@/lib/calculators/loan';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import type { Answer } from '../AnswerCard';

export function formatLoanAnswer({ solveFor, loan }: AnyLoanResult): Answer {
  switch (solveFor) {
    case 'payment':
      return { label: 'Monthly payment', value: formatCents(loan.paymentCents) };
    case 'amount':
      return { label: 'You can borrow', value: formatCents(loan.amountCents) };
    case 'term':
      return { label: 'Time to repay', value: formatCount(loan.termMonths, 'month') };
    case 'rate':
      return { label: 'Yearly interest rate', value: formatRate(loan.annualRatePercent) };
  }
}
