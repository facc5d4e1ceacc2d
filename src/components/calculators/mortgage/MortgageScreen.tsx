import type { ReactElement } from 'react';

import { useCalculator } from '@/hooks/calculators/useCalculator';
import { MORTGAGE_CALCULATOR } from '@/lib/calculators/mortgageCalculator';

import { SegmentedControl } from '../../ui/SegmentedControl';
import { CalculatorScreen } from '../CalculatorScreen';
import { PURCHASE_QUESTIONS } from '../fields/PriceOrBudgetField';
import { BalanceCard } from '../loan/BalanceCard';
import { ComparisonCard } from '../loan/ComparisonCard';
import { ExtraPaymentsCard } from '../loan/ExtraPaymentsCard';
import { formatPurchaseAnswer } from '../loan/formatPurchaseAnswer';
import { PinButton } from '../loan/PinButton';
import { AddToPlanCell } from './AddToPlanCell';
import { ClosingCard } from './ClosingCard';
import { DebtToIncomeCard } from './DebtToIncomeCard';
import { MortgageBreakdown } from './MortgageBreakdown';
import { MortgageForm } from './MortgageForm';
import { PmiBanner } from './PmiBanner';

export function MortgageScreen(): ReactElement {
  const { form, output } = useCalculator(MORTGAGE_CALCULATOR);
  const { result } = output;
  return (
    <CalculatorScreen
      output={output}
      controls={
        <SegmentedControl
          label="Solve for"
          options={PURCHASE_QUESTIONS}
          {...form.bindField('solveFor')}
        />
      }
      formatAnswer={formatPurchaseAnswer}
      renderBreakdown={(mortgage) => <MortgageBreakdown result={mortgage} />}
      cardAction={<PinButton output={output} />}
    >
      <ComparisonCard output={output} />
      <MortgageForm form={form} priceCents={result?.priceCents} />
      {result && <PmiBanner result={result} />}
      <BalanceCard output={output} />
      <ClosingCard form={form} result={result} />
      <ExtraPaymentsCard form={form} result={result} />
      <DebtToIncomeCard form={form} debtToIncome={result?.debtToIncome ?? null} />
      {result && <AddToPlanCell schedule={result.schedule} />}
    </CalculatorScreen>
  );
}
