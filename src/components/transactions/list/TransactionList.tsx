import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/app/useToday';
import type { TransactionPagesQuery } from '@/hooks/transactions/useTransactionList';
import type { TransactionSelection } from '@/hooks/transactions/useTransactionSelection';
import { formatDayHeading, formatNetTotal, type DayListItem } from '@/lib/transactions/dayGroups';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import { CardSegment } from '../../ui/CardSegment';
import { QueryView } from '../../ui/QueryView';
import { SectionHeader } from '../../ui/SectionHeader';
import { SelectableCell } from './SelectableCell';

interface TransactionListProps {
  query: TransactionPagesQuery;
  filter: TransactionFilter;
  selection: TransactionSelection;
  header: ReactElement;
  emptyState: ReactElement;
}

export function TransactionList({
  query,
  filter,
  selection,
  header,
  emptyState,
}: TransactionListProps): ReactElement {
  const today = useToday();
  const listRef = useRef<FlashListRef<DayListItem>>(null);
  // The search field is pinned, so a search can start while the list is scrolled.
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter.text]);

  function renderItem({ item }: { item: DayListItem }): ReactElement {
    if (item.type === 'day') {
      return (
        <View style={styles.dayHeading}>
          <SectionHeader
            title={formatDayHeading(item.date, today)}
            caption={formatNetTotal(item.entries)}
          />
        </View>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <SelectableCell
          entry={item.entry}
          selection={selection}
          showsSource={filter.isPossibleDuplicate}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={query.data?.items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A new or restored transaction must appear, not be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={header}
      ListFooterComponent={
        <QueryView query={query}>{({ items }) => items.length === 0 && emptyState}</QueryView>
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  footer: { paddingVertical: SPACING.md },
});
