import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** Tells whether a small phone or large text leaves little width for words. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
