import { useState, type ReactElement } from 'react';

import { useForeignCurrencies } from '@/hooks/currencies/useForeignCurrencies';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useSaveHomeCurrency } from '@/hooks/currencies/useSaveHomeCurrency';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { CURRENCY_NAMES } from '@/lib/currencies/currencyNames';
import type { ForeignCurrency } from '@/lib/currencies/exchangeRate';
import { groupDigits } from '@/lib/money/formatMoney';

import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { LeadingIcon } from '../ui/LeadingIcon';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CurrencySelectField } from './CurrencySelectField';
import { ExchangeRateSheet } from './ExchangeRateSheet';

export function CurrenciesScreen(): ReactElement {
  const homeCurrency = useHomeCurrency();
  const saveHomeCurrency = useSaveHomeCurrency();
  const query = useForeignCurrencies();
  const [editedCurrency, setEditedCurrency] = useState<ForeignCurrency | null>(null);
  const editRate = useGuardedAction(setEditedCurrency);

  function renderRates(foreignCurrencies: ForeignCurrency[]): ReactElement {
    if (foreignCurrencies.length === 0) {
      return (
        <EmptyState
          icon="swap-horizontal-outline"
          title="No rates needed"
          message="When you add an account in another currency, you can set its exchange rate here."
        />
      );
    }
    return (
      <>
        <ListSection title="Exchange rates">
          {foreignCurrencies.map(({ currency, rate }) => (
            <ListCell
              key={currency}
              leading={<LeadingIcon text={currency} tone={rate ? 'neutral' : 'warning'} />}
              title={CURRENCY_NAMES[currency] ?? currency}
              subtitle={
                rate
                  ? `1 ${currency} = ${groupDigits(rate)} ${homeCurrency}`
                  : 'Add a rate to count it in totals'
              }
              accessoryIcon="chevron-forward"
              onPress={() => editRate({ currency, rate })}
            />
          ))}
        </ListSection>
        <AppText variant="caption">
          A rate stays as you typed it until you change it, and it applies to past months too.
        </AppText>
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Currencies" />}>
      <CurrencySelectField
        label="Home currency"
        hint="Totals are shown in it. Changing it doesn’t convert your budgets or yearly bills."
        value={homeCurrency}
        onChange={(currency) => void saveHomeCurrency(currency)}
      />
      <QueryView query={query}>{renderRates}</QueryView>
      {editedCurrency && (
        <ExchangeRateSheet
          foreignCurrency={editedCurrency}
          onClose={() => setEditedCurrency(null)}
        />
      )}
    </Screen>
  );
}
