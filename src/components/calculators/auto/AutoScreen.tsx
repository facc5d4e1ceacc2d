import type { ReactElement } from 'react';

import { useCalculator } from '@/hooks/calculators/useCalculator';
import { AUTO_CALCULATOR } from '@/lib/calculators/autoCalculator';

import { BalanceCard } from '../loan/BalanceCard';
import { ExtraPaymentsCard } from '../loan/ExtraPaymentsCard';
import { PurchaseScreen } from '../loan/PurchaseScreen';
import { AutoBreakdown } from './AutoBreakdown';
import { AutoForm } from './AutoForm';

export function AutoScreen(): ReactElement {
  const { form, output } = useCalculator(AUTO_CALCULATOR);
  return (
    <PurchaseScreen
      form={form}
      output={output}
      renderBreakdown={(result) => <AutoBreakdown result={result} />}
    >
      <AutoForm form={form} />
      <BalanceCard output={output} />
      <ExtraPaymentsCard form={form} result={output.result} />
    </PurchaseScreen>
  );
}
