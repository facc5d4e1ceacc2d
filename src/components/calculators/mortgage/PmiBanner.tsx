import type { ReactElement } from 'react';

import { useFormatPaymentMonth } from '@/hooks/calculators/useFormatPaymentMonth';
import type { MortgageResult } from '@/lib/calculators/mortgageCalculator';
import type { PmiPeriod } from '@/lib/calculators/mortgageInsurance';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import { Banner } from '../../ui/Banner';

const END_CONDITIONS: Record<PmiPeriod['endReason'], string> = {
  balance: 'the scheduled balance is 78% of the price',
  midpoint: 'halfway through the term',
  payoff: 'the loan is paid off',
};

export function PmiBanner({ result }: { result: MortgageResult }): ReactElement | null {
  const formatPaymentMonth = useFormatPaymentMonth();
  if (result.isLimitedByPmi) {
    return (
      <Banner
        tone="info"
        title="This price keeps you at 20% down"
        message="Any higher adds mortgage insurance (PMI), which would put you over your budget."
      />
    );
  }
  if (!result.pmiPeriod) return null;

  const { paymentCount, endReason, cancellationPaymentCount } = result.pmiPeriod;
  const monthlyCents = result.monthlyCents.pmi;
  const sentences = [
    `With under 20% down, mortgage insurance adds ${formatCents(monthlyCents)} a month until ${END_CONDITIONS[endReason]}.`,
    `That’s ${formatCount(paymentCount, 'payment')}, or ${formatRoundedCents(paymentCount * monthlyCents)}.`,
  ];
  if (cancellationPaymentCount < paymentCount) {
    sentences.push(
      `You can ask to cancel it at 80%, in ${formatPaymentMonth(cancellationPaymentCount)}.`,
    );
  }
  return (
    <Banner
      tone="info"
      title={`PMI ends after ${formatPaymentMonth(paymentCount)}`}
      message={sentences.join(' ')}
    />
  );
}
