import type { ReactElement } from 'react';

import type { FieldBinding } from '@/hooks/forms/useSchemaForm';

import { DecimalField, type DecimalCodec, type NumericFieldProps } from './DecimalField';

const DECIMAL_TEXT_CODEC: DecimalCodec = {
  encodeValue: (value) => (/^-?\d+(\.\d+)?$/.test(String(value)) ? String(value) : null),
  decodeValue: (decimal) => decimal,
  isGrouped: true,
};

const MONEY_TEXT_CODEC: DecimalCodec = { ...DECIMAL_TEXT_CODEC, minimumFractionDigitCount: 2 };

type DecimalTextInputProps = Omit<NumericFieldProps, 'value' | 'onChange'> &
  FieldBinding<string | null>;

/** A field whose value is an exact decimal string: a quantity, a rate or, with `prefix`, a price. */
export function DecimalTextInput({ onChange, ...fieldProps }: DecimalTextInputProps): ReactElement {
  return (
    <DecimalField
      {...fieldProps}
      codec={fieldProps.prefix ? MONEY_TEXT_CODEC : DECIMAL_TEXT_CODEC}
      onChange={(value) => onChange(value === null ? null : String(value))}
    />
  );
}
