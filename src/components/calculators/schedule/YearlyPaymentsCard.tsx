import { ticks } from 'd3-array';
import type { ReactElement } from 'react';

import { findCrossoverYear, type ScheduleYear } from '@/lib/calculators/amortization';
import type { LoanResult } from '@/lib/calculators/loanResult';
import { formatCents, formatCompactCents } from '@/lib/money/formatMoney';

import { BarChart } from '../../charts/BarChart';
import { ChartLegend } from '../../charts/ChartLegend';
import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { StrongText } from '../../ui/StrongText';
import { Surface } from '../../ui/Surface';
import { buildAmountLegend, describeAmountParts, listLoanParts } from '../amountParts';

const TICK_COUNT = 4;

interface YearlyPaymentsCardProps {
  result: LoanResult;
  years: ScheduleYear[];
}

export function YearlyPaymentsCard({ result, years }: YearlyPaymentsCardProps): ReactElement {
  const parts = listLoanParts(result);
  const crossoverYear = findCrossoverYear(years);
  return (
    <Surface>
      <CardHeader title="Where each year’s payments go" caption="Dollars paid per year" />
      <BarChart
        height={190}
        accessibilityLabel={`Payments by year. ${describeAmountParts(parts)}`}
        xValues={years.map(({ yearNumber }) => yearNumber)}
        series={[
          { color: 'series1', values: years.map(({ principalCents }) => principalCents) },
          { color: 'series5', values: years.map(({ interestCents }) => interestCents) },
        ]}
        xAxis={{
          ticks: [
            1,
            ...ticks(0, years.length, TICK_COUNT).filter(
              (tick) => Number.isInteger(tick) && tick > 1,
            ),
          ],
          formatValue: (yearNumber) => (yearNumber === 1 ? 'Year 1' : String(yearNumber)),
        }}
        yAxis={{ formatValue: formatCompactCents }}
        getTooltip={(index) => ({
          title: `Year ${years[index].yearNumber}`,
          rows: [
            { label: 'Principal', value: formatCents(years[index].principalCents) },
            { label: 'Interest', value: formatCents(years[index].interestCents) },
          ],
        })}
      />
      <ChartLegend items={buildAmountLegend(parts)} />
      {crossoverYear === 1 ? (
        <AppText>
          You pay more principal than interest <StrongText>every year</StrongText>.
        </AppText>
      ) : (
        <AppText>
          Principal overtakes interest in <StrongText>year {crossoverYear}</StrongText>.
        </AppText>
      )}
    </Surface>
  );
}
