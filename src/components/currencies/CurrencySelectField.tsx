import type { ReactElement } from 'react';

import type { FieldBinding } from '@/hooks/forms/useSchemaForm';
import { CURRENCY_NAMES, formatCurrencyName } from '@/lib/currencies/currencyNames';

import type { FieldLabelProps } from '../ui/FieldFrame';
import { SelectField } from '../ui/SelectField';

export function CurrencySelectField(props: FieldBinding<string> & FieldLabelProps): ReactElement {
  // A statement can bring a currency that has no name in the list.
  const currencies = new Set([...Object.keys(CURRENCY_NAMES), props.value]);
  const options = [...currencies].map((value) => ({ value, label: formatCurrencyName(value) }));
  return <SelectField {...props} options={options} />;
}
