import { MINUS_SIGN } from '../money/formatMoney';
import { formatCount } from '../money/formatNumber';
import { TARGET_SUCCESS_RATE } from './analysis/targets';

const AT_RISK_SUCCESS_RATE = 0.6;

interface Verdict {
  label: string;
  tone: 'positive' | 'warning' | 'negative';
}

/** Rounds down, so that a rate never reads as reaching a threshold that it misses. */
export function getSuccessPercent(successRate: number): number {
  // The offset cancels floating-point error: 0.29 * 100 is 28.999999999999996.
  return Math.floor(successRate * 100 + 1e-9);
}

export function formatSuccessRate(successRate: number): string {
  return `${getSuccessPercent(successRate)}%`;
}

/** Returns the difference of the two displayed percentages. */
export function countPointChange(fromRate: number, toRate: number): number {
  return getSuccessPercent(toRate) - getSuccessPercent(fromRate);
}

export function formatPointChange(pointChange: number): string {
  if (pointChange === 0) return 'No change';
  return `${pointChange > 0 ? '+' : MINUS_SIGN}${formatCount(Math.abs(pointChange), 'point')}`;
}

export function getVerdict(successRate: number): Verdict {
  if (successRate >= TARGET_SUCCESS_RATE) return { label: 'On track', tone: 'positive' };
  if (successRate >= AT_RISK_SUCCESS_RATE) return { label: 'Needs a change', tone: 'warning' };
  return { label: 'At risk', tone: 'negative' };
}
