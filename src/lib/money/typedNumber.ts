import Big from 'big.js';

import { groupDigits } from './formatMoney';

export type DecimalSeparator = '.' | ',';

const MAXIMUM_TEXT_LENGTH = 40;
const GROUP_SEPARATORS: Record<DecimalSeparator, string> = { '.': ',', ',': ' ' };
const TYPED_NUMBER_PATTERN = /^([-−+]?) ?[$€£¥]? ?([-−]?)([\d., ]+?) ?[%€]?$/;
const MAGNITUDE_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/,
};

/**
 * Parses a typed or pasted number, such as `1200`, `$1,200.50` or ` 6.5% `.
 *
 * A decimal-comma device also accepts the decimal-point form in which the app displays amounts.
 * A decimal-point device rejects `1,20`, which is usually an incomplete `1,200`.
 *
 * @returns A canonical decimal string, or `null` when `text` is not a number.
 */
export function parseTypedDecimal(text: string, decimalSeparator: DecimalSeparator): string | null {
  const normalizedText = text.trim().replace(/\s/g, ' ');
  if (normalizedText.length > MAXIMUM_TEXT_LENGTH || !/\d/.test(normalizedText)) return null;

  const numberMatch = TYPED_NUMBER_PATTERN.exec(normalizedText);
  if (!numberMatch) return null;
  const [, outerSign, innerSign, magnitude] = numberMatch;
  if (outerSign && innerSign) return null;

  const magnitudeMatch =
    MAGNITUDE_PATTERNS[decimalSeparator].exec(magnitude) ?? MAGNITUDE_PATTERNS['.'].exec(magnitude);
  if (!magnitudeMatch) return null;
  const [, integerPart, fractionPart = ''] = magnitudeMatch;
  const sign = /[-−]/.test(outerSign + innerSign) ? '-' : '';
  const value = new Big(`${sign}0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  return value.eq(0) ? '0' : value.toFixed();
}

/** Formats `value` as the text of an input field, such that `parseTypedDecimal` reads it back. */
export function formatTypedDecimal(
  value: number | string,
  decimalSeparator: DecimalSeparator,
  { isGrouped = false, minimumFractionDigitCount = 0 } = {},
): string {
  const [integerPart, fractionPart] = new Big(value).toFixed().split('.');
  const integerText = isGrouped
    ? groupDigits(integerPart).replaceAll(',', GROUP_SEPARATORS[decimalSeparator])
    : integerPart;
  if (fractionPart === undefined) return integerText;
  return integerText + decimalSeparator + fractionPart.padEnd(minimumFractionDigitCount, '0');
}

/**
 * Removes the group separators of `formattedText` from `editedText` when one character was inserted
 * or deleted, which misaligns them: `1,200` with its last digit deleted becomes `120`.
 */
export function removeStaleGrouping(
  formattedText: string,
  editedText: string,
  decimalSeparator: DecimalSeparator,
): string {
  const [shorterText, longerText] = [formattedText, editedText].sort(
    (left, right) => left.length - right.length,
  );
  const isOneCharacterEdit = [...longerText].some(
    (_, index) => longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
  );
  const groupSeparator = GROUP_SEPARATORS[decimalSeparator];
  const wasGrouped =
    formattedText.includes(groupSeparator) &&
    parseTypedDecimal(formattedText, decimalSeparator) !== null;
  return isOneCharacterEdit && wasGrouped ? editedText.replaceAll(groupSeparator, '') : editedText;
}
