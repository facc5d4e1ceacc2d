import type { ReactElement } from 'react';

import { DecimalField, type DecimalCodec, type NumericFieldProps } from './DecimalField';
import { NUMBER_CODEC } from './NumberInput';

export const DOLLAR_CODEC: DecimalCodec = {
  ...NUMBER_CODEC,
  isGrouped: true,
  minimumFractionDigitCount: 2,
};

/** A field whose value is a number of US dollars. Ledger amounts use `CurrencyInput`. */
export function DollarInput(props: NumericFieldProps): ReactElement {
  return <DecimalField prefix="$" {...props} codec={DOLLAR_CODEC} />;
}
