import { useState, type ReactElement } from 'react';

import { useMoneyFlow } from '@/hooks/money-flow/useMoneyFlow';
import { useMonthSelection } from '@/hooks/spending/useMonthSelection';
import { formatMonthName } from '@/lib/dates/formatDate';
import type { MoneyFlow } from '@/lib/money-flow/moneyFlow';

import { ImportPrompt } from '../spending/ImportPrompt';
import { UnconvertedBanner } from '../spending/UnconvertedBanner';
import type { Action } from '../ui/controlTypes';
import { MonthStepper } from '../ui/MonthStepper';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { FlowDiagram } from './FlowDiagram';
import { FlowList } from './FlowList';
import { FlowSummaryCard } from './FlowSummaryCard';

export function MoneyFlowScreen(): ReactElement {
  const selection = useMonthSelection();
  const query = useMoneyFlow(selection.value);
  const [isList, setIsList] = useState(false);
  const viewAction: Required<Action> = {
    label: isList ? 'Show as diagram' : 'Show as list',
    icon: isList ? 'git-network-outline' : 'list-outline',
    onPress: () => setIsList(!isList),
  };

  function renderFlow(flow: MoneyFlow): ReactElement {
    if (flow.sources.length === 0) {
      return (
        <ImportPrompt
          icon="git-network-outline"
          title={`Nothing in ${formatMonthName(flow.month)} yet`}
          message="Import a statement for this month to follow your income to where it went."
        />
      );
    }
    return (
      <>
        <FlowSummaryCard flow={flow} />
        {isList ? (
          <FlowList flow={flow} />
        ) : (
          <FlowDiagram flow={flow} onShowList={() => setIsList(true)} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Money Flow"
          action={query.data?.sources.length ? viewAction : undefined}
        />
      }
    >
      <MonthStepper {...selection} />
      <QueryView query={query} skeletonHeight={420}>
        {(flow) => (
          <>
            <UnconvertedBanner currencies={flow.unconvertedCurrencies} />
            {renderFlow(flow)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
