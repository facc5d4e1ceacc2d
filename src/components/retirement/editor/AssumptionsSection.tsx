import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import type { PlanSection } from './planSection';

const SERIES = [
  { label: 'Stock', mean: 'assumptions.stockMeanPct', deviation: 'assumptions.stockSdPct' },
  { label: 'Bond', mean: 'assumptions.bondMeanPct', deviation: 'assumptions.bondSdPct' },
  {
    label: 'Inflation',
    mean: 'assumptions.inflationMeanPct',
    deviation: 'assumptions.inflationSdPct',
  },
] as const;

export const ASSUMPTIONS_SECTION: PlanSection = {
  title: 'Market assumptions',
  icon: 'trending-up-outline',
  help: 'Yearly averages before inflation. Swing is the standard deviation: two years in three land within it.',
  fieldNames: ['assumptions'],
  formatSummary: ({ assumptions }) =>
    `Stocks ${assumptions.stockMeanPct}% · bonds ${assumptions.bondMeanPct}% · inflation ${assumptions.inflationMeanPct}%`,
  Fields: ({ form }) =>
    SERIES.map(({ label, mean, deviation }) => (
      <GridRow key={label}>
        <NumberInput
          allowsNegative
          label={`${label} average`}
          suffix="%"
          {...form.bindField(mean)}
        />
        <NumberInput label={`${label} swing`} suffix="%" {...form.bindField(deviation)} />
      </GridRow>
    )),
};
