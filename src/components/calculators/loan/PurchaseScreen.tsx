import type { ReactElement, ReactNode } from 'react';

import type { CalculatorForm, CalculatorOutput } from '@/hooks/calculators/useCalculator';
import type { AutoResult } from '@/lib/calculators/autoCalculator';
import type { PurchaseFields } from '@/lib/calculators/inputSchemas';
import type { MortgageResult } from '@/lib/calculators/mortgageCalculator';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';

import { SegmentedControl } from '../../ui/SegmentedControl';
import type { Answer } from '../AnswerCard';
import { CalculatorScreen } from '../CalculatorScreen';
import { ComparisonCard } from './ComparisonCard';
import { PinButton } from './PinButton';

const QUESTIONS = [
  { value: 'payment', label: 'Payment' },
  { value: 'price', label: 'Affordability' },
] as const;

type PurchaseResult = MortgageResult | AutoResult;

interface PurchaseScreenProps<Result> {
  form: CalculatorForm<PurchaseFields>;
  output: CalculatorOutput<Result>;
  renderBreakdown: (result: Result) => ReactNode;
  children: ReactNode;
}

function formatPurchaseAnswer(result: PurchaseResult): Answer {
  return result.solveFor === 'payment'
    ? { label: 'Monthly payment', value: formatCents(result.monthlyTotalCents) }
    : { label: 'You can afford', value: formatRoundedCents(result.priceCents) };
}

/** A calculator that gives the payment for a price, or the affordable price for a payment. */
export function PurchaseScreen<Result extends PurchaseResult>(
  props: PurchaseScreenProps<Result>,
): ReactElement {
  const { form, output, renderBreakdown, children } = props;
  return (
    <CalculatorScreen
      output={output}
      controls={
        <SegmentedControl label="Solve for" options={QUESTIONS} {...form.bindField('solveFor')} />
      }
      formatAnswer={formatPurchaseAnswer}
      renderBreakdown={renderBreakdown}
      cardAction={<PinButton output={output} />}
    >
      <ComparisonCard output={output} />
      {children}
    </CalculatorScreen>
  );
}
