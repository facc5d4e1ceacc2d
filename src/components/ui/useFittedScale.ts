import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { MAXIMUM_FONT_SCALE } from '@/constants/typography';

interface FittedScale {
  /** The factor, at most 1, by which the font size must shrink. */
  scale: number;
  /** Measures the view that contains the text. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** @param textWidth - The width of the text at a font scale of 1. */
export function useFittedScale(textWidth: number): FittedScale {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE);
  return {
    scale: width > 0 ? Math.min(1, width / (textWidth * fontScale)) : 1,
    onLayout: (event) => setWidth(event.nativeEvent.layout.width),
  };
}
