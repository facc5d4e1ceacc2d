import type { ReactElement } from 'react';

import type { CalculatorOutput } from '@/hooks/calculators/useCalculator';
import { summarizeLoan, type LoanResult } from '@/lib/calculators/loanResult';
import { formatCents } from '@/lib/money/formatMoney';
import { updateCalculator, useCalculatorStore } from '@/stores/calculatorStore';

import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { Divider } from '../../ui/Divider';
import { GridRow } from '../../ui/GridRow';
import { PillButton } from '../../ui/PillButton';
import { StrongText } from '../../ui/StrongText';
import { Surface } from '../../ui/Surface';
import { ComparisonColumn } from './ComparisonColumn';

function formatDifference(differenceCents: number): string {
  if (differenceCents === 0) return 'no more';
  return `${formatCents(Math.abs(differenceCents))} ${differenceCents > 0 ? 'more' : 'less'}`;
}

/** Sets the current result beside the pinned one. Renders nothing without a pin. */
export function ComparisonCard({
  output,
}: {
  output: CalculatorOutput<LoanResult>;
}): ReactElement | null {
  const { name, result } = output;
  const pinned = useCalculatorStore((state) => state[name].pinnedLoan);
  if (!pinned) return null;

  const current = result && summarizeLoan(result);
  const monthlyDifferenceCents = current ? current.monthlyCents - pinned.monthlyCents : 0;
  const interestDifferenceCents = current
    ? current.totalInterestCents - pinned.totalInterestCents
    : 0;
  const unpinLoan = (): void => updateCalculator(name, { pinnedLoan: null });

  return (
    <Surface>
      <CardHeader title="Compare" trailing={<PillButton label="Unpin" onPress={unpinLoan} />} />
      <GridRow>
        <ComparisonColumn title="Pinned" summary={pinned} color="textPrimary" />
        {current && <ComparisonColumn title="Now" summary={current} color="info" />}
      </GridRow>
      <Divider />
      {monthlyDifferenceCents === 0 && interestDifferenceCents === 0 ? (
        <AppText>Change a number below, like the term or the rate, to see the difference.</AppText>
      ) : (
        <AppText>
          You’d pay <StrongText>{formatDifference(monthlyDifferenceCents)}</StrongText> a month and{' '}
          <StrongText>{formatDifference(interestDifferenceCents)}</StrongText> in interest.
        </AppText>
      )}
    </Surface>
  );
}
