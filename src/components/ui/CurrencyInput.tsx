import type { ReactElement } from 'react';

import { convertToCents } from '@/lib/money/cents';
import { formatCentsAsDecimal, getCurrencySymbol } from '@/lib/money/formatMoney';

import { DecimalField, type DecimalCodec, type NumericFieldProps } from './DecimalField';

const CENTS_CODEC: DecimalCodec = {
  encodeValue: (value) => (typeof value === 'number' ? formatCentsAsDecimal(value) : null),
  decodeValue: (decimal) => (/\.\d{3}/.test(decimal) ? null : convertToCents(decimal)),
  isGrouped: true,
  minimumFractionDigitCount: 2,
};

/** A field whose value is integer cents. A fraction of a cent is unparsable, not rounded. */
export function CurrencyInput({
  currency = 'USD',
  ...fieldProps
}: NumericFieldProps & { currency?: string }): ReactElement {
  return <DecimalField prefix={getCurrencySymbol(currency)} {...fieldProps} codec={CENTS_CODEC} />;
}
