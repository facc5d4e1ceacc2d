import { Path, RoundedRect } from '@shopify/react-native-skia';
import { area, curveBumpX } from 'd3-shape';
import type { ReactElement } from 'react';

import { BAR_WIDTH, type PositionedNode, type RibbonStart } from './sankeyLayout';

const MINIMUM_BAR_HEIGHT = 3;
const MINIMUM_RIBBON_HEIGHT = 1;
/** Separates adjacent bars. */
const BAR_INSET = 1;

interface SankeyMarkProps {
  placed: PositionedNode;
  color: string;
  ribbonOpacity?: number;
}

interface Point {
  x: number;
  y: number;
}

/** `start` and `end` are the ribbon's top corners. */
function buildRibbonPath(start: RibbonStart, end: Point, height: number): string {
  const curveStart = { x: start.curveX, y: start.y };
  const generatePath = area<Point>(
    ({ x }) => x,
    ({ y }) => y,
    ({ y }) => y + Math.max(MINIMUM_RIBBON_HEIGHT, height),
  );
  return generatePath.curve(curveBumpX)([start, curveStart, end]) ?? '';
}

/** A node's bar, and the ribbon that flows into it. */
export function SankeyMark({ placed, color, ribbonOpacity }: SankeyMarkProps): ReactElement | null {
  const { x, bar, ribbonStart } = placed;
  if (bar.height === 0) return null;
  const height = Math.max(MINIMUM_BAR_HEIGHT, bar.height - BAR_INSET);
  return (
    <>
      {ribbonStart && (
        <Path
          path={buildRibbonPath(ribbonStart, { x, y: bar.top }, bar.height)}
          color={color}
          opacity={ribbonOpacity}
        />
      )}
      <RoundedRect
        x={x}
        y={bar.top + (bar.height - height) / 2}
        width={BAR_WIDTH}
        height={height}
        r={3}
        color={color}
      />
    </>
  );
}
