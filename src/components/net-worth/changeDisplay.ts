import type { ColorToken } from '@/constants/colors';
import { formatPercent } from '@/lib/money/formatNumber';

export function getChangeColor(amount: number): ColorToken {
  if (amount === 0) return 'textMuted';
  return amount > 0 ? 'positive' : 'negative';
}

/** Formats `0.012` as `+1.2%`. */
export function formatSignedPercent(fraction: number): string {
  const text = formatPercent(fraction, 1);
  return fraction > 0 && text !== '0%' ? `+${text}` : text;
}
