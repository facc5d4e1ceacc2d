import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '../ui/AppText';
import { estimateTextWidth } from '../ui/estimateTextWidth';
import { clampBoxLeft, type ChartLayout } from './chartLayout';

const HALF_LINE_HEIGHT = 7;
const CENTER_OFFSET_BY_ALIGNMENT = { left: 0.5, center: 0, right: -0.5 };

interface ChartLabelProps extends Pick<AppTextProps, 'color' | 'align'> {
  layout: ChartLayout;
  /** The anchor that `align` refers to. */
  x: number;
  /** The vertical center. */
  y: number;
  isBold?: boolean;
  children: string;
}

/** Text over a chart, kept inside its width. It is native text, so Skia needs no fonts. */
export function ChartLabel({
  layout,
  x,
  y,
  align = 'center',
  isBold,
  color,
  children,
}: ChartLabelProps): ReactElement {
  const variant = isBold ? 'axisBold' : 'axis';
  const width = estimateTextWidth(children, variant) + 3;
  const left = clampBoxLeft(layout, x + width * CENTER_OFFSET_BY_ALIGNMENT[align], width);
  return (
    <AppText
      variant={variant}
      color={color}
      align={align}
      allowFontScaling={false}
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        top: y - HALF_LINE_HEIGHT,
        left,
        width,
      }}
    >
      {children}
    </AppText>
  );
}
