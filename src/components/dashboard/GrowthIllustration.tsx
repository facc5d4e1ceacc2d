import { Canvas, Circle, Line } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/app/useTheme';

import { LineMark } from '../charts/LineMark';
import { useChartWidth } from '../charts/useChartWidth';

const HEIGHT = 108;
const HALO_RADIUS = 12;
/** Heights as fractions of the drawing. */
const CURVE_VALUES = [0.12, 0.2, 0.17, 0.43, 0.39, 0.68, 0.86];
const GRID_VALUES = [0, 0.42, 0.84];

/** A decorative line that starts at a dot and has not been drawn yet. */
export function GrowthIllustration(): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const xScale = scaleLinear([0, CURVE_VALUES.length - 1], [HALO_RADIUS, width - 2]);
  const yScale = scaleLinear([0, 1], [HEIGHT - 2, 0]);
  const start = { cx: xScale(0), cy: yScale(CURVE_VALUES[0]), color: colors.positiveFill };

  return (
    <View aria-hidden onLayout={onLayout}>
      <Canvas style={{ height: HEIGHT }}>
        {GRID_VALUES.map((value) => (
          <Line
            key={value}
            p1={{ x: 0, y: yScale(value) }}
            p2={{ x: width, y: yScale(value) }}
            color={colors.border}
            strokeWidth={1}
          />
        ))}
        <LineMark
          scales={{ xScale, yScale }}
          colors={colors}
          xValues={[...CURVE_VALUES.keys()]}
          series={{ values: CURVE_VALUES, color: 'borderStrong', hasFill: true, isDashed: true }}
        />
        <Circle {...start} r={HALO_RADIUS} opacity={0.2} />
        <Circle {...start} r={5} />
      </Canvas>
    </View>
  );
}
