import type { ReactElement } from 'react';

import { useBudgetActions } from '@/hooks/budgets/useBudgetActions';
import { useStarterBudget } from '@/hooks/budgets/useBudgetQueries';
import { convertToBudgetLine } from '@/lib/budgets/budget';
import type { StarterBudget } from '@/lib/budgets/starterBudget';
import { formatCount } from '@/lib/money/formatNumber';

import { ActionButton } from '../ui/ActionButton';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import type { BudgetSheetProps } from './budgetSheetProps';
import { LimitSections } from './LimitSections';
import { StarterHistoryPrompt } from './StarterHistoryPrompt';
import { StarterNotes } from './StarterNotes';

/** Shows the starter budget before it replaces the lines of `year`. */
export function StarterSheet({ year, limits, onClose }: BudgetSheetProps): ReactElement {
  const query = useStarterBudget();
  const { replaceLines } = useBudgetActions(year);
  const saveLabel =
    limits.length > 0 ? `Replace my ${formatCount(limits.length, 'line')}` : 'Use this budget';

  async function saveStarter(starter: StarterBudget): Promise<void> {
    const { isSaved } = await replaceLines(
      starter.limits.map(convertToBudgetLine),
      'Starter budget saved',
    );
    if (isSaved) onClose();
  }

  function renderStarter(starter: StarterBudget | null): ReactElement {
    if (starter === null) return <StarterHistoryPrompt />;
    if (starter.limits.length === 0) return <StarterNotes starter={starter} />;
    return (
      <>
        <StarterNotes starter={starter} />
        <ActionButton label={saveLabel} onPress={() => void saveStarter(starter)} />
        <LimitSections limits={starter.limits} />
      </>
    );
  }

  return (
    <Sheet title="Starter budget" onClose={onClose}>
      <QueryView query={query}>{renderStarter}</QueryView>
    </Sheet>
  );
}
