import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import { formatRate } from '@/lib/calculators/loan';
import type { MortgageResult } from '@/lib/calculators/mortgageCalculator';
import type { MortgageFields } from '@/lib/calculators/mortgageInputs';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';

import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { StatGroup } from '../../ui/StatGroup';
import { Surface } from '../../ui/Surface';

interface ClosingCardProps {
  form: CalculatorForm<MortgageFields>;
  result: MortgageResult | null;
}

function describeCashToClose({
  downPaymentCents,
  pointsCents,
  closingCostCents,
}: MortgageResult): string {
  return `${formatRoundedCents(downPaymentCents)} down, ${formatRoundedCents(pointsCents + closingCostCents)} in points and costs`;
}

export function ClosingCard({ form, result }: ClosingCardProps): ReactElement {
  return (
    <Surface>
      <CardHeader title="Closing" caption={result ? describeCashToClose(result) : undefined} />
      {result && (
        <StatGroup
          stats={[
            { label: 'Cash to close', value: formatCents(result.cashToCloseCents) },
            {
              label: 'APR',
              value: result.aprPercent === null ? 'Over 1,000%' : formatRate(result.aprPercent),
            },
          ]}
        />
      )}
      <GridRow>
        <NumberInput
          label="Points"
          placeholder="0"
          suffix="% of loan"
          {...form.bindField('pointsPercent')}
        />
        <CurrencyInput
          label="Closing costs"
          placeholder="0"
          {...form.bindField('closingCostCents')}
        />
      </GridRow>
      <AppText variant="caption">
        APR is your rate with points, closing costs and PMI counted in.
      </AppText>
    </Surface>
  );
}
