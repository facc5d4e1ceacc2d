import type { ReactElement } from 'react';

import type { Draft, FieldBinding } from '@/hooks/forms/useSchemaForm';
import { convertMonthsToTerm, convertTermToMonths, type Term } from '@/lib/calculators/term';

import { NumberInput } from '../../ui/NumberInput';
import { UnitSwitch } from './UnitSwitch';

export function TermField(props: FieldBinding<Draft<Term>> & { label: string }): ReactElement {
  const { label, error, onChange } = props;
  const { unit, value } = props.value;
  const otherUnit = unit === 'years' ? 'months' : 'years';

  function switchUnit(): void {
    // An invalid value, such as 360 years, was probably meant in the other unit.
    if (typeof value !== 'number' || error) onChange({ unit: otherUnit, value });
    else onChange(convertMonthsToTerm(convertTermToMonths({ unit, value }), otherUnit));
  }

  return (
    <NumberInput
      label={label}
      value={value}
      error={error}
      onChange={(typedValue) => onChange({ unit, value: typedValue })}
      trailing={
        <UnitSwitch
          text={unit}
          accessibilityLabel={`${label} is in ${unit}. Switch to ${otherUnit}`}
          onPress={switchUnit}
        />
      }
    />
  );
}
