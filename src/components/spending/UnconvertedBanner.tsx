import type { ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';

import { MissingRateBanner } from '../currencies/MissingRateBanner';

/** Says that totals leave out the accounts in `currencies`, if there are any. */
export function UnconvertedBanner({ currencies }: { currencies: string[] }): ReactElement {
  const { data: accounts = [] } = useAccounts();
  const omittedAccounts = accounts.filter(({ currency }) => currencies.includes(currency));
  return (
    <MissingRateBanner
      values={omittedAccounts.map((account) => ({ account, homeValueCents: null }))}
    />
  );
}
