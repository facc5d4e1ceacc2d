import type { ReactElement } from 'react';

import { useNetWorth } from '@/hooks/net-worth/useNetWorth';
import { ACCOUNT_TYPE_LABELS } from '@/lib/accounts/account';
import { matchesSearch } from '@/lib/search/matchesSearch';
import type { SearchTerm } from '@/lib/transactions/searchTerms';

import { AccountCell } from '../accounts/AccountCell';
import { ResultSection } from './ResultSection';

export function AccountResults({ terms }: { terms: SearchTerm[] }): ReactElement {
  const histories = useNetWorth().data?.accounts ?? [];
  return (
    <ResultSection
      title="Accounts"
      itemName="account"
      results={histories.filter(({ account, valueCents }) =>
        matchesSearch(terms, [account.name, ACCOUNT_TYPE_LABELS[account.type]], valueCents),
      )}
      renderResult={(history) => <AccountCell key={history.account.id} history={history} />}
    />
  );
}
