import { sum } from 'd3-array';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINIMUM_TOUCH_SIZE } from '@/constants/layout';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { useOpenImport } from '@/hooks/import/useOpenImport';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { useTransactionPages, useTransactionTotals } from '@/hooks/transactions/useTransactionList';
import { useTransactionSelection } from '@/hooks/transactions/useTransactionSelection';
import {
  isFilterEmpty,
  UNCATEGORIZED_ID,
  type TransactionFilter,
} from '@/lib/transactions/transactionFilter';

import { ActionButton } from '../../ui/ActionButton';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { AddTransactionSheet } from '../add/AddTransactionSheet';
import { FilterChips } from '../filters/FilterChips';
import { BulkEditToolbar } from './BulkEditToolbar';
import { DuplicatesBanner } from './DuplicatesBanner';
import { ListEmptyState } from './ListEmptyState';
import { ListSummary } from './ListSummary';
import { TransactionList } from './TransactionList';
import { UncategorizedPrompt } from './UncategorizedPrompt';

const SEARCH_DELAY_MS = 150;

interface TransactionListScreenProps {
  header: ReactElement;
  isTabRoot?: boolean;
  initialFilter: TransactionFilter;
}

export function TransactionListScreen({
  header,
  isTabRoot,
  initialFilter,
}: TransactionListScreenProps): ReactElement {
  const [typedFilter, setTypedFilter] = useState(initialFilter);
  const filter = { ...typedFilter, text: useDebouncedValue(typedFilter.text, SEARCH_DELAY_MS) };
  const pagesQuery = useTransactionPages(filter);
  const { data: totals = [] } = useTransactionTotals(pagesQuery);
  const selection = useTransactionSelection();
  const [isAdding, setIsAdding] = useState(false);
  const openImport = useOpenImport();
  const openAddSheet = useGuardedAction(() => setIsAdding(true));
  const startSelection = useGuardedAction(selection.resetSelection);

  const totalCount = sum(totals, (total) => total.transactionCount);
  const isFiltered = !isFilterEmpty(filter);
  const onlyAccountId = filter.accountIds?.length === 1 ? filter.accountIds[0] : undefined;

  function changeFilter(nextFilter: TransactionFilter): void {
    setTypedFilter(nextFilter);
    // A bulk edit must not change transactions that the new filter hides.
    if (selection.selectedIds) selection.resetSelection();
  }

  const listHeader = (
    <Column gap="md">
      {(isFiltered || totalCount > 0) && (
        <FilterChips filter={typedFilter} onChange={changeFilter} />
      )}
      {(!isFiltered || filter.categoryIds?.includes(UNCATEGORIZED_ID)) && <UncategorizedPrompt />}
      {filter.isPossibleDuplicate && totalCount > 0 && <DuplicatesBanner filter={filter} />}
      {totalCount > 0 && (
        <ListSummary
          totals={totals}
          isFiltered={isFiltered}
          onAdd={openAddSheet}
          onSelect={selection.selectedIds ? undefined : startSelection}
        />
      )}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      isTabRoot={isTabRoot}
      header={header}
      footer={
        selection.selectedIds && (
          <BulkEditToolbar selection={selection} filter={filter} totalCount={totalCount} />
        )
      }
    >
      <Row>
        <Column fills>
          <SearchField
            label="Search transactions"
            placeholder="Payee, note or tag"
            value={typedFilter.text ?? ''}
            onChange={(text) => changeFilter({ ...typedFilter, text })}
          />
        </Column>
        {isTabRoot && (
          <ActionButton
            size="small"
            icon="download-outline"
            label="Import"
            onPress={() => openImport(onlyAccountId)}
            style={styles.importButton}
          />
        )}
      </Row>
      <TransactionList
        query={pagesQuery}
        filter={filter}
        selection={selection}
        header={listHeader}
        emptyState={
          <ListEmptyState
            filter={filter}
            onClearFilter={() => changeFilter({})}
            onImport={() => openImport(onlyAccountId)}
            onAdd={openAddSheet}
          />
        }
      />
      {isAdding && (
        <AddTransactionSheet
          accountId={filter.accountIds?.[0]}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ importButton: { minHeight: MINIMUM_TOUCH_SIZE } });
