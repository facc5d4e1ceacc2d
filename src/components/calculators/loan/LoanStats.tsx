import type { ReactElement } from 'react';

import { useFormatPaymentMonth } from '@/hooks/calculators/useFormatPaymentMonth';
import { hasBalloonPayment, type LoanResult } from '@/lib/calculators/loanResult';
import { formatCents } from '@/lib/money/formatMoney';

import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Divider';
import { StatGroup, type Stat } from '../../ui/StatGroup';

/** The foot of a loan's answer: `stats`, then the payoff month. */
export function LoanStats({ result, stats }: { result: LoanResult; stats: Stat[] }): ReactElement {
  const formatPaymentMonth = useFormatPaymentMonth();
  const payoffStat = {
    label: 'Paid off',
    value: formatPaymentMonth(result.schedule.months.length),
  };
  return (
    <>
      <Divider />
      <StatGroup stats={[...stats, payoffStat]} />
      {hasBalloonPayment(result) && (
        <AppText variant="caption" color="warning">
          Rounding the payment to the cent leaves a last payment of{' '}
          {formatCents(result.schedule.finalPaymentCents)}.
        </AppText>
      )}
      {result.hasExtraPayments && (
        <AppText variant="caption">Interest and payoff count your extra payments.</AppText>
      )}
    </>
  );
}
