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
/** These keep the canvas within the texture size of a phone's GPU. The list has no limit. */
const EXPANDED_COUNTS = { sources: 12, destinations: 40, tags: 12 };
/** From this amount, whole units no longer fit in a label. */
const MINIMUM_COMPACT_CENTS = 10_000_000;

function getNodeColor({ type, origin }: FlowNode): ColorToken {
  if (type === 'saved') return 'positiveFill';
  if (type === 'fromSavings') return 'warningFill';
  if (!origin) return 'series5';
  return origin.kind === 'income' ? 'primary' : CATEGORY_GROUP_COLORS[origin.category.group];
}

interface FlowDiagramProps {
  flow: MoneyFlow;
  onShowList: () => void;
}

export function FlowDiagram({ flow, onShowList }: FlowDiagramProps): ReactElement {
  const currency = useHomeCurrency();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const counts = isExpanded ? EXPANDED_COUNTS : COLLAPSED_COUNTS;
  const destinations = collapseNodes(flow.destinations, counts.destinations);
  const selected =
    destinations.find(({ key }) => key === selectedKey) ?? destinations.find(hasTaggedSpending);

  function getPressHandler(node: FlowNode): () => void {
    if (node.type === 'other') return isExpanded ? onShowList : () => setIsExpanded(true);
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
        sources={collapseNodes(flow.sources, counts.sources).map(convertNode)}
        destinations={destinations.map(convertNode)}
        branch={
          selected?.tags && {
            parentKey: selected.key,
            nodes: collapseNodes(selected.tags, counts.tags).map(convertNode),
          }
        }
      />
      {isExpanded && (
        <TextButton label="Show fewer" icon="chevron-up" onPress={() => setIsExpanded(false)} />
      )}
      <Divider />
      <AppText variant="caption">
        Tap a category to see its tags, and again for its transactions. Transfers are left out.
      </AppText>
    </Surface>
  );
}
