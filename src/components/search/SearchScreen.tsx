import { useDeferredValue, useState, type ReactElement } from 'react';

import { parseSearchTerms } from '@/lib/transactions/searchTerms';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { AccountResults } from './AccountResults';
import { GoalResults } from './GoalResults';
import { HoldingResults } from './HoldingResults';
import { SearchSuggestions } from './SearchSuggestions';
import { TransactionResults } from './TransactionResults';

export function SearchScreen(): ReactElement {
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const terms = parseSearchTerms(searchText);

  return (
    <Screen header={<ScreenHeader title="Search" />}>
      <SearchField
        autoFocus
        label="Search everything"
        placeholder="Name, amount or #tag"
        value={typedText}
        onChange={setTypedText}
      />
      {terms.length === 0 ? (
        <SearchSuggestions onSelect={setTypedText} />
      ) : (
        <>
          <AccountResults terms={terms} />
          <HoldingResults terms={terms} />
          <GoalResults terms={terms} />
          <TransactionResults searchText={searchText} />
        </>
      )}
    </Screen>
  );
}
