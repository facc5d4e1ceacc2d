import { ticks } from 'd3-array';

import { formatDuration, MONTHS_PER_YEAR, SHORT_TERM_MONTHS } from '@/lib/calculators/term';

import type { ChartAxis } from '../charts/chartLayout';

const TICK_COUNT = 4;

export function selectTimeUnit(totalMonths: number): { name: string; monthCount: number } {
  return totalMonths > SHORT_TERM_MONTHS
    ? { name: 'Year', monthCount: MONTHS_PER_YEAR }
    : { name: 'Month', monthCount: 1 };
}

/** Builds the x axis of a chart whose x values are months. */
export function buildTimeAxis(totalMonths: number): ChartAxis {
  const { name: unitName, monthCount: unitMonths } = selectTimeUnit(totalMonths);
  return {
    ticks: ticks(0, totalMonths / unitMonths, TICK_COUNT)
      .filter(Number.isInteger)
      .map((tick) => tick * unitMonths),
    formatValue: (monthCount) =>
      monthCount === 0 ? `${unitName} 0` : String(Math.round(monthCount / unitMonths)),
  };
}

export function formatElapsedTime(monthCount: number): string {
  return monthCount === 0 ? 'Today' : `After ${formatDuration(monthCount)}`;
}
