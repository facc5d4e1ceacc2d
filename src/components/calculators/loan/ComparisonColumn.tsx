import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { formatRate } from '@/lib/calculators/loan';
import type { LoanSummary } from '@/lib/calculators/loanResult';
import { formatDuration } from '@/lib/calculators/term';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { FigureText } from '../../ui/FigureText';
import { StrongText } from '../../ui/StrongText';

interface ComparisonColumnProps {
  title: string;
  summary: LoanSummary;
  color: ColorToken;
}

export function ComparisonColumn({ title, summary, color }: ComparisonColumnProps): ReactElement {
  const { monthlyCents, totalInterestCents, paymentCount, amountCents, priceCents } = summary;
  return (
    <Column accessible>
      <AppText variant="overline">{title}</AppText>
      <FigureText variant="amountMedium" color={color} suffix="/mo">
        {formatCents(monthlyCents)}
      </FigureText>
      <AppText variant="caption">
        <StrongText>{formatRoundedCents(totalInterestCents)}</StrongText> interest
      </AppText>
      <AppText variant="caption">{formatDuration(paymentCount)}</AppText>
      <AppText variant="caption">
        {formatRoundedCents(amountCents)} at {formatRate(summary.annualRatePercent)}
      </AppText>
      {priceCents !== null && (
        <AppText variant="caption">{formatRoundedCents(priceCents)} price</AppText>
      )}
    </Column>
  );
}
