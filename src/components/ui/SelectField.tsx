import type { ReactElement } from 'react';

import type { SelectionProps } from './controlTypes';
import { DisclosureField } from './DisclosureField';
import type { FieldLabelProps } from './FieldFrame';
import { OptionPicker } from './OptionPicker';

export function SelectField<Value extends string | number>(
  props: SelectionProps<Value> & FieldLabelProps,
): ReactElement {
  const { label, hint, error, options, value } = props;
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <OptionPicker
      {...props}
      renderTrigger={(openPicker) => (
        <DisclosureField
          label={label}
          hint={hint}
          error={error}
          valueText={valueText}
          onPress={openPicker}
        />
      )}
    />
  );
}
