import type { ReactElement } from 'react';

import { ChartLegend } from '../../charts/ChartLegend';
import { StackedBar } from '../../charts/StackedBar';
import { buildAmountLegend, describeAmountParts, type AmountPart } from '../amountParts';

export function CostBar({ parts }: { parts: AmountPart[] }): ReactElement {
  return (
    <>
      <StackedBar segments={parts} accessibilityLabel={describeAmountParts(parts)} />
      <ChartLegend items={buildAmountLegend(parts)} />
    </>
  );
}
