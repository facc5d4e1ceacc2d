import { useWindowDimensions } from 'react-native';

import { formatSuccessRate, getSuccessPercent } from '@/lib/retirement/successDisplay';

/** The window width per bar at which a label of three characters clears its neighbors. */
const MINIMUM_WIDTH_PER_BAR = 37;

/** Returns the label of each bar of success rates, without percent signs where they would touch. */
export function useRateLabels(successRates: (number | undefined)[]): string[] {
  const { width } = useWindowDimensions();
  const fitsPercentSigns =
    width / successRates.length >= MINIMUM_WIDTH_PER_BAR && !successRates.includes(1);
  return successRates.map((successRate) => {
    if (successRate === undefined) return '';
    return fitsPercentSigns
      ? formatSuccessRate(successRate)
      : String(getSuccessPercent(successRate));
  });
}
