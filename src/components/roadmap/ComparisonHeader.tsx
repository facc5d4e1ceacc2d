import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';
import { COLUMN_IDS, COLUMN_LABELS, type ColumnId } from '@/lib/roadmap/roadmapColumn';

import { Column } from '../ui/Column';
import { FigureText } from '../ui/FigureText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { COLUMN_COLORS } from './columnColors';

interface ComparisonHeaderProps {
  savedColumnIds: ColumnId[];
  onEdit: (columnId: ColumnId) => void;
}

/** The column titles of the comparison table. Each one opens its column's form. */
export function ComparisonHeader({ savedColumnIds, onEdit }: ComparisonHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={styles.row}>
      <Column fills />
      {COLUMN_IDS.map((id) => {
        const actionLabel = savedColumnIds.includes(id) ? 'Edit' : 'Set up';
        return (
          <Touchable
            key={id}
            aria-label={`${actionLabel} ${COLUMN_LABELS[id]}`}
            onPress={() => onEdit(id)}
            style={styles.title}
          >
            <View style={[styles.swatch, { backgroundColor: colors[COLUMN_COLORS[id]] }]} />
            <FigureText variant="captionBold" align="right">
              {COLUMN_LABELS[id]}
            </FigureText>
            <FigureText variant="captionBold" align="right" color="info">
              {actionLabel}
            </FigureText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md },
  title: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
  swatch: { width: 20, height: 4, alignSelf: 'flex-end', borderRadius: RADIUS.full },
});
