import type { ReactElement } from 'react';

import { TAX_TREATMENT_LABELS } from '@/lib/accounts/account';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { sumBalances } from '@/lib/retirement/planFigures';
import { WITHDRAWAL_SOURCES } from '@/lib/withdrawals/withdrawal';
import { describeRmdProgress, describeYearProgress } from '@/lib/withdrawals/withdrawalText';
import type { WithdrawalYear } from '@/lib/withdrawals/withdrawalYears';

import { TableCard } from '../retirement/TableCard';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { FigureText } from '../ui/FigureText';
import { LinearProgress } from '../ui/LinearProgress';

export function WithdrawalYearCard({
  withdrawalYear,
}: {
  withdrawalYear: WithdrawalYear;
}): ReactElement {
  const { year, planned, actual, elapsedFraction } = withdrawalYear;
  const actualCents = sumBalances(actual);
  const plannedCents = sumBalances(planned.centsBySource);
  const rmdText = describeRmdProgress(withdrawalYear);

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
          <AppText>{describeYearProgress(withdrawalYear)}</AppText>
          {rmdText !== null && <AppText variant="caption">{rmdText}</AppText>}
        </>
      }
      columnTitles={['From', 'Planned', 'Actual']}
      rows={WITHDRAWAL_SOURCES.map((source) => ({
        key: source,
        cells: [
          TAX_TREATMENT_LABELS[source],
          formatRoundedCents(planned.centsBySource[source]),
          formatRoundedCents(actual[source]),
        ],
      }))}
    />
  );
}
