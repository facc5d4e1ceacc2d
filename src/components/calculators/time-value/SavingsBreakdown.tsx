import type { ReactElement } from 'react';

import type { SavingsResult } from '@/lib/calculators/savingsCalculator';
import type { SavingsPoint } from '@/lib/calculators/savingsProjection';
import { formatCents, formatCompactCents } from '@/lib/money/formatMoney';

import { ChartLegend } from '../../charts/ChartLegend';
import type { TooltipContent } from '../../charts/ChartTooltip';
import { LineChart, type ChartBand } from '../../charts/LineChart';
import type { LineSeries } from '../../charts/LineMark';
import { buildAmountLegend, describeAmountParts, type AmountPart } from '../amountParts';
import { buildTimeAxis, formatElapsedTime } from '../timeAxis';
import { SavingsTakeaway } from './SavingsTakeaway';

function listParts(direction: SavingsResult['direction'], point: SavingsPoint): AmountPart[] {
  const growth: AmountPart = { label: 'Growth', color: 'positiveFill', value: point.growthCents };
  if (direction === 'deposit') {
    return [{ label: 'You put in', color: 'series1', value: point.contributedCents }, growth];
  }
  return [
    { label: 'You take out', color: 'series3', value: point.withdrawnCents },
    growth,
    { label: 'Balance', color: 'series1', value: point.balanceCents },
  ];
}

/** Stacks growth on the contributions. */
function buildDepositMarks(points: SavingsPoint[]): { series: LineSeries[]; bands: ChartBand[] } {
  const contributions = points.map(({ contributedCents }) => contributedCents);
  const balances = points.map(({ balanceCents }) => balanceCents);
  return {
    series: [
      { color: 'positiveFill', values: balances },
      { color: 'series1', values: contributions },
    ],
    bands: [
      {
        color: 'series1',
        opacity: 0.26,
        lowerValues: points.map(() => 0),
        upperValues: contributions,
      },
      { color: 'positiveFill', opacity: 0.26, lowerValues: contributions, upperValues: balances },
    ],
  };
}

function buildWithdrawalMarks(points: SavingsPoint[]): { series: LineSeries[] } {
  return {
    series: [
      { color: 'series3', values: points.map(({ withdrawnCents }) => withdrawnCents) },
      { color: 'positiveFill', values: points.map(({ growthCents }) => growthCents) },
      { color: 'series1', hasFill: true, values: points.map(({ balanceCents }) => balanceCents) },
    ],
  };
}

export function SavingsBreakdown({ result }: { result: SavingsResult }): ReactElement {
  const { direction, points, finalPoint } = result;
  const finalParts = listParts(direction, finalPoint);

  function buildTooltip(point: SavingsPoint): TooltipContent {
    const rows = listParts(direction, point).map(({ label, value }) => ({
      label,
      value: formatCents(value),
    }));
    if (direction === 'deposit')
      rows.push({ label: 'Balance', value: formatCents(point.balanceCents) });
    return { title: formatElapsedTime(point.monthCount), rows };
  }

  return (
    <>
      <SavingsTakeaway result={result} />
      <LineChart
        {...(direction === 'deposit' ? buildDepositMarks(points) : buildWithdrawalMarks(points))}
        height={190}
        accessibilityLabel={`${formatElapsedTime(finalPoint.monthCount)}: ${describeAmountParts(finalParts)}`}
        xValues={points.map(({ monthCount }) => monthCount)}
        xAxis={buildTimeAxis(finalPoint.monthCount)}
        yAxis={{ formatValue: formatCompactCents }}
        getTooltip={(index) => buildTooltip(points[index])}
      />
      <ChartLegend items={buildAmountLegend(finalParts)} />
    </>
  );
}
