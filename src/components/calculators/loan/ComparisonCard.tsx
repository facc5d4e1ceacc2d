import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { CalculatorOutput } from '@/hooks/calculators/useCalculator';
import { formatRate } from '@/lib/calculators/loan';
import { summarizeLoan, type LoanResult, type LoanSummary } from '@/lib/calculators/loanResult';
import { formatDuration } from '@/lib/calculators/term';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';
import { updateCalculator, useCalculatorStore } from '@/stores/calculatorStore';

import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { DataTable } from '../../ui/DataTable';
import { PillButton } from '../../ui/PillButton';
import { StrongText } from '../../ui/StrongText';
import { Surface } from '../../ui/Surface';

function formatFigures(summary: LoanSummary): Record<string, string> {
  return {
    ...(summary.priceCents !== null && { Price: formatRoundedCents(summary.priceCents) }),
    Loan: formatRoundedCents(summary.amountCents),
    Rate: formatRate(summary.annualRatePercent),
    Payoff: formatDuration(summary.paymentCount),
    Monthly: formatCents(summary.monthlyTotalCents),
    Interest: formatRoundedCents(summary.totalInterestCents),
  };
}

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

  const current = result ? summarizeLoan(result) : pinned;
  const currentFigures = formatFigures(current);
  const monthlyDifferenceCents = current.monthlyTotalCents - pinned.monthlyTotalCents;
  const interestDifferenceCents = current.totalInterestCents - pinned.totalInterestCents;
  const unpinLoan = (): void => updateCalculator(name, { pinnedLoan: null });

  return (
    <Surface isFlush>
      <Column gap="xs" style={styles.header}>
        <CardHeader
          title="Compared with pinned"
          trailing={<PillButton label="Unpin" onPress={unpinLoan} />}
        />
        {monthlyDifferenceCents === 0 && interestDifferenceCents === 0 ? (
          <AppText>
            Change a number below, like the term or the rate, to see the difference.
          </AppText>
        ) : (
          <AppText>
            You’d pay <StrongText>{formatDifference(monthlyDifferenceCents)}</StrongText> a month
            and <StrongText>{formatDifference(interestDifferenceCents)}</StrongText> in interest.
          </AppText>
        )}
      </Column>
      <DataTable
        columnTitles={['', 'Pinned', 'Now']}
        rows={Object.entries(formatFigures(pinned)).map(([label, pinnedText]) => ({
          key: label,
          cells: [label, pinnedText, result ? currentFigures[label] : '–'],
          isEmphasized: pinnedText !== currentFigures[label],
        }))}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.lg, paddingBottom: 0 } });
