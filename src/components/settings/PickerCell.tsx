import type { ReactElement } from 'react';

import type { SelectionProps } from '../ui/controlTypes';
import type { IconName } from '../ui/Icon';
import { ListCell } from '../ui/ListCell';
import { OptionPicker } from '../ui/OptionPicker';

export function PickerCell<Value extends string | number>(
  props: SelectionProps<Value> & { icon: IconName },
): ReactElement {
  const { label, icon, options, value } = props;
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <OptionPicker
      {...props}
      renderTrigger={(openPicker) => (
        <ListCell
          aria-label={`${label}, ${valueText}`}
          title={label}
          subtitle={valueText}
          icon={icon}
          accessoryIcon="chevron-expand"
          onPress={openPicker}
        />
      )}
    />
  );
}
