import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { MortgageResult } from '@/lib/calculators/mortgageCalculator';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';

import { ChartLegend } from '../../charts/ChartLegend';
import { DonutChart } from '../../charts/DonutChart';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { StrongText } from '../../ui/StrongText';
import { buildAmountLegend, describeAmountParts, type AmountPart } from '../amountParts';
import { LoanStats } from '../loan/LoanStats';

/** With less room than this, the legend moves beneath the chart. */
const MINIMUM_LEGEND_WIDTH = 160;

export function MortgageBreakdown({ result }: { result: MortgageResult }): ReactElement {
  const { monthlyCents, monthlyTotalCents, amountCents, schedule } = result;
  const { fontScale } = useWindowDimensions();
  const allParts: AmountPart[] = [
    { label: 'Loan payment', color: 'series1', value: monthlyCents.loan },
    { label: 'Property tax', color: 'series2', value: monthlyCents.propertyTax },
    { label: 'Insurance', color: 'series3', value: monthlyCents.insurance },
    { label: 'HOA fees', color: 'series4', value: monthlyCents.hoa },
    { label: 'PMI', color: 'series5', value: monthlyCents.pmi },
  ];
  const parts = allParts.filter(({ value }) => value > 0);
  const loanFraction = monthlyTotalCents > 0 ? monthlyCents.loan / monthlyTotalCents : 0;

  return (
    <>
      {result.solveFor === 'price' && (
        <AppText>
          That comes to <StrongText>{formatCents(monthlyTotalCents)}</StrongText> a month.
        </AppText>
      )}
      <Row wraps gap="lg" justify="center">
        <DonutChart
          segments={parts}
          label={formatPercent(loanFraction)}
          caption="loan"
          accessibilityLabel={describeAmountParts(parts)}
        />
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MINIMUM_LEGEND_WIDTH * fontScale }}>
          <ChartLegend items={buildAmountLegend(parts)} />
        </View>
      </Row>
      <LoanStats
        result={result}
        stats={[
          { label: 'Loan amount', value: formatRoundedCents(amountCents) },
          { label: 'Total interest', value: formatRoundedCents(schedule.totalInterestCents) },
        ]}
      />
    </>
  );
}
