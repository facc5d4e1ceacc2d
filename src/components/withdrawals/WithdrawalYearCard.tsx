import type { ReactElement } from 'react';

import { TAX_TREATMENT_LABELS } from '@/lib/accounts/account';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';
import { sumBalances } from '@/lib/retirement/planFigures';
import { WITHDRAWAL_SOURCES } from '@/lib/withdrawals/withdrawal';
import type { WithdrawalYear } from '@/lib/withdrawals/withdrawalYears';

import { TableCard } from '../retirement/TableCard';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { FigureText } from '../ui/FigureText';
import { LinearProgress } from '../ui/LinearProgress';

function describeProgress(
  actualCents: number,
  plannedCents: number,
  elapsedFraction: number,
): string {
  if (plannedCents === 0) return 'Your plan takes nothing from savings this year.';
  if (actualCents > plannedCents)
    return `That’s ${formatCents(actualCents - plannedCents)} more than planned for the whole year.`;
  if (elapsedFraction === 1)
    return `That’s ${formatCents(plannedCents - actualCents)} less than planned.`;
  return `You’ve taken ${formatPercent(actualCents / plannedCents)} of the planned amount, with ${formatPercent(elapsedFraction)} of the year gone.`;
}

export function WithdrawalYearCard({
  withdrawalYear,
}: {
  withdrawalYear: WithdrawalYear;
}): ReactElement {
  const { year, planned, actual, elapsedFraction } = withdrawalYear;
  const actualCents = sumBalances(actual);
  const plannedCents = sumBalances(planned);

  return (
    <TableCard
      header={
        <>
          <Column>
            <AppText variant="caption">Withdrawn in {year}</AppText>
            <FigureText variant="amountLarge">{formatRoundedCents(actualCents)}</FigureText>
            <AppText variant="caption">
              of {formatRoundedCents(plannedCents)} planned from savings, tax included
            </AppText>
          </Column>
          {plannedCents > 0 && (
            <LinearProgress
              accessibilityLabel={`Share of the ${year} plan withdrawn`}
              fraction={actualCents / plannedCents}
              color={actualCents > plannedCents ? 'negative' : 'info'}
              markerFraction={elapsedFraction < 1 ? elapsedFraction : undefined}
            />
          )}
          <AppText>{describeProgress(actualCents, plannedCents, elapsedFraction)}</AppText>
        </>
      }
      columnTitles={['From', 'Planned', 'Actual']}
      rows={WITHDRAWAL_SOURCES.map((source) => ({
        key: source,
        cells: [
          TAX_TREATMENT_LABELS[source],
          formatRoundedCents(planned[source]),
          formatRoundedCents(actual[source]),
        ],
      }))}
    />
  );
}
