import { DashPathEffect, Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { ThemeColors } from '@/constants/colors';

import type { ChartLayerProps } from './ChartAxisLabels';
import { MARKER_ROW_HEIGHT } from './chartLayout';

export function ChartGuideLines({
  geometry,
  layout,
  colors,
}: ChartLayerProps & { colors: ThemeColors }): ReactElement {
  const { plot, xScale, yScale } = layout;
  return (
    <Group strokeWidth={1}>
      <DashPathEffect intervals={[4, 4]} />
      {geometry.xGuides?.map(({ value, color = 'borderStrong' }, index) => (
        <Line
          key={index}
          p1={{ x: xScale(value), y: (index + 1) * MARKER_ROW_HEIGHT }}
          p2={{ x: xScale(value), y: plot.bottom }}
          color={colors[color]}
        />
      ))}
      {geometry.yGuides?.map(({ value, color = 'borderStrong' }, index) => (
        <Line
          key={index}
          p1={{ x: plot.left, y: yScale(value) }}
          p2={{ x: plot.right, y: yScale(value) }}
          color={colors[color]}
        />
      ))}
    </Group>
  );
}
