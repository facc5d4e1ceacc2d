import { DashPathEffect, LinearGradient, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { ThemeColors } from '@/constants/colors';

import { buildAreaPath, buildLinePath, type ChartScales } from './chartPaths';
import type { ChartSeries } from './ChartScrubber';

export interface LineSeries extends ChartSeries {
  /** Adds a gradient beneath the line. */
  hasFill?: boolean;
  isDashed?: boolean;
}

interface LineMarkProps {
  scales: ChartScales;
  colors: ThemeColors;
  xValues: number[];
  series: LineSeries;
}

export function LineMark({ scales, colors, xValues, series }: LineMarkProps): ReactElement {
  const color = colors[series.color];
  const [bottom, top] = scales.yScale.range();
  return (
    <>
      {series.hasFill && (
        <Path path={buildAreaPath(scales, xValues, series.values)} opacity={0.28}>
          <LinearGradient
            start={{ x: 0, y: top }}
            end={{ x: 0, y: bottom }}
            colors={[color, `${color}00`]}
          />
        </Path>
      )}
      <Path
        path={buildLinePath(scales, xValues, series.values)}
        color={color}
        style="stroke"
        strokeWidth={2.5}
        strokeCap="round"
        strokeJoin="round"
      >
        {series.isDashed && <DashPathEffect intervals={[3, 6]} />}
      </Path>
    </>
  );
}
