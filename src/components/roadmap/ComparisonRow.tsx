import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { COLUMN_IDS, COLUMN_LABELS } from '@/lib/roadmap/roadmapColumn';

import { Column } from '../ui/Column';
import { FigureText } from '../ui/FigureText';
import { Row } from '../ui/Row';

export interface ComparisonCell {
  text: string;
  color?: ColorToken;
}

interface ComparisonRowProps {
  label: string;
  /** In the order of `COLUMN_IDS`; `null` where there is no value. */
  cells: (ComparisonCell | null)[];
  isTotal?: boolean;
}

export function ComparisonRow({ label, cells, isTotal }: ComparisonRowProps): ReactElement {
  const cellTexts = cells.flatMap((cell, index) =>
    cell ? `${COLUMN_LABELS[COLUMN_IDS[index]]} ${cell.text}` : [],
  );
  return (
    <Row accessible aria-label={`${label}: ${cellTexts.join(', ')}`} gap="xs" style={styles.row}>
      <Column fills>
        <FigureText variant="label" color={isTotal ? 'textPrimary' : 'textSecondary'}>
          {label}
        </FigureText>
      </Column>
      {cells.map((cell, index) => (
        <Column key={index} fills>
          <FigureText variant="amountSmall" align="right" color={cell ? cell.color : 'textMuted'}>
            {cell?.text ?? '–'}
          </FigureText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 38, paddingHorizontal: SPACING.md },
});
