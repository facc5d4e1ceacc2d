import type { ReactElement } from 'react';

import { TONE_TOKENS } from '@/constants/colors';
import { hasRetired } from '@/lib/retirement/planFigures';
import { describeEarlyYears } from '@/lib/retirement/resultText';
import { formatSuccessRate, getVerdict } from '@/lib/retirement/successDisplay';

import type { ChartAxis } from '../../charts/chartLayout';
import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { PillButton } from '../../ui/PillButton';
import { StrongText } from '../../ui/StrongText';
import { Surface } from '../../ui/Surface';
import type { AnalysisProps } from '../PlanRoute';
import { SuccessBarChart } from '../SuccessBarChart';

const DECILE_LABELS: Record<number, string> = {
  0: 'Worst 10%',
  4.5: 'Typical start',
  9: 'Best 10%',
};
const DECILE_AXIS: ChartAxis = {
  ticks: [0, 4.5, 9],
  formatValue: (decile) => DECILE_LABELS[decile],
};

export function DownMarketCard({
  savedPlan: { plan },
  analysis,
  onOpenDetails,
}: AnalysisProps & { onOpenDetails?: () => void }): ReactElement {
  const successRates = analysis.downMarket.decileSuccessRates;
  const overallText = formatSuccessRate(analysis.successRate);
  const worstText = formatSuccessRate(successRates[0]);

  return (
    <Surface>
      <CardHeader
        title={hasRetired(plan) ? 'If markets fall now' : 'Retiring into a down market'}
        caption="Success by how the markets start"
        trailing={
          onOpenDetails && (
            <PillButton
              label="More"
              accessibilityLabel="More on down markets"
              onPress={onOpenDetails}
            />
          )
        }
      />
      <SuccessBarChart
        height={160}
        accessibilityLabel={`Success from the worst start to the best: ${successRates.map(formatSuccessRate).join(', ')}`}
        xValues={[...successRates.keys()]}
        xAxis={DECILE_AXIS}
        successRates={successRates}
        highlightedBar={{ index: 0, color: TONE_TOKENS[getVerdict(successRates[0]).tone].fill }}
      />
      <AppText>
        If returns in {describeEarlyYears(plan)} are among the worst tenth, success{' '}
        {worstText === overallText ? (
          <>
            stays at <StrongText>{worstText}</StrongText>
          </>
        ) : (
          <>
            goes from{' '}
            <StrongText>
              {overallText} to {worstText}
            </StrongText>
          </>
        )}
        .
      </AppText>
    </Surface>
  );
}
