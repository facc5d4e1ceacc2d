import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { Column } from './Column';
import type { SelectionProps } from './controlTypes';
import { FieldError } from './FieldError';
import { Row } from './Row';

/** Selects one of up to 8 options, under a visible label. */
export function ChipGroup<Value extends string | number>(
  props: SelectionProps<Value> & { error?: string },
): ReactElement {
  const { label, options, value, onChange, error } = props;
  return (
    <Column gap="sm">
      <AppText variant="caption">{label}</AppText>
      <Row wraps role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
