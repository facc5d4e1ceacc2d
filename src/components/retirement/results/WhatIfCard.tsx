import type { ReactElement } from 'react';

import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useApplyPlanChanges } from '@/hooks/retirement/useApplyPlanChanges';
import { useWhatIfSpending } from '@/hooks/retirement/useWhatIfSpending';
import { formatDollars } from '@/lib/money/formatMoney';
import { SUSTAINABLE_SUCCESS_RATE, TARGET_SUCCESS_RATE } from '@/lib/retirement/analysis/targets';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import type { ChartGuide } from '../../charts/chartLayout';
import { LineChart } from '../../charts/LineChart';
import { ActionButton } from '../../ui/ActionButton';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { Skeleton } from '../../ui/Skeleton';
import { Stepper } from '../../ui/Stepper';
import { Surface } from '../../ui/Surface';
import { DOLLAR_AXIS, RATE_AXIS } from '../chartPresets';
import { JobErrorBanner } from '../JobErrorBanner';
import type { AnalysisProps } from '../PlanRoute';
import { PlannedMarker } from './PlannedMarker';
import { SpendingHandle } from './SpendingHandle';
import { WhatIfReading } from './WhatIfReading';

const CHART_HEIGHT = 220;

/** The curve falls from left to right, so it passes between the two labels. */
function listGuides(isNarrow: boolean): ChartGuide[] {
  return [
    {
      value: SUSTAINABLE_SUCCESS_RATE,
      label: isNarrow ? '85%' : '85% sustainable',
      color: 'positive',
    },
    { value: TARGET_SUCCESS_RATE, label: '80% target', color: 'warning', labelSide: 'left' },
  ];
}

/** The success-by-spending curve. Render it once `sustainableMonthlySpend` is known. */
export function WhatIfCard({ savedPlan: { record, plan }, analysis }: AnalysisProps): ReactElement {
  const whatIf = useWhatIfSpending(
    plan,
    analysis.successRate,
    analysis.sustainableMonthlySpend ?? null,
  );
  const isNarrow = useIsNarrowScreen();
  const applyChanges = useApplyPlanChanges(record);
  const { points, selectedPoint, domain } = whatIf;
  const successRates = points.map(({ successRate }) => successRate);

  return (
    <Surface>
      <CardHeader
        title="What if I spend differently?"
        caption="Success rate by monthly spending. Drag the handle."
      />
      <JobErrorBanner status={whatIf} />
      {!selectedPoint && !whatIf.hasError && <Skeleton height={CHART_HEIGHT} />}
      {selectedPoint && (
        <Column gap="md" aria-busy={!whatIf.isComplete}>
          <LineChart
            height={CHART_HEIGHT}
            accessibilityLabel={`Success by monthly spending, from ${formatSuccessRate(successRates[0])} at ${formatDollars(points[0].monthlySpend)}`}
            xValues={points.map(({ monthlySpend }) => monthlySpend)}
            xDomain={domain}
            yDomain={[
              Math.min(0.7, analysis.successRate, selectedPoint.successRate, ...successRates),
              1,
            ]}
            xAxis={DOLLAR_AXIS}
            yAxis={RATE_AXIS}
            yGuides={listGuides(isNarrow)}
            series={[{ color: 'info', values: successRates, hasFill: true }]}
            renderOverlay={(layout) => (
              <>
                <PlannedMarker
                  layout={layout}
                  point={{ monthlySpend: plan.monthlySpend, successRate: analysis.successRate }}
                  selectedSpend={selectedPoint.monthlySpend}
                />
                <SpendingHandle
                  layout={layout}
                  point={selectedPoint}
                  onDrag={whatIf.dragAmount}
                  onStep={whatIf.stepAmount}
                />
              </>
            )}
          />
          <Divider />
          <Stepper
            label="spending"
            canDecrease={selectedPoint.monthlySpend > domain[0]}
            canIncrease={selectedPoint.monthlySpend < domain[1]}
            onStep={whatIf.stepAmount}
          >
            <WhatIfReading
              point={selectedPoint}
              isExact={whatIf.isExact}
              plannedSpend={plan.monthlySpend}
            />
          </Stepper>
          <ActionButton
            variant="secondary"
            label="Use this amount"
            isDisabled={selectedPoint.monthlySpend === plan.monthlySpend}
            onPress={() => void applyChanges({ monthlySpend: selectedPoint.monthlySpend })}
          />
        </Column>
      )}
    </Surface>
  );
}
