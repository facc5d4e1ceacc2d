import type { ReactElement } from 'react';

import { TabHeader } from '../../ui/TabHeader';
import { TransactionListScreen } from './TransactionListScreen';

export function ActivityScreen(): ReactElement {
  return (
    <TransactionListScreen isTabRoot header={<TabHeader title="Activity" />} initialFilter={{}} />
  );
}
