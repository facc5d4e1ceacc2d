import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/app/useTheme';

import { ActionButton } from './ActionButton';
import type { SelectionProps } from './controlTypes';
import { Sheet } from './Sheet';

interface OptionPickerProps<Value> extends SelectionProps<Value> {
  renderTrigger: (openPicker: () => void) => ReactNode;
}

/** The system picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function OptionPicker<Value extends string | number>(
  props: OptionPickerProps<Value>,
): ReactElement {
  const { label, options, value, onChange, renderTrigger } = props;
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // Without an item for "no selection", the first option would look selected and report no change.
  const hasSelection = options.some((option) => option.value === value);

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={hasSelection ? String(value) : ''}
      onValueChange={(itemValue) => {
        const option = options.find((candidate) => String(candidate.value) === itemValue);
        if (option) onChange(option.value);
      }}
      itemStyle={{ color: colors.textPrimary }}
      style={Platform.OS !== 'ios' && styles.transparentPicker}
    >
      {[...(hasSelection ? [] : [{ value: '', label: 'Choose' }]), ...options].map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    // The transparent picker covers the trigger and receives its taps.
    return (
      <View>
        <View aria-hidden>{renderTrigger(() => undefined)}</View>
        {picker}
      </View>
    );
  }
  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {picker}
          <ActionButton label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
