import { convertFromCents } from './cents';

export const MINUS_SIGN = '−';

export interface MoneyFormatOptions {
  /** ISO 4217 code. The default is USD. */
  currency?: string;
  /** Prefixes a positive amount with `+`. */
  showPlusSign?: boolean;
}

const COMPACT_UNITS = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

/** Constructing an `Intl.NumberFormat` is slow on Hermes, so symbols are cached. */
const symbolByCurrency = new Map([['USD', '$']]);

/** Returns the prefix of an amount in `currency`, such as `$`, `CA$` or `CHF `. */
export function getCurrencySymbol(currency: string): string {
  let symbol = symbolByCurrency.get(currency);
  if (symbol === undefined) {
    const formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency });
    symbol = formatter.format(0).replace(/[\d.]+$/, '');
    symbolByCurrency.set(currency, symbol);
  }
  return symbol;
}

/** Inserts thousands separators into a decimal string: `1234.5` becomes `1,234.5`. */
export function groupDigits(decimalText: string): string {
  return decimalText.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

function prefixMagnitude(magnitude: string, amount: number, options: MoneyFormatOptions): string {
  const unsignedText = getCurrencySymbol(options.currency ?? 'USD') + magnitude;
  if (!/[1-9]/.test(magnitude)) return unsignedText;
  if (amount < 0) return MINUS_SIGN + unsignedText;
  return options.showPlusSign ? `+${unsignedText}` : unsignedText;
}

/** Formats integer cents exactly: `-123456` becomes `−$1,234.56`. */
export function formatCents(amountCents: number, options: MoneyFormatOptions = {}): string {
  const magnitude = groupDigits(formatCentsAsDecimal(Math.abs(amountCents)));
  return prefixMagnitude(magnitude, amountCents, options);
}

/** Formats integer cents to the nearest whole unit: `123456` becomes `$1,235`. */
export function formatRoundedCents(amountCents: number, options: MoneyFormatOptions = {}): string {
  return formatDollars(convertFromCents(amountCents), options);
}

/** Formats integer cents for a chart: `150000000` becomes `$1.5M`. */
export function formatCompactCents(amountCents: number, options: MoneyFormatOptions = {}): string {
  return formatCompactDollars(convertFromCents(amountCents), options);
}

/** Formats integer cents for a file or a program: `-123456` becomes `-1234.56`. */
export function formatCentsAsDecimal(amountCents: number): string {
  return convertFromCents(amountCents).toFixed(2);
}

/** Formats an amount in currency units to the nearest whole unit: `1234.56` becomes `$1,235`. */
export function formatDollars(amount: number, options: MoneyFormatOptions = {}): string {
  return prefixMagnitude(groupDigits(Math.abs(amount).toFixed(0)), amount, options);
}

/** Formats an amount in currency units to 3 significant digits: `182400` becomes `$182k`. */
export function formatCompactDollars(amount: number, options: MoneyFormatOptions = {}): string {
  const roundedAmount = Number(Math.abs(amount).toPrecision(3));
  const unit = COMPACT_UNITS.find(({ divisor }) => roundedAmount >= divisor);
  if (!unit) return formatDollars(amount, options);
  return prefixMagnitude(`${roundedAmount / unit.divisor}${unit.suffix}`, amount, options);
}
