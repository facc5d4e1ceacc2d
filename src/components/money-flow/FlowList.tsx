import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINIMUM_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import { hasTaggedSpending, type FlowNode, type MoneyFlow } from '@/lib/money-flow/moneyFlow';
import { formatCents } from '@/lib/money/formatMoney';
import { sumCents } from '@/lib/spending/cashFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import { getCategoryIcon } from '../categories/getCategoryIcon';
import { AppText } from '../ui/AppText';
import { CELL_DIVIDER_INSET } from '../ui/CellGroup';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { Touchable } from '../ui/Touchable';
import { createOpenHandler } from './createOpenHandler';

/** The whole flow as rows with exact amounts. */
export function FlowList({ flow }: { flow: MoneyFlow }): ReactElement {
  const currency = useHomeCurrency();

  function renderTag(node: FlowNode): ReactElement {
    return (
      <Touchable key={node.key} onPress={createOpenHandler(node, flow.month)} style={styles.tag}>
        <AppText>{node.label}</AppText>
        <AppText variant="tableCell" style={styles.tagAmount}>
          {formatCents(node.amountCents, { currency })}
        </AppText>
      </Touchable>
    );
  }

  function renderSection(title: string, nodes: FlowNode[]): ReactElement {
    return (
      <ListSection
        title={title}
        action={{
          label: formatCents(sumCents(nodes), { currency }),
          onPress: () => openTotalTransactions('cashFlow', buildSingleMonthRange(flow.month)),
        }}
      >
        {nodes.map((node) => (
          <View key={node.key}>
            <ListCell
              title={node.label}
              icon={node.origin ? getCategoryIcon(node.origin.category) : 'wallet-outline'}
              iconTone={node.type === 'saved' ? 'positive' : 'neutral'}
              value={formatCents(node.amountCents, { currency })}
              onPress={createOpenHandler(node, flow.month)}
            />
            {hasTaggedSpending(node) && node.tags?.map(renderTag)}
          </View>
        ))}
      </ListSection>
    );
  }

  return (
    <>
      {renderSection('Where it came from', flow.sources)}
      {renderSection('Where it went', flow.destinations)}
      <AppText variant="caption" align="center">
        A purchase with several tags is divided equally among them.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingLeft: CELL_DIVIDER_INSET,
    paddingRight: SPACING.lg,
  },
  tagAmount: { flexShrink: 0 },
});
