import type { ReactElement } from 'react';

import type { LoanResult } from '@/lib/calculators/loanResult';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import { AppText } from '../../ui/AppText';
import { StrongText } from '../../ui/StrongText';
import { listLoanParts } from '../amountParts';
import { CostBar } from '../loan/CostBar';
import { LoanStats } from '../loan/LoanStats';

export function AnyLoanBreakdown({ result }: { result: LoanResult }): ReactElement {
  const { amountCents } = result.loan;
  const { months, totalInterestCents, finalPaymentCents } = result.schedule;
  return (
    <>
      <AppText>
        {formatCount(months.length, 'payment')},{' '}
        <StrongText>{formatCents(amountCents + totalInterestCents)}</StrongText> in total.
      </AppText>
      <CostBar parts={listLoanParts(result)} />
      <LoanStats
        result={result}
        stats={[{ label: 'Last payment', value: formatCents(finalPaymentCents) }]}
      />
    </>
  );
}
