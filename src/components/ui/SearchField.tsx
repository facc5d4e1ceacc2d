import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MINIMUM_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAXIMUM_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/app/useTheme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { useOptimisticValue } from './useOptimisticValue';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChange,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [text, changeText] = useOptimisticValue(value, onChange);
  return (
    <Row style={styles.field}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        {...inputProps}
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        maxLength={200}
        placeholderTextColor={colors.textMuted}
        returnKeyType="search"
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" hitSlop={13} onPress={() => onChange('')}>
          <Icon name="close-circle" size={18} color="textMuted" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MINIMUM_TOUCH_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 15,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
