import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAXIMUM_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/app/useTheme';
import type { FieldBinding } from '@/hooks/forms/useSchemaForm';

import { AppText } from './AppText';
import { estimateTextWidth } from './estimateTextWidth';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFittedScale } from './useFittedScale';
import { useOptimisticValue } from './useOptimisticValue';

const FONT_SIZE = 16;
const MINIMUM_FONT_SIZE = 11;

export interface TextFieldProps
  extends
    FieldBinding<string>,
    FieldLabelProps,
    Pick<
      TextInputProps,
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'autoFocus'
      | 'keyboardType'
      | 'maxLength'
      | 'multiline'
      | 'onSubmitEditing'
      | 'placeholder'
      | 'secureTextEntry'
      | 'selectTextOnFocus'
    > {
  prefix?: string;
  suffix?: string;
  /** A control after the value, such as a unit switch. */
  trailing?: ReactNode;
  textVariant?: TextVariant;
  onFocus?: () => void;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    labelDetail,
    hint,
    error,
    prefix,
    suffix,
    trailing,
    textVariant = 'rowTitle',
    value,
    onChange,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [text, changeText] = useOptimisticValue(value, onChange);
  // A figure shrinks to fit; words scroll.
  const figureWidth =
    textVariant === 'amount' ? estimateTextWidth(`${prefix ?? ''}${text} `, textVariant) : 0;
  const { scale, onLayout } = useFittedScale(figureWidth);
  const fontSize = Math.max(MINIMUM_FONT_SIZE, FONT_SIZE * scale);
  const { fontFamily } = TEXT_STYLES[textVariant];

  return (
    <FieldFrame
      accessible={false}
      tabIndex={-1}
      label={label}
      labelDetail={labelDetail}
      hint={hint}
      error={error}
      isActive={isFocused}
      onPress={() => inputRef.current?.focus()}
    >
      <View onLayout={onLayout} style={styles.value}>
        {prefix ? (
          <AppText variant={textVariant} style={[styles.affix, { fontSize }]}>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          value={text}
          onChangeText={changeText}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, { fontFamily, fontSize, color: colors.textPrimary }]}
        />
      </View>
      {suffix ? (
        <AppText variant="caption" style={styles.affix}>
          {suffix}
        </AppText>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 24,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  affix: { flexShrink: 0 },
});
