import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';
import { KEYPAD_ROWS, type KeypadKey } from '@/lib/money/keypadText';

import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  '.': 'Decimal point',
  backspace: 'Backspace',
};

export function NumericKeypad({
  onKeyPress,
}: {
  onKeyPress: (key: KeypadKey) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {KEYPAD_ROWS.map((keys) => (
        <Row key={keys[0]} align="stretch">
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => {
                void Haptics.selectionAsync();
                onKeyPress(key);
              }}
              style={styles.key}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={22} color="textPrimary" />
              ) : (
                <AppText variant="amountMedium">{key}</AppText>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  key: {
    flex: 1,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
