import type { ReactElement } from 'react';

import type { NumericDraft, NumericFieldProps } from '../../ui/DecimalField';
import { NumberInput } from '../../ui/NumberInput';

/** Edits a birth year as the age reached in `startYear`. */
export function AgeInput({
  startYear,
  value,
  onChange,
  ...fieldProps
}: NumericFieldProps & { startYear: number }): ReactElement {
  function subtractFromStartYear(draft: NumericDraft): NumericDraft {
    return typeof draft === 'number' ? Number((startYear - draft).toFixed(6)) : draft;
  }
  return (
    <NumberInput
      {...fieldProps}
      value={subtractFromStartYear(value)}
      onChange={(age) => onChange(subtractFromStartYear(age))}
    />
  );
}
