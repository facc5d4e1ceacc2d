import type { ReactElement } from 'react';

import type { HoldingForm } from '@/hooks/holdings/useHoldingForm';
import { getCurrencySymbol } from '@/lib/money/formatMoney';

import { DateField } from '../ui/DateField';
import { DecimalTextInput } from '../ui/DecimalTextInput';
import { GridRow } from '../ui/GridRow';
import { listOptions } from '../ui/listOptions';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';

const OPTION_TYPES = listOptions({ call: 'Call', put: 'Put' });
const FIELD_TEXTS = {
  shares: { symbolLabel: 'Symbol or name', example: 'VTI', quantityLabel: 'Shares' },
  option: { symbolLabel: 'Stock symbol', example: 'AAPL', quantityLabel: 'Contracts' },
  crypto: { symbolLabel: 'Symbol', example: 'BTC', quantityLabel: 'Coins' },
};

/** The fields of a stock, fund, option or coin. */
export function SecurityFields({
  form,
  currency,
  isPriceFetched,
}: Pick<HoldingForm, 'form' | 'currency' | 'isPriceFetched'>): ReactElement {
  const { kind } = form.values;
  const isOption = kind === 'option';
  const texts = isOption || kind === 'crypto' ? FIELD_TEXTS[kind] : FIELD_TEXTS.shares;
  const prefix = getCurrencySymbol(currency);

  return (
    <>
      <TextField
        label={texts.symbolLabel}
        placeholder={`Like ${texts.example}`}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindField('symbol')}
      />
      {isOption && (
        <>
          <SegmentedControl
            label="Option type"
            options={OPTION_TYPES}
            {...form.bindField('optionType')}
          />
          <DecimalTextInput
            label="Strike price"
            prefix={prefix}
            {...form.bindField('strikePrice')}
          />
          <DateField label="Expires" {...form.bindField('expirationDate')} />
        </>
      )}
      <GridRow>
        <DecimalTextInput
          label={texts.quantityLabel}
          hint={isOption ? '100 shares each. Negative if sold.' : undefined}
          allowsNegative={isOption || kind === 'stock'}
          {...form.bindField('quantity')}
        />
        <DecimalTextInput
          label="Current price"
          suffix={isOption ? '/share' : undefined}
          hint={isPriceFetched ? 'Quotes will update it.' : undefined}
          prefix={prefix}
          {...form.bindField('price')}
        />
      </GridRow>
    </>
  );
}
