import { useState, type ReactElement } from 'react';

import { CATEGORY_GROUP_COLORS } from '@/constants/categoryColors';
import type { ColorToken } from '@/constants/colors';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import {
  collapseNodes,
  hasTaggedSpending,
  type FlowNode,
  type MoneyFlow,
} from '@/lib/money-flow/moneyFlow';
import { formatCompactCents, formatRoundedCents } from '@/lib/money/formatMoney';

import { SankeyChart } from '../charts/SankeyChart';
import type { SankeyNode } from '../charts/sankeyLayout';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Surface } from '../ui/Surface';
import { TextButton } from '../ui/TextButton';
import { createOpenHandler } from './createOpenHandler';

const COLLAPSED_COUNTS = { sources: 3, destinations: 7, tags: 5 };
/** From this amount, whole units no longer fit in a label. */
const MINIMUM_COMPACT_CENTS = 10_000_000;

function getNodeColor({ type, origin }: FlowNode): ColorToken {
  if (type === 'saved') return 'positiveFill';
  if (type === 'fromSavings') return 'warningFill';
  if (!origin) return 'series5';
  return origin.kind === 'income' ? 'primary' : CATEGORY_GROUP_COLORS[origin.category.group];
}

export function FlowDiagram({ flow }: { flow: MoneyFlow }): ReactElement {
  const currency = useHomeCurrency();
  const [showsAll, setShowsAll] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  function listVisibleNodes(nodes: FlowNode[], collapsedCount: number): FlowNode[] {
    return showsAll ? nodes : collapseNodes(nodes, collapsedCount);
  }

  const destinations = listVisibleNodes(flow.destinations, COLLAPSED_COUNTS.destinations);
  const selected =
    destinations.find(({ key }) => key === selectedKey) ?? destinations.find(hasTaggedSpending);

  function getPressHandler(node: FlowNode): (() => void) | undefined {
    if (node.type === 'other') return () => setShowsAll(true);
    if (node.tags && node !== selected) return () => setSelectedKey(node.key);
    return createOpenHandler(node, flow.month);
  }

  function formatAmount(amountCents: number): string {
    const isCompact = Math.abs(amountCents) >= MINIMUM_COMPACT_CENTS;
    return (isCompact ? formatCompactCents : formatRoundedCents)(amountCents, { currency });
  }

  function convertNode(node: FlowNode): SankeyNode {
    return {
      key: node.key,
      label: node.label,
      value: node.amountCents,
      valueText: formatAmount(node.amountCents),
      color: getNodeColor(node),
      onPress: getPressHandler(node),
    };
  }

  return (
    <Surface>
      <SankeyChart
        accessibilityLabel={`Flow diagram of ${formatAmount(flow.incomeCents)} income and ${formatAmount(flow.spendingCents)} spending`}
        columnTitles={['Income', 'Categories', 'Tags']}
        sources={listVisibleNodes(flow.sources, COLLAPSED_COUNTS.sources).map(convertNode)}
        destinations={destinations.map(convertNode)}
        branch={
          selected?.tags && {
            parentKey: selected.key,
            nodes: listVisibleNodes(selected.tags, COLLAPSED_COUNTS.tags).map(convertNode),
          }
        }
      />
      {showsAll && (
        <TextButton label="Show fewer" icon="chevron-up" onPress={() => setShowsAll(false)} />
      )}
      <Divider />
      <AppText variant="caption">
        Tap a category to see its tags, and again for its transactions. Transfers are left out.
      </AppText>
    </Surface>
  );
}
