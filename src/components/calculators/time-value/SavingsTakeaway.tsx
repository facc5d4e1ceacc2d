import type { ReactElement } from 'react';

import { useFormatPaymentMonth } from '@/hooks/calculators/useFormatPaymentMonth';
import type { SavingsResult } from '@/lib/calculators/savingsCalculator';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { formatNumber, formatPercent } from '@/lib/money/formatNumber';

import { AppText } from '../../ui/AppText';
import { StrongText } from '../../ui/StrongText';

export function SavingsTakeaway({ result }: { result: SavingsResult }): ReactElement {
  const formatPaymentMonth = useFormatPaymentMonth();
  const { monthCount, growthCents, contributedCents } = result.finalPoint;

  if (result.solveFor === 'time') {
    const countText = formatNumber(result.periodCount, 2);
    const unit = countText === '1' ? result.period : `${result.period}s`;
    return (
      <AppText>
        That’s {countText} {unit}, ending in{' '}
        <StrongText>{formatPaymentMonth(monthCount)}</StrongText>.
      </AppText>
    );
  }
  if (growthCents < 0) {
    return (
      <AppText>
        You could lose <StrongText>{formatRoundedCents(-growthCents)}</StrongText> and still get
        there.
      </AppText>
    );
  }
  if (growthCents === 0) return <AppText>None of this comes from growth.</AppText>;
  return (
    <AppText>
      Growth makes up{' '}
      <StrongText>{formatPercent(growthCents / (contributedCents + growthCents))}</StrongText> of
      the total.
    </AppText>
  );
}
