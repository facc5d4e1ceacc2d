import { range } from 'd3-array';
import type { ReactElement } from 'react';

import { formatPercent } from '@/lib/money/formatNumber';
import { MINIMUM_STOCK_PCT } from '@/lib/retirement/plan';
import { calculateMeanReturn } from '@/lib/retirement/planFigures';

import { Column } from '../../ui/Column';
import { FigureText } from '../../ui/FigureText';
import { Row } from '../../ui/Row';
import { Slider } from '../../ui/Slider';
import type { PlanSection, SectionFieldsProps } from './planSection';

const STOCK_PCT_STOPS = range(MINIMUM_STOCK_PCT, 101, 10);

function getProfileName(stockPct: number): string {
  if (stockPct < 50) return 'Conservative';
  if (stockPct < 70) return 'Balanced';
  return stockPct < 90 ? 'Growth' : 'Aggressive';
}

function RiskMixFields({ form }: SectionFieldsProps): ReactElement {
  const stockPct = Number(form.values.stockPct);
  return (
    <>
      <Row>
        <Column fills>
          <FigureText
            variant="amountMedium"
            color="info"
            suffix="stocks"
          >{`${stockPct}%`}</FigureText>
        </Column>
        <Column fills>
          <FigureText
            variant="amountMedium"
            align="right"
            suffix="bonds"
          >{`${100 - stockPct}%`}</FigureText>
        </Column>
      </Row>
      <Slider
        label="Share in stocks"
        stops={STOCK_PCT_STOPS}
        value={stockPct}
        formatValue={(value) => `${value}%`}
        onChange={(value) => form.setValue('stockPct', value)}
      />
    </>
  );
}

export const RISK_MIX_SECTION: PlanSection = {
  title: 'Risk mix',
  icon: 'options-outline',
  help: 'More stocks grow faster on average, and fall further in bad years.',
  fieldNames: ['stockPct'],
  summaryFieldNames: ['assumptions'],
  formatSummary: (plan) =>
    `${getProfileName(plan.stockPct)} · ${formatPercent(calculateMeanReturn(plan), 1)} average return`,
  Fields: RiskMixFields,
};
