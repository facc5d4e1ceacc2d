import { Canvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/app/useTheme';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { SankeyLabel } from './SankeyLabel';
import { calculateSankeyLayout, type SankeyData } from './sankeyLayout';
import { SankeyMark } from './SankeyMark';
import { useChartWidth } from './useChartWidth';

const RIBBON_OPACITY = 0.24;
const EXPANDED_RIBBON_OPACITY = 0.6;

interface SankeyChartProps extends SankeyData {
  /** The titles above the sources, the destinations and the branch. */
  columnTitles: [string, string, string];
  accessibilityLabel: string;
}

/** A flow from sources to destinations, with one destination divided further. */
export function SankeyChart({
  columnTitles,
  accessibilityLabel,
  ...data
}: SankeyChartProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const { height, columnXs, sources, destinations, branchNodes } = calculateSankeyLayout(
    data,
    width,
  );
  const expanded = destinations.find(({ node }) => node.key === data.branch?.parentKey);
  const items = [sources, destinations, branchNodes].flatMap((column, columnIndex) =>
    column.map((placed) => ({ key: `${columnIndex}:${placed.node.key}`, placed })),
  );

  return (
    <Column gap="sm" onLayout={onLayout}>
      <View aria-hidden style={styles.titles}>
        {columnTitles.map((title, index) => (
          <AppText
            key={title}
            variant="overline"
            allowFontScaling={false}
            style={[styles.title, { left: columnXs[index] }]}
          >
            {title}
          </AppText>
        ))}
      </View>
      <View>
        <View accessible role="img" aria-label={accessibilityLabel}>
          <Canvas style={{ height }}>
            {items.map(({ key, placed }) => (
              <SankeyMark
                key={key}
                placed={placed}
                color={colors[placed.node.color]}
                ribbonOpacity={placed === expanded ? EXPANDED_RIBBON_OPACITY : RIBBON_OPACITY}
              />
            ))}
          </Canvas>
        </View>
        {items.map(({ key, placed }) => (
          <SankeyLabel key={key} placed={placed} isExpanded={placed === expanded || undefined} />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ titles: { height: 14 }, title: { position: 'absolute' } });
