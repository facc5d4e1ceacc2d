import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Column } from '../ui/Column';
import { DataTable, type TableRow } from '../ui/DataTable';
import { Surface } from '../ui/Surface';

interface TableCardProps {
  header: ReactNode;
  columnTitles: string[];
  rows: TableRow[];
}

/** A card with padded content above a table that spans its width. */
export function TableCard({ header, columnTitles, rows }: TableCardProps): ReactElement {
  return (
    <Surface isFlush>
      <Column gap="md" style={styles.header}>
        {header}
      </Column>
      <DataTable columnTitles={columnTitles} rows={rows} />
    </Surface>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.lg, paddingBottom: 0 } });
