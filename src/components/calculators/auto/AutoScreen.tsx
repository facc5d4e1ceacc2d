import type { ReactElement } from 'react';

import { useCalculator } from '@/hooks/calculators/useCalculator';
import { AUTO_CALCULATOR } from '@/lib/calculators/autoCalculator';

import { SegmentedControl } from '../../ui/SegmentedControl';
import { CalculatorScreen } from '../CalculatorScreen';
import { PURCHASE_QUESTIONS } from '../fields/PriceOrBudgetField';
import { BalanceCard } from '../loan/BalanceCard';
import { ComparisonCard } from '../loan/ComparisonCard';
import { ExtraPaymentsCard } from '../loan/ExtraPaymentsCard';
import { formatPurchaseAnswer } from '../loan/formatPurchaseAnswer';
import { PinButton } from '../loan/PinButton';
import { AutoBreakdown } from './AutoBreakdown';
import { AutoForm } from './AutoForm';

export function AutoScreen(): ReactElement {
  const { form, output } = useCalculator(AUTO_CALCULATOR);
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
      renderBreakdown={(result) => <AutoBreakdown result={result} />}
      cardAction={<PinButton output={output} />}
    >
      <ComparisonCard output={output} />
      <AutoForm form={form} />
      <BalanceCard output={output} />
      <ExtraPaymentsCard form={form} result={output.result} />
    </CalculatorScreen>
  );
}
