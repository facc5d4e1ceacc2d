import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { FieldBinding } from '@/hooks/forms/useSchemaForm';
import {
  formatTypedDecimal,
  parseTypedDecimal,
  removeStaleGrouping,
} from '@/lib/money/typedNumber';

import { TextField, type TextFieldProps } from './TextField';

const DECIMAL_SEPARATOR = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

/** The iOS decimal pad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A parsed value, `null` for an empty field, or the typed text when it is unparsable. */
export type NumericDraft = number | string | null;

export interface NumericFieldProps
  extends Omit<TextFieldProps, keyof FieldBinding<string>>, FieldBinding<NumericDraft> {
  allowsNegative?: boolean;
  /** Called after `onChange` with the typed text, which can contain a `$` or a `%`. */
  onTextChange?: (text: string, value: NumericDraft) => void;
}

/** Converts between a field's value and a canonical decimal string. `null` means not convertible. */
export interface DecimalCodec {
  encodeValue(value: number | string): string | null;
  decodeValue(decimal: string): number | string | null;
  isGrouped?: boolean;
  minimumFractionDigitCount?: number;
}

function formatValue(value: NumericDraft, codec: DecimalCodec): string {
  if (value === null) return '';
  const decimal = codec.encodeValue(value);
  return decimal === null ? String(value) : formatTypedDecimal(decimal, DECIMAL_SEPARATOR, codec);
}

function parseText(text: string, codec: DecimalCodec): NumericDraft {
  if (text.trim() === '') return null;
  const decimal = parseTypedDecimal(text, DECIMAL_SEPARATOR);
  return decimal === null ? text : (codec.decodeValue(decimal) ?? text);
}

/** The base of the numeric inputs. It shows the typed text until blur, then the formatted value. */
export function DecimalField(props: NumericFieldProps & { codec: DecimalCodec }): ReactElement {
  const { value, onChange, onTextChange, onBlur, allowsNegative, codec, ...fieldProps } = props;
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTyping = typedText !== null && parseText(typedText, codec) === value;
  const shownText = isTyping ? typedText : formatValue(value, codec);

  return (
    <TextField
      {...fieldProps}
      textVariant="amount"
      keyboardType={allowsNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      value={shownText}
      onChange={(editedText) => {
        const text = isTyping
          ? editedText
          : removeStaleGrouping(shownText, editedText, DECIMAL_SEPARATOR);
        const typedValue = parseText(text, codec);
        setTypedText(text);
        onChange(typedValue);
        onTextChange?.(text, typedValue);
      }}
      onBlur={() => {
        setTypedText(null);
        onBlur?.();
      }}
    />
  );
}
