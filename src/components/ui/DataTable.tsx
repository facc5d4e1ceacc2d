import { max } from 'd3-array';
import type { ReactElement } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextStyle,
} from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { MINIMUM_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { estimateTextWidth } from './estimateTextWidth';

/** Cell text that is wider than this wraps at its spaces. */
const WRAPPING_WIDTH = 84;

export interface TableRow {
  key: string | number;
  /** The row's label, then its figures. */
  cells: string[];
  color?: ColorToken;
  isEmphasized?: boolean;
  isHighlighted?: boolean;
  onPress?: () => void;
}

interface DataTableProps {
  columnTitles: string[];
  rows: TableRow[];
}

function estimateCellWidth(text: string): number {
  const longestWordWidth =
    max(text.split(' '), (word) => estimateTextWidth(word, 'tableCell')) ?? 0;
  return Math.max(longestWordWidth, Math.min(WRAPPING_WIDTH, estimateTextWidth(text, 'tableCell')));
}

/** A table for a flush `Surface`. It scrolls sideways when its columns do not fit. */
export function DataTable({ columnTitles, rows }: DataTableProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnStyles = columnTitles.map((title, index): TextStyle => ({
    // Free space goes first to a column whose text would wrap.
    flexGrow: rows.some(
      ({ cells }) => estimateTextWidth(cells[index], 'tableCell') > WRAPPING_WIDTH,
    )
      ? 4
      : 1,
    flexShrink: 0,
    width:
      fontScale * (max([title, ...rows.map(({ cells }) => cells[index])], estimateCellWidth) ?? 0),
    textAlign: index === 0 ? 'left' : 'right',
  }));

  return (
    <ScrollView horizontal bounces={false} contentContainerStyle={styles.table}>
      <View aria-hidden style={styles.row}>
        {columnTitles.map((title, index) => (
          <AppText key={index} variant="caption" style={columnStyles[index]}>
            {title}
          </AppText>
        ))}
      </View>
      {rows.map(({ key, cells, color, isEmphasized, isHighlighted, onPress }) => (
        <Pressable
          key={key}
          role={onPress ? 'button' : undefined}
          aria-label={cells
            .map((cell, index) => `${columnTitles[index]} ${cell}`.trim())
            .join(', ')}
          onPress={onPress}
          style={({ pressed }) => [
            styles.row,
            styles.bodyRow,
            (isHighlighted || (pressed && onPress)) && styles.highlighted,
          ]}
        >
          {cells.map((cell, index) => (
            <AppText
              key={index}
              variant={isEmphasized ? 'amountSmall' : 'tableCell'}
              color={index === 0 ? 'textPrimary' : color}
              style={columnStyles[index]}
            >
              {cell}
            </AppText>
          ))}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { flexGrow: 1, flexDirection: 'column' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  bodyRow: {
    minHeight: MINIMUM_TOUCH_SIZE,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  highlighted: { backgroundColor: colors.infoSurface },
}));
