import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAccounts } from '@/hooks/accounts/useAccounts';
import { useCategories } from '@/hooks/categories/useCategories';
import type { PreviewRow, RowChoice, StatementPreview } from '@/lib/import/statementPreview';
import { formatNumber } from '@/lib/money/formatNumber';

import { CardSegment } from '../../ui/CardSegment';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { PreviewRowCell } from './PreviewRowCell';

/** The width of a row's checkbox with its padding. */
const TITLE_INSET = 56;

const ROW_FILTERS: Record<string, (row: PreviewRow) => boolean> = {
  All: () => true,
  New: ({ duplicateOf }) => duplicateOf === null,
  Duplicates: ({ duplicateOf }) => duplicateOf !== null,
  Transfers: ({ transferPeer }) => transferPeer !== null,
};

function listRowGroups(rows: readonly PreviewRow[]): { label: string; rows: PreviewRow[] }[] {
  return Object.entries(ROW_FILTERS)
    .map(([label, isMatch]) => ({ label, rows: rows.filter(isMatch) }))
    .filter((group) => group.rows.length > 0);
}

interface PreviewRowListProps {
  preview: StatementPreview;
  onChoose: (rowIndex: number, choice: RowChoice) => void;
  onOpenRow: (rowIndex: number) => void;
  /** Scrolls with the rows, above their filters. */
  children: ReactNode;
}

export function PreviewRowList(props: PreviewRowListProps): ReactElement {
  const { preview, onChoose, onOpenRow } = props;
  const { data: accounts = [] } = useAccounts();
  const { data: categories = [] } = useCategories();
  const [selectedLabel, setSelectedLabel] = useState('All');
  const groups = useMemo(() => listRowGroups(preview.rows), [preview.rows]);
  const selectedGroup = groups.find(({ label }) => label === selectedLabel) ?? groups.at(0);
  const rows = selectedGroup?.rows ?? [];
  const hasFlaggedRows = preview.rows.some((row) => row.duplicateOf || row.transferPeer);

  return (
    <FlashList
      data={rows}
      keyExtractor={({ rowIndex }) => String(rowIndex)}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          dividerInset={TITLE_INSET}
        >
          <PreviewRowCell
            row={item}
            currency={preview.source.account.currency}
            category={categories.find(({ id }) => id === item.transaction.categoryId)}
            peerAccount={accounts.find(({ id }) => id === item.transferPeer?.accountId)}
            onChoose={(choice) => onChoose(item.rowIndex, choice)}
            onOpen={() => onOpenRow(item.rowIndex)}
          />
        </CardSegment>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.spacedBelow}
      ListHeaderComponent={
        <Column gap="md" style={styles.spacedBelow}>
          {props.children}
          {hasFlaggedRows && (
            <Row wraps role="radiogroup" aria-label="Rows to show">
              {groups.map((group) => (
                <Chip
                  key={group.label}
                  role="radio"
                  label={`${group.label} ${formatNumber(group.rows.length)}`}
                  isSelected={group === selectedGroup}
                  onPress={() => setSelectedLabel(group.label)}
                />
              ))}
            </Row>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ spacedBelow: { paddingBottom: SPACING.md } });
