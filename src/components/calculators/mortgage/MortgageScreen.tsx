import type { ReactElement } from 'react';

import { useCalculator } from '@/hooks/calculators/useCalculator';
import { MORTGAGE_CALCULATOR } from '@/lib/calculators/mortgageCalculator';

import { BalanceCard } from '../loan/BalanceCard';
import { ExtraPaymentsCard } from '../loan/ExtraPaymentsCard';
import { PurchaseScreen } from '../loan/PurchaseScreen';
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
    <PurchaseScreen
      form={form}
      output={output}
      renderBreakdown={(mortgage) => <MortgageBreakdown result={mortgage} />}
    >
      <MortgageForm form={form} priceCents={result?.priceCents} />
      {result && <PmiBanner result={result} />}
      <BalanceCard output={output} />
      <ClosingCard form={form} result={result} />
      <ExtraPaymentsCard form={form} result={result} />
      <DebtToIncomeCard form={form} debtToIncome={result?.debtToIncome ?? null} />
      {result && <AddToPlanCell schedule={result.schedule} />}
    </PurchaseScreen>
  );
}
