import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ActionButton } from './ActionButton';
import type { SelectionProps } from './controlTypes';
import { Sheet } from './Sheet';
import { SystemPicker } from './SystemPicker';

interface OptionPickerProps<Value> extends SelectionProps<Value> {
  renderTrigger: (openPicker: () => void) => ReactNode;
}

/** The system picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function OptionPicker<Value extends string | number>(
  props: OptionPickerProps<Value>,
): ReactElement {
  const { renderTrigger, ...selection } = props;
  const [isOpen, setIsOpen] = useState(false);

  if (Platform.OS !== 'ios') {
    // The transparent picker covers the trigger and receives its taps.
    return (
      <View>
        <View aria-hidden>{renderTrigger(() => undefined)}</View>
        <SystemPicker {...selection} style={styles.transparentPicker} />
      </View>
    );
  }
  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && (
        <Sheet title={selection.label} onClose={() => setIsOpen(false)}>
          <SystemPicker {...selection} />
          <ActionButton label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.001 },
});
