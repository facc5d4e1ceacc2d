import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/app/useTheme';

const HEIGHT = 148;
const PAGE = { x: 68, y: 10, width: 104, height: 128, rx: 12 };
const LINES = [
  { y: 50, width: 38, color: 'series1' },
  { y: 70, width: 28, color: 'series2' },
  { y: 90, width: 42, color: 'series3' },
  { y: 110, width: 32, color: 'series4' },
] as const;

/** Three fanned statements, the first with categorized rows and a check mark. */
export function StatementIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 240 ${HEIGHT}`}>
        {[-1, 1].map((side) => (
          <Rect
            key={side}
            {...PAGE}
            y={20}
            height={112}
            fill={colors.surfaceRaised}
            transform={`translate(${side * 22} 0) rotate(${side * 9} 120 130)`}
          />
        ))}
        <Rect {...PAGE} fill={colors.surface} stroke={colors.borderStrong} />
        <Rect x={80} y={24} width={44} height={8} rx={4} fill={colors.textPrimary} />
        {LINES.map(({ y, width, color }) => (
          <G key={y}>
            <Circle cx={85} cy={y + 3} r={5} fill={colors[color]} />
            <Rect x={96} y={y} width={width} height={6} rx={3} fill={colors.border} />
            <Rect x={144} y={y} width={16} height={6} rx={3} fill={colors.borderStrong} />
          </G>
        ))}
        <Circle
          cx={170}
          cy={122}
          r={21}
          fill={colors.positiveFill}
          stroke={colors.surface}
          strokeWidth={4}
        />
        <Path
          d="M161 122l6 6 12-13"
          fill="none"
          stroke={colors.surface}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
