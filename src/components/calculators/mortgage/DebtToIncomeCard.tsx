import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import {
  HOUSING_LIMIT_PERCENT,
  TOTAL_DEBT_LIMIT_PERCENT,
  type DebtToIncome,
} from '@/lib/calculators/debtToIncome';
import type { MortgageFields } from '@/lib/calculators/mortgageInputs';

import { CardHeader } from '../../ui/CardHeader';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { GridRow } from '../../ui/GridRow';
import { Surface } from '../../ui/Surface';
import { DebtRatioBar } from './DebtRatioBar';

interface DebtToIncomeCardProps {
  form: CalculatorForm<MortgageFields>;
  debtToIncome: DebtToIncome | null;
}

export function DebtToIncomeCard({ form, debtToIncome }: DebtToIncomeCardProps): ReactElement {
  return (
    <Surface>
      <CardHeader title="Debt to income" caption="The share of your pay before tax" />
      <DebtRatioBar
        label="Housing"
        percent={debtToIncome?.housingPercent}
        limitPercent={HOUSING_LIMIT_PERCENT}
      />
      <DebtRatioBar
        label="All debts"
        percent={debtToIncome?.totalDebtPercent}
        limitPercent={TOTAL_DEBT_LIMIT_PERCENT}
      />
      <GridRow>
        <CurrencyInput
          label="Income"
          placeholder="0"
          suffix="/yr"
          {...form.bindField('annualIncomeCents')}
        />
        <CurrencyInput
          label="Other debts"
          placeholder="0"
          suffix="/mo"
          {...form.bindField('otherDebtCents')}
        />
      </GridRow>
    </Surface>
  );
}
