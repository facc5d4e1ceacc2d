import { sort, union } from 'd3-array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CalculatorOutput } from '@/hooks/calculators/useCalculator';
import { countPaymentsToBalance, type Schedule } from '@/lib/calculators/amortization';
import type { LoanResult } from '@/lib/calculators/loanResult';
import { formatDuration, listSampleMonths } from '@/lib/calculators/term';
import { formatCents, formatCompactCents } from '@/lib/money/formatMoney';

import { ChartDot } from '../../charts/ChartDot';
import { ChartLegend } from '../../charts/ChartLegend';
import { LineChart } from '../../charts/LineChart';
import type { LineSeries } from '../../charts/LineMark';
import { CardHeader } from '../../ui/CardHeader';
import { PillButton } from '../../ui/PillButton';
import { Surface } from '../../ui/Surface';
import { buildTimeAxis, formatElapsedTime } from '../timeAxis';

function buildSeries(
  result: LoanResult,
  monthCounts: number[],
): (LineSeries & { label: string })[] {
  const listBalances = ({ months }: Schedule): number[] =>
    monthCounts
      .filter((count) => count <= months.length)
      .map((count) => (count === 0 ? result.loan.amountCents : months[count - 1].balanceCents));

  const balance: LineSeries = {
    color: 'series1',
    hasFill: true,
    values: listBalances(result.schedule),
  };
  if (!result.hasExtraPayments) return [{ ...balance, label: 'Balance' }];
  return [
    { ...balance, label: 'With extra' },
    {
      label: 'As scheduled',
      color: 'series5',
      isDashed: true,
      values: listBalances(result.baseSchedule),
    },
  ];
}

export function BalanceCard({
  output,
}: {
  output: CalculatorOutput<LoanResult>;
}): ReactElement | null {
  const { name, result } = output;
  if (!result) return null;

  const { loan, schedule, baseSchedule } = result;
  const totalMonths = baseSchedule.months.length;
  const monthCounts = sort(union(listSampleMonths(totalMonths), [schedule.months.length]));
  const series = buildSeries(result, monthCounts);
  const halfRepaidCount = countPaymentsToBalance(schedule, loan.amountCents / 2);
  const takeaway = `Half is repaid after ${formatDuration(halfRepaidCount)}`;

  return (
    <Surface>
      <CardHeader
        title="Balance left"
        caption={takeaway}
        trailing={
          <PillButton
            label="Schedule"
            icon="list-outline"
            accessibilityLabel="Payment schedule"
            onPress={() => router.push(`/calculators/schedule/${name}`)}
          />
        }
      />
      <LineChart
        height={160}
        accessibilityLabel={`Balance from ${formatCents(loan.amountCents)} to zero over ${formatDuration(schedule.months.length)}. ${takeaway}`}
        xValues={monthCounts}
        series={series}
        xAxis={buildTimeAxis(totalMonths)}
        yAxis={{ formatValue: formatCompactCents }}
        getTooltip={(index) => ({
          title: formatElapsedTime(monthCounts[index]),
          rows: series.map(({ label, values }) => ({
            label,
            value: formatCents(values[index] ?? 0),
          })),
        })}
        renderOverlay={({ xScale, yScale }) => (
          <ChartDot
            x={xScale(halfRepaidCount)}
            y={yScale(schedule.months[halfRepaidCount - 1].balanceCents)}
            color="primary"
          />
        )}
      />
      {result.hasExtraPayments && <ChartLegend items={series} />}
    </Surface>
  );
}
