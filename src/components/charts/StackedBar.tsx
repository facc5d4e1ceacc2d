import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/app/useTheme';

export interface PartToWholeProps {
  /** Segments without a positive value are left out. */
  segments: { value: number; color: ColorToken }[];
  accessibilityLabel: string;
}

/** One horizontal bar divided in proportion to its segments. */
export function StackedBar({ segments, accessibilityLabel }: PartToWholeProps): ReactElement {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const total = sum(visibleSegments, ({ value }) => value);
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.bar}>
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: (100 * value) / total, backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 3 },
  segment: { minWidth: 4, borderRadius: RADIUS.full },
});
