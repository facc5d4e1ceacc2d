import type { ReactElement } from 'react';

import { useJobResults } from '@/hooks/retirement/useJobResults';
import { formatPercent } from '@/lib/money/formatNumber';
import { formatMonthlyAmount } from '@/lib/retirement/planText';
import { describeEarlyYears } from '@/lib/retirement/resultText';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { StatGroup } from '../../ui/StatGroup';
import { StrongText } from '../../ui/StrongText';
import { Surface } from '../../ui/Surface';
import { JobErrorBanner } from '../JobErrorBanner';
import type { AnalysisProps } from '../PlanRoute';
import { SuccessRing } from '../SuccessRing';

export function ExposureCard({ savedPlan: { plan }, analysis }: AnalysisProps): ReactElement {
  const job = useJobResults('downMarketSpending', [{ plan }]);
  const [sustainableSpend] = job.results;
  const [successRate] = analysis.downMarket.decileSuccessRates;
  const [yearlyReturn] = analysis.downMarket.decileReturns;

  return (
    <Surface>
      <Row gap="lg">
        <SuccessRing size="medium" successRate={successRate} />
        <Column fills>
          <AppText variant="headline">After a bad start</AppText>
          <AppText>
            In the worst tenth of scenarios, your investments {yearlyReturn < 0 ? 'lose' : 'gain'}{' '}
            about <StrongText>{formatPercent(Math.abs(yearlyReturn), 1)} a year</StrongText> after
            inflation in {describeEarlyYears(plan)}.
          </AppText>
        </Column>
      </Row>
      <Divider />
      <JobErrorBanner status={job} />
      {sustainableSpend === undefined && !job.hasError && <Skeleton height={38} />}
      {sustainableSpend !== undefined && (
        <StatGroup
          stats={[
            {
              label: 'Sustainable then',
              value: formatMonthlyAmount(sustainableSpend),
            },
            {
              label: 'Sustainable overall',
              value: formatMonthlyAmount(analysis.sustainableMonthlySpend ?? null),
            },
          ]}
        />
      )}
    </Surface>
  );
}
