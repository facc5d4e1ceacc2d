import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { DARK_COLORS } from '@/constants/colors';

const BARS_PATH = 'M28.5 42V72M41.5 36V72M54.5 30V72M67.5 24V72';
const CURVE_PATH = 'M16 63Q52 60 81 36';

/** The app icon, which has the same colors in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  const { surface, border, textPrimary, positiveFill } = DARK_COLORS;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect x={1} y={1} width={94} height={94} rx={22} fill={surface} stroke={border} />
      <G fill="none" strokeLinecap="round" strokeWidth={6.5}>
        <Path d={BARS_PATH} stroke={textPrimary} />
        <Path d={CURVE_PATH} stroke={surface} strokeWidth={12} />
        <Path d={CURVE_PATH} stroke={positiveFill} />
      </G>
    </Svg>
  );
}
