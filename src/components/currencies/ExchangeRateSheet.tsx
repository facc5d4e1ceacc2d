import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useSaveExchangeRate } from '@/hooks/currencies/useSaveExchangeRate';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { formatCurrencyName } from '@/lib/currencies/currencyNames';
import { exchangeRateSchema, type ForeignCurrency } from '@/lib/currencies/exchangeRate';
import { formatNumber } from '@/lib/money/formatNumber';

import { DecimalTextInput } from '../ui/DecimalTextInput';
import { FormSheet } from '../ui/FormSheet';

const rateFormSchema = exchangeRateSchema.pick({ rate: true });

interface ExchangeRateSheetProps {
  foreignCurrency: ForeignCurrency;
  onClose: () => void;
}

export function ExchangeRateSheet({
  foreignCurrency,
  onClose,
}: ExchangeRateSheetProps): ReactElement {
  const { currency } = foreignCurrency;
  const homeCurrency = useHomeCurrency();
  const saveRate = useSaveExchangeRate();
  const form = useSchemaForm(rateFormSchema, { rate: foreignCurrency.rate ?? '' });
  const rateField = form.bindField('rate');
  const validRate = rateFormSchema.safeParse(form.values).data?.rate;

  return (
    <FormSheet
      title={formatCurrencyName(currency)}
      form={form}
      savedMessage="Exchange rate saved"
      onSave={({ rate }) => saveRate(currency, rate)}
      onClose={onClose}
    >
      <DecimalTextInput
        {...rateField}
        label={`1 ${currency} is worth`}
        suffix={homeCurrency}
        // The inverse exposes a rate that was typed the wrong way around.
        hint={
          validRate &&
          `So 1 ${homeCurrency} is about ${formatNumber(1 / Number(validRate), 6)} ${currency}.`
        }
        onChange={(rate) => rateField.onChange(rate ?? '')}
      />
    </FormSheet>
  );
}
