import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { convertToCents } from '@/lib/money/cents';
import { getCurrencySymbol, groupDigits } from '@/lib/money/formatMoney';
import { applyKeypadKey, type KeypadKey } from '@/lib/money/keypadText';

import { Column } from '../../ui/Column';
import { FieldError } from '../../ui/FieldError';
import { FigureText } from '../../ui/FigureText';
import { NumericKeypad } from '../../ui/NumericKeypad';
import { Touchable } from '../../ui/Touchable';

interface KeypadAmountFieldProps {
  currency: string;
  color: ColorToken;
  error?: string;
  isKeypadOpen: boolean;
  onOpenKeypad: () => void;
  onChange: (amountCents: number) => void;
}

/** A large amount that starts at 0, above the keypad that edits it. */
export function KeypadAmountField({
  currency,
  color,
  error,
  isKeypadOpen,
  onOpenKeypad,
  onChange,
}: KeypadAmountFieldProps): ReactElement {
  const [text, setText] = useState('0');
  const amountText = getCurrencySymbol(currency) + groupDigits(text);

  function handleKeyPress(key: KeypadKey): void {
    const editedText = applyKeypadKey(text, key);
    setText(editedText);
    onChange(convertToCents(editedText));
  }

  return (
    <Column gap="md">
      <Column>
        <Touchable
          aria-label={`Amount, ${amountText}`}
          accessibilityLiveRegion="polite"
          onPress={() => {
            Keyboard.dismiss();
            onOpenKeypad();
          }}
        >
          <FigureText
            variant="amountHero"
            align="center"
            color={text === '0' ? 'textMuted' : color}
          >
            {amountText}
          </FigureText>
        </Touchable>
        <Column align="center">
          <FieldError message={error} />
        </Column>
      </Column>
      {isKeypadOpen && <NumericKeypad onKeyPress={handleKeyPress} />}
    </Column>
  );
}
