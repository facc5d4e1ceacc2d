import type { ReactElement } from 'react';

import { formatPercent } from '@/lib/money/formatNumber';
import { describeEarlyYears } from '@/lib/retirement/resultText';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { CardHeader } from '../../ui/CardHeader';
import type { AnalysisProps } from '../PlanRoute';
import { TableCard } from '../TableCard';

const DECILE_NAMES = ['Worst', '2nd', '3rd', '4th', '5th', '6th', '7th', '8th', '9th', 'Best'];

export function DecileTable({
  savedPlan: { plan },
  analysis: { downMarket },
}: AnalysisProps): ReactElement {
  return (
    <TableCard
      header={
        <CardHeader
          title="Every kind of start"
          caption={`Each tenth is 1,000 scenarios. Its return is the typical one for ${describeEarlyYears(plan)}, after inflation and fees.`}
        />
      }
      columnTitles={['Tenth', 'Yearly return', 'Success']}
      rows={DECILE_NAMES.map((name, decile) => ({
        key: name,
        cells: [
          name,
          formatPercent(downMarket.decileReturns[decile], 1),
          formatSuccessRate(downMarket.decileSuccessRates[decile]),
        ],
        isEmphasized: decile === 0,
      }))}
    />
  );
}
