import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateAllocation, type Position } from '@/lib/holdings/portfolio';
import { formatNumber, formatPercent } from '@/lib/money/formatNumber';

import { ChartLegend } from '../charts/ChartLegend';
import { DonutChart } from '../charts/DonutChart';
import { Row } from '../ui/Row';

const SLICE_COLORS = ['series1', 'series2', 'series3', 'series4', 'series5'] as const;

/** The share of each kind of holding. */
export function AllocationChart({ positions }: { positions: Position[] }): ReactElement | null {
  const slices = calculateAllocation(positions).map((slice, index) => ({
    ...slice,
    color: SLICE_COLORS[index],
    value: slice.fraction < 0.005 ? '<1%' : formatPercent(slice.fraction),
  }));
  if (slices.length === 0) return null;

  return (
    <Row wraps gap="lg" justify="center">
      <DonutChart
        segments={slices.map(({ fraction, color }) => ({ value: fraction, color }))}
        label={formatNumber(positions.length)}
        caption={positions.length === 1 ? 'holding' : 'holdings'}
        accessibilityLabel={`Allocation: ${slices.map(({ label, value }) => `${label} ${value}`).join(', ')}`}
      />
      <View style={styles.legend}>
        <ChartLegend items={slices} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { flexGrow: 1, flexBasis: 150 } });
