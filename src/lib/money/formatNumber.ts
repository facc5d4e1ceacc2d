import { groupDigits, MINUS_SIGN } from './formatMoney';

/** Formats `value` with separators and at most `fractionDigitCount` decimals: `−1,234.5`. */
export function formatNumber(value: number, fractionDigitCount = 0): string {
  const roundedValue = Number(value.toFixed(fractionDigitCount));
  return (roundedValue < 0 ? MINUS_SIGN : '') + groupDigits(String(Math.abs(roundedValue)));
}

/** Formats a fraction as a percentage: `0.112` with 1 decimal becomes `11.2%`. */
export function formatPercent(fraction: number, fractionDigitCount = 0): string {
  return `${formatNumber(fraction * 100, fractionDigitCount)}%`;
}

/** Formats a count with its noun: `1 year`, `1,200 years`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
