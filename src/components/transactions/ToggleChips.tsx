import type { ReactElement } from 'react';

import { toggleItem } from '@/lib/transactions/toggleItem';

import { Chip } from '../ui/Chip';
import type { Option } from '../ui/controlTypes';
import { Row } from '../ui/Row';

interface ToggleChipsProps {
  options: readonly Option<string>[];
  values?: readonly string[];
  onChange: (values: string[]) => void;
}

/** Selects any number of `options`. */
export function ToggleChips({ options, values = [], onChange }: ToggleChipsProps): ReactElement {
  return (
    <Row wraps>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleItem(values, value))}
        />
      ))}
    </Row>
  );
}
