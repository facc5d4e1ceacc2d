import type { ReactElement } from 'react';

import { SegmentedControl } from '../ui/SegmentedControl';

export const DEFAULT_RANGE_MONTH_COUNT = 12;

const RANGES = [
  { value: 6, label: '6M' },
  { value: 12, label: '1Y' },
  { value: 36, label: '3Y' },
  { value: Infinity, label: 'All' },
];

interface RangeControlProps {
  historyLength: number;
  monthCount: number;
  onChange: (monthCount: number) => void;
}

/** Selects a chart's range. It renders nothing while every range would show the same months. */
export function RangeControl({
  historyLength,
  monthCount,
  onChange,
}: RangeControlProps): ReactElement | null {
  if (historyLength <= RANGES[0].value + 1) return null;
  return (
    <SegmentedControl label="Chart range" options={RANGES} value={monthCount} onChange={onChange} />
  );
}
