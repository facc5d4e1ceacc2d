import type { ReactElement } from 'react';

import { DecimalField, type DecimalCodec, type NumericFieldProps } from './DecimalField';

export const NUMBER_CODEC: DecimalCodec = {
  encodeValue: (value) => (typeof value === 'number' ? String(value) : null),
  decodeValue: Number,
};

/** A field for an age, a count or a percentage. */
export function NumberInput(props: NumericFieldProps): ReactElement {
  return <DecimalField {...props} codec={NUMBER_CODEC} />;
}
