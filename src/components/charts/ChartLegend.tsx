import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

export interface LegendItem {
  label: string;
  color: ColorToken;
  opacity?: number;
  /** A formatted figure. An item that has one takes a whole line. */
  value?: string;
}

export function ChartLegend({ items }: { items: LegendItem[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, opacity, value }, index) => (
        <Row
          key={index}
          accessible
          style={value === undefined ? styles.inlineItem : styles.lineItem}
        >
          <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
          <AppText
            variant="caption"
            color="textSecondary"
            style={value !== undefined && styles.label}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="amountSmall" style={styles.value}>
              {value}
            </AppText>
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  inlineItem: { maxWidth: '100%', gap: 6 },
  lineItem: { width: '100%' },
  swatch: { width: 8, height: 8, borderRadius: 4 },
  // In an inline item, Yoga would grow the item to a whole line.
  label: { flexGrow: 1 },
  value: { flexShrink: 0 },
});
