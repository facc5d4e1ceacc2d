import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { AccountValue } from '@/lib/accounts/account';
import { listUnconvertedCurrencies } from '@/lib/accounts/groupAccounts';

import { Banner } from '../ui/Banner';

interface MissingRateBannerProps {
  values: readonly Pick<AccountValue, 'account' | 'homeValueCents'>[];
}

/** Names the currencies that the total of `values` leaves out, if there are any. */
export function MissingRateBanner({ values }: MissingRateBannerProps): ReactElement | null {
  const currencies = listUnconvertedCurrencies(values);
  if (currencies.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={`This total leaves out your ${currencies.join(' and ')} accounts until you add an exchange rate.`}
      action={{ label: 'Set up currencies', onPress: () => router.push('/settings/currencies') }}
    />
  );
}
