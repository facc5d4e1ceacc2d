import type { ReactElement } from 'react';

import type { CalculatorOutput } from '@/hooks/calculators/useCalculator';
import { summarizeLoan, type LoanResult } from '@/lib/calculators/loanResult';
import { updateCalculator } from '@/stores/calculatorStore';

import { PillButton } from '../../ui/PillButton';

export function PinButton({
  output,
}: {
  output: CalculatorOutput<LoanResult>;
}): ReactElement | null {
  const { name, result } = output;
  if (!result) return null;
  return (
    <PillButton
      label="Pin to compare"
      icon="git-compare-outline"
      onPress={() => updateCalculator(name, { pinnedLoan: summarizeLoan(result) })}
    />
  );
}
