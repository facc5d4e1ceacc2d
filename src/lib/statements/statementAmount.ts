import { convertToCents } from '@/lib/money/cents';
import type { DecimalSeparator } from '@/lib/money/typedNumber';

export type Sign = 1 | -1;

/** How an amount is marked. `credit` and `debit` are the CR and DR affixes. */
type SignMarker = 'none' | 'plus' | 'minus' | 'credit' | 'debit';

export interface StatementAmount {
  magnitudeCents: number;
  marker: SignMarker;
}

const MAXIMUM_TEXT_LENGTH = 40;
const AMOUNT_PATTERN = /^([^\d.,]*)([\d.,](?:[\d.,'’\s]*\d)?)\.?(\D*)$/;
export const CURRENCY_CODE_SOURCE =
  'USD|CAD|EUR|GBP|AUD|NZD|CHF|JPY|CNY|INR|MXN|BRL|SEK|NOK|DKK|PLN|CZK|HUF|SGD|HKD|ZAR';
/** U+FFFD is a currency symbol of a Windows-1252 file that was decoded as UTF-8. */
const CURRENCY_PATTERN = new RegExp(
  `\\s|(?:US|CA|AU|NZ|MX|HK|[CARS])?\\$|[€£¥₹₩₪\uFFFD]|${CURRENCY_CODE_SOURCE}|KR\\.?|ZŁ`,
  'g',
);
const MAGNITUDE_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d\d)*(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};

/** Keys are the text around the digits, which `#` stands for, without the currency. */
const MARKER_BY_AFFIXES: Record<string, SignMarker | undefined> = {
  '#': 'none',
  '+#': 'plus',
  '#+': 'plus',
  '-#': 'minus',
  '#-': 'minus',
  '(#)': 'minus',
  '(-#)': 'minus',
  '#CR': 'credit',
  'CR#': 'credit',
  '#DR': 'debit',
  '#DB': 'debit',
  'DR#': 'debit',
};

function parseSignMarker(affixes: string): SignMarker | undefined {
  return (
    MARKER_BY_AFFIXES[affixes] ??
    MARKER_BY_AFFIXES[
      affixes
        .toUpperCase()
        .replace(CURRENCY_PATTERN, '')
        .replace(/[−‐‑–—]/, '-')
    ]
  );
}

/** Parses `-1.8748E+02`, but not `1.23E+05`, which a spreadsheet has rounded to thousands. */
function parseScientificAmount(text: string): StatementAmount | null {
  const match = /^(-?)(\d\.(\d+)E\+?(-?\d\d?))$/i.exec(text);
  if (!match || match[3].length < Number(match[4])) return null;
  return { magnitudeCents: convertToCents(match[2]), marker: match[1] ? 'minus' : 'none' };
}

/** Parses text such as `($5.00)`, `5.00 CR` or `−1 200,5`, rounding half a cent away from zero. */
export function parseStatementAmount(
  text: string,
  decimalSeparator: DecimalSeparator,
): StatementAmount | null {
  if (text.length > MAXIMUM_TEXT_LENGTH) return null;
  const amountMatch = AMOUNT_PATTERN.exec(text);
  if (!amountMatch) return parseScientificAmount(text);
  const marker = parseSignMarker(`${amountMatch[1]}#${amountMatch[3]}`);
  const magnitudeMatch = MAGNITUDE_PATTERNS[decimalSeparator].exec(amountMatch[2]);
  if (!marker || !magnitudeMatch) return null;

  const units = Number(magnitudeMatch[1].replace(/\D/g, ''));
  const thousandths = Number((magnitudeMatch[2] ?? '').padEnd(3, '0').slice(0, 3));
  return { magnitudeCents: units * 100 + Math.round(thousandths / 10), marker };
}

/** Multiplies `cents` by `sign` without producing -0. */
export function applySign(cents: number, sign: number): number {
  return cents * sign + 0;
}

/**
 * Returns the cents of `amount`, negative for an outflow.
 *
 * @param positiveSign - What a positive number means in the file. CR and DR do not depend on it.
 */
export function getSignedCents(amount: StatementAmount, positiveSign: Sign = 1): number {
  const { magnitudeCents, marker } = amount;
  if (marker === 'credit') return magnitudeCents;
  if (marker === 'debit') return applySign(magnitudeCents, -1);
  return applySign(magnitudeCents, marker === 'minus' ? -positiveSign : positiveSign);
}

export function parseSignedCents(text: string, decimalSeparator: DecimalSeparator): number | null {
  const amount = parseStatementAmount(text, decimalSeparator);
  return amount && getSignedCents(amount);
}

export function isAmountText(text: string): boolean {
  return (parseStatementAmount(text, '.') ?? parseStatementAmount(text, ',')) !== null;
}

/** Selects the separator that parses more of `texts`. A column of `1.234` alone is ambiguous. */
export function detectDecimalSeparator(texts: readonly string[]): {
  decimalSeparator: DecimalSeparator;
  isAmbiguous: boolean;
} {
  let commaMargin = 0;
  let hasTwoReadings = false;
  for (const text of texts) {
    const pointCents = parseSignedCents(text, '.');
    const commaCents = parseSignedCents(text, ',');
    commaMargin += Number(commaCents !== null) - Number(pointCents !== null);
    hasTwoReadings ||= pointCents !== commaCents;
  }
  return {
    decimalSeparator: commaMargin > 0 ? ',' : '.',
    isAmbiguous: commaMargin === 0 && hasTwoReadings,
  };
}
