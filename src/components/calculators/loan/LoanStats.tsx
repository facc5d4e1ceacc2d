import type { ReactElement } from 'react';

import { useFormatPaymentMonth } from '@/hooks/calculators/useFormatPaymentMonth';
import type { LoanResult } from '@/lib/calculators/loanResult';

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
      {result.hasExtraPayments && (
        <AppText variant="caption">Interest and payoff count your extra payments.</AppText>
      )}
    </>
  );
}
