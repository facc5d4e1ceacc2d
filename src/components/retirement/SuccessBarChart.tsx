import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import type { CartesianChartProps } from '@/components/charts/ChartFrame';
import type { ColorToken } from '@/constants/colors';
import { getSuccessPercent } from '@/lib/retirement/successDisplay';

/** The window width per bar at which a label of three characters clears its neighbors. */
const MINIMUM_WIDTH_PER_BAR = 37;
/** A lower rate is drawn at this height, so that its bar stays visible. */
const MINIMUM_BAR_FRACTION = 0.03;

interface SuccessBarChartProps extends CartesianChartProps {
  /** `undefined` leaves a bar out until its rate is known. */
  successRates: (number | undefined)[];
  highlightedBar: { index: number; color: ColorToken };
}

/** Labelled bars on a scale of 0 to 100%, without percent signs where they would touch. */
export function SuccessBarChart({
  successRates,
  ...chartProps
}: SuccessBarChartProps): ReactElement {
  const { width } = useWindowDimensions();
  const fitsPercentSigns =
    width / successRates.length >= MINIMUM_WIDTH_PER_BAR && !successRates.includes(1);
  const suffix = fitsPercentSigns ? '%' : '';
  const values = successRates.map((rate) =>
    rate === undefined ? 0 : Math.max(MINIMUM_BAR_FRACTION, rate),
  );
  return (
    <BarChart
      {...chartProps}
      yMaximum={1}
      series={[{ color: 'borderStrong', values }]}
      barLabels={successRates.map((rate) =>
        rate === undefined ? '' : `${getSuccessPercent(rate)}${suffix}`,
      )}
    />
  );
}
