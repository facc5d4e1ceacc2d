import { Canvas, Line } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColors } from '@/constants/colors';
import { useTheme } from '@/hooks/app/useTheme';

import { ChartAxisLabels } from './ChartAxisLabels';
import { ChartGuideLines } from './ChartGuideLines';
import { calculateChartLayout, type ChartGeometry, type ChartLayout } from './chartLayout';
import { ChartScrubber, type ScrubberProps } from './ChartScrubber';
import { useChartWidth } from './useChartWidth';

/** The props that every chart with axes takes. */
export interface CartesianChartProps
  extends
    Pick<ChartGeometry, 'xAxis' | 'yAxis' | 'xGuides' | 'yGuides'>,
    Pick<ScrubberProps, 'accessibilityLabel' | 'xValues'> {
  height?: number;
  /** Enables scrubbing. */
  getTooltip?: ScrubberProps['getTooltip'];
  /** Native views over the chart, such as `ChartLabel` and `ChartDot`. */
  renderOverlay?: (layout: ChartLayout) => ReactNode;
}

interface ChartFrameProps
  extends
    CartesianChartProps,
    Pick<ChartGeometry, 'xDomain' | 'yDomain'>,
    Pick<ScrubberProps, 'dotSeries'> {
  /** Skia elements. They receive `colors` because React context does not cross a canvas. */
  renderMarks: (layout: ChartLayout, colors: ThemeColors) => ReactNode;
}

/** Draws the grid, axes and guides of a chart around its marks, and handles scrubbing. */
export function ChartFrame(props: ChartFrameProps): ReactElement {
  const { height = 200, accessibilityLabel, getTooltip, renderMarks, renderOverlay } = props;
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const geometry = { ...props, height };
  const layout = calculateChartLayout(geometry, width);
  const { plot, yScale } = layout;

  return (
    <View onLayout={onLayout} style={{ height }}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        aria-hidden={getTooltip !== undefined}
        style={styles.fill}
      >
        <Canvas style={styles.fill}>
          {layout.yTicks.map((tick) => (
            <Line
              key={tick}
              p1={{ x: plot.left, y: yScale(tick) }}
              p2={{ x: plot.right, y: yScale(tick) }}
              color={colors.border}
              strokeWidth={1}
            />
          ))}
          {renderMarks(layout, colors)}
          <ChartGuideLines geometry={geometry} layout={layout} colors={colors} />
        </Canvas>
        <ChartAxisLabels geometry={geometry} layout={layout} />
      </View>
      {renderOverlay?.(layout)}
      {getTooltip && <ChartScrubber {...props} getTooltip={getTooltip} layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
