import type { ReactElement } from 'react';

import { SaveAsGoalCell } from '@/components/goals/SaveAsGoalCell';
import { useCalculator } from '@/hooks/calculators/useCalculator';
import { SAVINGS_CALCULATOR } from '@/lib/calculators/savingsCalculator';

import { CalculatorScreen } from '../CalculatorScreen';
import { SavingsBreakdown } from './SavingsBreakdown';
import { SavingsForm } from './SavingsForm';
import { SavingsQuestionChips } from './SavingsQuestionChips';
import { SavingsTable } from './SavingsTable';
import { SavingsTimingControls } from './SavingsTimingControls';
import { formatSavingsAnswer } from './savingsWording';

export function TimeValueScreen(): ReactElement {
  const { form, output } = useCalculator(SAVINGS_CALCULATOR);
  const { result } = output;
  return (
    <CalculatorScreen
      output={output}
      controls={<SavingsQuestionChips form={form} output={output} />}
      formatAnswer={formatSavingsAnswer}
      renderBreakdown={(savings) => <SavingsBreakdown result={savings} />}
    >
      <SavingsForm form={form} />
      <SavingsTimingControls form={form} />
      {result && <SaveAsGoalCell result={result} />}
      {result && <SavingsTable result={result} />}
    </CalculatorScreen>
  );
}
