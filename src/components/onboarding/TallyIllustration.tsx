import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/app/useTheme';

const WIDTH = 390;
const HEIGHT = 164;
const BASELINE_Y = 158;
const BARS_PER_GROUP = 4;
const BAR_COUNT = 6 * BARS_PER_GROUP;
const CURVE_END = { cx: 369, cy: 39 };

const BARS = range(BAR_COUNT).map((index) => {
  const progress = index / (BAR_COUNT - 1);
  return {
    x: 20 + 63 * Math.floor(index / BARS_PER_GROUP) + 12 * (index % BARS_PER_GROUP),
    topY: BASELINE_Y - 17 * 8.9 ** progress,
    opacity: 0.1 + 0.2 * progress,
  };
});

/** Groups of tally marks that compound, crossed by one long green stroke. */
export function TallyIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {BARS.map(({ x, topY, opacity }) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={topY}
            y2={BASELINE_Y}
            stroke={colors.textPrimary}
            strokeOpacity={opacity}
            strokeWidth={5}
            strokeLinecap="round"
          />
        ))}
        <Path
          d={`M0 138Q190 138 ${CURVE_END.cx} ${CURVE_END.cy}`}
          fill="none"
          stroke={colors.positiveFill}
          strokeWidth={4}
        />
        <Circle {...CURVE_END} r={14} fill={colors.positiveFill} fillOpacity={0.25} />
        <Circle
          {...CURVE_END}
          r={7}
          fill={colors.positiveFill}
          stroke={colors.background}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
