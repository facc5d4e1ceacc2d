import type { ReactElement } from 'react';

import { ImportPrompt } from '../spending/ImportPrompt';

export function StarterHistoryPrompt(): ReactElement {
  return (
    <ImportPrompt
      icon="pie-chart-outline"
      title="Start from real spending"
      message="A starter budget needs at least one full month of transactions from the past year."
      actionLabel="Import more history"
    />
  );
}
