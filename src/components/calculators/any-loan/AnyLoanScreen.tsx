import type { ReactElement } from 'react';

import { useCalculator } from '@/hooks/calculators/useCalculator';
import {
  ANY_LOAN_CALCULATOR,
  convertLoanAnswerToField,
  type AnyLoanFields,
} from '@/lib/calculators/anyLoanCalculator';

import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { CalculatorScreen } from '../CalculatorScreen';
import { BalanceCard } from '../loan/BalanceCard';
import { ComparisonCard } from '../loan/ComparisonCard';
import { ExtraPaymentsCard } from '../loan/ExtraPaymentsCard';
import { PinButton } from '../loan/PinButton';
import { AnyLoanBreakdown } from './AnyLoanBreakdown';
import { AnyLoanForm } from './AnyLoanForm';
import { formatLoanAnswer } from './formatLoanAnswer';

const QUESTIONS = [
  { value: 'payment', label: 'Payment' },
  { value: 'amount', label: 'Amount' },
  { value: 'term', label: 'Term' },
  { value: 'rate', label: 'Rate' },
] as const;

export function AnyLoanScreen(): ReactElement {
  const { form, output } = useCalculator(ANY_LOAN_CALCULATOR);
  const { result, isStale } = output;

  function changeQuestion(solveFor: AnyLoanFields['solveFor']): void {
    const answerField = result && !isStale ? convertLoanAnswerToField(result, form.fields) : {};
    form.updateFields({ ...answerField, solveFor });
  }

  return (
    <CalculatorScreen
      output={output}
      controls={
        <>
          <SectionHeader title="Solve for" />
          <SegmentedControl
            label="Solve for"
            options={QUESTIONS}
            value={form.fields.solveFor}
            onChange={changeQuestion}
          />
        </>
      }
      formatAnswer={formatLoanAnswer}
      renderBreakdown={(loanResult) => <AnyLoanBreakdown result={loanResult} />}
      cardAction={<PinButton output={output} />}
    >
      <ComparisonCard output={output} />
      <AnyLoanForm form={form} result={result} />
      <BalanceCard output={output} />
      <ExtraPaymentsCard form={form} result={result} />
    </CalculatorScreen>
  );
}
