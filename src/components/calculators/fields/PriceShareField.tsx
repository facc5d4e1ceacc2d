import type { ReactElement } from 'react';

import type { Draft, FieldBinding } from '@/hooks/forms/useSchemaForm';
import { convertShareValue, type PriceShare } from '@/lib/calculators/priceShare';
import { formatCompactDollars } from '@/lib/money/formatMoney';
import { formatNumber } from '@/lib/money/formatNumber';

import { DecimalField, type NumericDraft } from '../../ui/DecimalField';
import { DOLLAR_CODEC } from '../../ui/DollarInput';
import { NUMBER_CODEC } from '../../ui/NumberInput';
import { UnitSwitch } from './UnitSwitch';

const UNITS = {
  dollars: { symbol: '$', codec: DOLLAR_CODEC, formatValue: formatCompactDollars },
  percent: {
    symbol: '%',
    codec: NUMBER_CODEC,
    formatValue: (percent: number) => `${formatNumber(percent, 2)}%`,
  },
};

interface PriceShareFieldProps extends FieldBinding<Draft<PriceShare>> {
  label: string;
  suffix?: string;
  /** `undefined` while there is no result. */
  priceCents: number | undefined;
}

/** An amount in dollars or percent of the price. Its label shows the value in the other unit. */
export function PriceShareField(props: PriceShareFieldProps): ReactElement {
  const { label, suffix, priceCents, error, onChange } = props;
  const { unit, value } = props.value;
  const otherUnit = unit === 'dollars' ? 'percent' : 'dollars';
  const isConvertible = typeof value === 'number' && !error && priceCents !== undefined;
  const otherValue = isConvertible ? convertShareValue({ unit, value }, priceCents) : null;

  function applyTypedUnit(text: string, typedValue: NumericDraft): void {
    if (text.includes(UNITS[otherUnit].symbol)) onChange({ unit: otherUnit, value: typedValue });
  }

  return (
    <DecimalField
      label={label}
      labelDetail={otherValue === null ? undefined : UNITS[otherUnit].formatValue(otherValue)}
      prefix={unit === 'dollars' ? '$' : undefined}
      suffix={suffix}
      placeholder="0"
      codec={UNITS[unit].codec}
      value={value}
      error={error}
      onChange={(typedValue) => onChange({ unit, value: typedValue })}
      onTextChange={applyTypedUnit}
      trailing={
        <UnitSwitch
          text={UNITS[unit].symbol}
          accessibilityLabel={`${label} is in ${unit}. Switch to ${otherUnit}`}
          onPress={() => onChange({ unit: otherUnit, value: otherValue ?? value })}
        />
      }
    />
  );
}
