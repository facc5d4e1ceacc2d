import type { ReactElement } from 'react';

import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount, formatPercent } from '@/lib/money/formatNumber';
import { END_BALANCE_TAX_RATE } from '@/lib/retirement/analysis/pathOutcomes';
import { describeConversions } from '@/lib/retirement/planText';
import { countPointChange, formatSuccessRate } from '@/lib/retirement/successDisplay';

import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { PillButton } from '../../ui/PillButton';
import { StrongText } from '../../ui/StrongText';
import { AcaNotice } from '../AcaNotice';
import type { AnalysisProps } from '../PlanRoute';
import { TableCard } from '../TableCard';

function formatMedian(amount: number | null): string {
  return amount === null ? '–' : formatDollars(amount);
}

/** Renders nothing for a plan without conversions. */
export function RothCard({
  savedPlan: { plan },
  analysis,
  onOpenDetails,
}: AnalysisProps & { onOpenDetails?: () => void }): ReactElement | null {
  if (!analysis.rothComparison) return null;
  const { withoutConversions, withConversions } = analysis.rothComparison;
  const outcomes = [withoutConversions, withConversions];
  const pointChange = countPointChange(withoutConversions.successRate, withConversions.successRate);
  const taxChange =
    (withConversions.medianLifetimeTax ?? 0) - (withoutConversions.medianLifetimeTax ?? 0);

  return (
    <TableCard
      header={
        <>
          <CardHeader
            title="Roth conversions"
            caption={describeConversions(plan)}
            trailing={
              onOpenDetails && (
                <PillButton
                  label="More"
                  accessibilityLabel="More on Roth conversions"
                  onPress={onOpenDetails}
                />
              )
            }
          />
          <AppText>
            Converting{' '}
            {pointChange === 0 ? (
              'leaves success the same'
            ) : (
              <>
                {pointChange > 0 ? 'raises' : 'lowers'} success by{' '}
                <StrongText>{formatCount(Math.abs(pointChange), 'point')}</StrongText>
              </>
            )}
            {Math.round(taxChange) !== 0 && (
              <>
                {' '}
                {pointChange * taxChange > 0 ? 'but' : 'and'} typically{' '}
                {taxChange > 0 ? 'adds' : 'saves'}{' '}
                <StrongText>{formatDollars(Math.abs(taxChange))}</StrongText> in tax
              </>
            )}
            .
          </AppText>
          <AcaNotice plan={plan} />
          <AppText variant="caption">
            Amounts are medians of the scenarios that last both ways. Traditional savings left at
            the end are taxed at {formatPercent(END_BALANCE_TAX_RATE)}.
          </AppText>
        </>
      }
      columnTitles={['', 'Without', 'With']}
      rows={[
        ['Success', ...outcomes.map(({ successRate }) => formatSuccessRate(successRate))],
        [
          'Median lifetime tax',
          ...outcomes.map(({ medianLifetimeTax }) => formatMedian(medianLifetimeTax)),
        ],
        [
          `Left at ${plan.endAge}, after tax`,
          ...outcomes.map(({ medianAfterTaxEndBalance }) => formatMedian(medianAfterTaxEndBalance)),
        ],
      ].map((cells) => ({ key: cells[0], cells }))}
    />
  );
}
