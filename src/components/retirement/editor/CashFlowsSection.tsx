import { describeCashFlow } from '@/lib/retirement/planText';

import { CashFlowSheet } from './CashFlowSheet';
import type { PlanSection } from './planSection';
import { RowListEditor } from './RowListEditor';

export const CASH_FLOWS_SECTION: PlanSection = {
  title: 'Other income and costs',
  icon: 'swap-vertical-outline',
  help: 'Anything with a start and an end: part-time work, a partner who keeps working, a mortgage, an inheritance.',
  fieldNames: ['cashFlows'],
  formatSummary: ({ cashFlows }) => cashFlows.map(({ name }) => name).join(', '),
  Fields: ({ form }) => (
    <RowListEditor
      items={form.uncheckedPlan.cashFlows}
      addLabel="Add income or a cost"
      error={form.errors.cashFlows?.message}
      describeItem={(cashFlow) => ({ title: cashFlow.name, subtitle: describeCashFlow(cashFlow) })}
      renderSheet={(sheetProps) => <CashFlowSheet {...sheetProps} />}
      onChange={(cashFlows) => form.setValue('cashFlows', cashFlows)}
    />
  ),
};
