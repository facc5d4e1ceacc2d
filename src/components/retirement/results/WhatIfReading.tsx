import type { ReactElement } from 'react';

import { TONE_TOKENS } from '@/constants/colors';
import { formatDollars } from '@/lib/money/formatMoney';
import type { SpendingPoint } from '@/lib/retirement/analysis/spending';
import { formatSuccessRate, getVerdict } from '@/lib/retirement/successDisplay';

import { AppText } from '../../ui/AppText';
import { FigureText } from '../../ui/FigureText';

interface WhatIfReadingProps {
  point: SpendingPoint;
  isExact: boolean;
  plannedSpend: number;
}

export function WhatIfReading({
  point: { monthlySpend, successRate },
  isExact,
  plannedSpend,
}: WhatIfReadingProps): ReactElement {
  const difference = monthlySpend - plannedSpend;
  const comparison =
    difference === 0
      ? 'as planned'
      : `${formatDollars(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'} than planned`;
  return (
    <>
      <FigureText variant="amountLarge" align="center" suffix="/mo">
        {formatDollars(monthlySpend)}
      </FigureText>
      <AppText
        variant="captionBold"
        align="center"
        color={TONE_TOKENS[getVerdict(successRate).tone].text}
      >
        {`${isExact ? '' : 'About '}${formatSuccessRate(successRate)} success`}
      </AppText>
      <AppText variant="caption" align="center">
        {comparison}
      </AppText>
    </>
  );
}
