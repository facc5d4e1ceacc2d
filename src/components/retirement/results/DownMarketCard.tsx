import type { ReactElement } from 'react';

import { TONE_TOKENS } from '@/constants/colors';
import type { PartialAnalysis } from '@/lib/retirement/runAnalysis';
import { formatSuccessRate, getVerdict } from '@/lib/retirement/successDisplay';

import { BarChart } from '../../charts/BarChart';
import type { ChartAxis } from '../../charts/chartLayout';
import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { PillButton } from '../../ui/PillButton';
import { StrongText } from '../../ui/StrongText';
import { Surface } from '../../ui/Surface';
import { useRateLabels } from '../useRateLabels';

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
  analysis,
  onOpenDetails,
}: {
  analysis: PartialAnalysis;
  onOpenDetails?: () => void;
}): ReactElement {
  const successRates = analysis.downMarket.decileSuccessRates;
  const barLabels = useRateLabels(successRates);
  const overallText = formatSuccessRate(analysis.successRate);
  const worstText = formatSuccessRate(successRates[0]);

  return (
    <Surface>
      <CardHeader
        title="Retiring into a down market"
        caption="Success by your first 5 years’ returns"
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
      <BarChart
        height={160}
        accessibilityLabel={`Success from the worst start to the best: ${successRates.map(formatSuccessRate).join(', ')}`}
        xValues={[...successRates.keys()]}
        xAxis={DECILE_AXIS}
        series={[{ color: 'borderStrong', values: successRates }]}
        barLabels={barLabels}
        highlightedBar={{ index: 0, color: TONE_TOKENS[getVerdict(successRates[0]).tone].fill }}
      />
      <AppText>
        If your first five years are among the worst tenth, success{' '}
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
