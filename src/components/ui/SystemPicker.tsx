import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '@/hooks/app/useTheme';

import type { SelectionProps } from './controlTypes';
import { useOptimisticValue } from './useOptimisticValue';

interface SystemPickerProps<Value> extends SelectionProps<Value> {
  style?: StyleProp<TextStyle>;
}

/** A wheel on iOS, and a view that opens a dialog on Android. */
export function SystemPicker<Value extends string | number>(
  props: SystemPickerProps<Value>,
): ReactElement {
  const { label, options, value, onChange, style } = props;
  const { colors } = useTheme();
  // Without an item for "no selection", the first option would look selected and report no change.
  const hasSelection = options.some((option) => option.value === value);
  const [selectedValue, selectValue] = useOptimisticValue(
    hasSelection ? String(value) : '',
    (itemValue) => {
      const option = options.find((candidate) => String(candidate.value) === itemValue);
      if (option) onChange(option.value);
    },
  );

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedValue}
      onValueChange={selectValue}
      itemStyle={{ color: colors.textPrimary }}
      style={style}
    >
      {[...(hasSelection ? [] : [{ value: '', label: 'Choose' }]), ...options].map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
}
