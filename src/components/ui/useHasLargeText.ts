import { useWindowDimensions } from 'react-native';

import { MAXIMUM_GRAPHIC_FONT_SCALE } from '@/constants/typography';

/** Tells whether the system text is too large for a row of labels to stay on one line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAXIMUM_GRAPHIC_FONT_SCALE;
}
