import type { ReactElement } from 'react';

import type { AutoResult } from '@/lib/calculators/autoCalculator';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';

import { AppText } from '../../ui/AppText';
import { StrongText } from '../../ui/StrongText';
import { CostBar } from '../loan/CostBar';
import { LoanStats } from '../loan/LoanStats';

export function AutoBreakdown({ result }: { result: AutoResult }): ReactElement {
  const { loan, priceCents, rebateCents } = result;
  const priceLabel = rebateCents > 0 ? 'Price after rebate' : 'Price';
  return (
    <>
      <AppText>
        {result.solveFor === 'price'
          ? `At ${formatCents(loan.paymentCents)} a month, it`
          : 'This car'}{' '}
        costs <StrongText>{formatCents(result.totalCostCents)}</StrongText> in total.
      </AppText>
      <CostBar
        parts={[
          { label: priceLabel, color: 'series1', value: priceCents - rebateCents },
          { label: 'Sales tax', color: 'series2', value: result.salesTaxCents },
          { label: 'Fees', color: 'series3', value: result.feeCents },
          { label: 'Interest', color: 'series5', value: result.schedule.totalInterestCents },
        ]}
      />
      <LoanStats
        result={result}
        stats={[
          { label: 'Loan amount', value: formatRoundedCents(loan.amountCents) },
          { label: 'Due now', value: formatRoundedCents(result.dueAtSigningCents) },
        ]}
      />
    </>
  );
}
