import { Canvas, Circle } from '@shopify/react-native-skia';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/app/useTheme';

import type { ChartSeries } from './ChartScrubber';
import { LineMark } from './LineMark';
import { useChartWidth } from './useChartWidth';

const HEIGHT = 52;
const DOT_RADIUS = 4;

/** A trend line without axes. Renders nothing for fewer than 2 values. */
export function Sparkline({
  values,
  color,
  accessibilityLabel,
}: ChartSeries & { accessibilityLabel: string }): ReactElement | null {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  if (values.length < 2) return null;

  const lastIndex = values.length - 1;
  const [minimum = 0, maximum = 0] = extent(values);
  const xScale = scaleLinear([0, lastIndex], [DOT_RADIUS / 2, width - DOT_RADIUS]);
  const yScale = scaleLinear([minimum, maximum], [HEIGHT - DOT_RADIUS, DOT_RADIUS]);

  return (
    <View accessible role="img" aria-label={accessibilityLabel} onLayout={onLayout}>
      <Canvas style={{ height: HEIGHT }}>
        <LineMark
          scales={{ xScale, yScale }}
          colors={colors}
          xValues={[...values.keys()]}
          series={{ values, color, hasFill: true }}
        />
        <Circle
          cx={xScale(lastIndex)}
          cy={yScale(values[lastIndex])}
          r={DOT_RADIUS}
          color={colors[color]}
        />
      </Canvas>
    </View>
  );
}
