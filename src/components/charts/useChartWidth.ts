import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { MAXIMUM_CONTENT_WIDTH, SPACING } from '@/constants/layout';

interface ChartWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures a chart. Until then it assumes the inner width of a card, so the first frame draws. */
export function useChartWidth(): ChartWidth {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return {
    width: measuredWidth || Math.min(windowWidth, MAXIMUM_CONTENT_WIDTH) - 4 * SPACING.lg,
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
