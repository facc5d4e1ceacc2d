import type { ReactElement } from 'react';

import { useTags } from '@/hooks/transactions/useTags';
import { formatTags } from '@/lib/transactions/tags';

import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';

const TAG_COUNT = 8;

/** What the search screen shows before anything is typed. */
export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (searchText: string) => void;
}): ReactElement {
  const { data: tags = [] } = useTags();
  const labels = tags.slice(0, TAG_COUNT).map((tag) => formatTags([tag]));
  return (
    <>
      {labels.length > 0 && (
        <Column gap="sm">
          <SectionHeader title="Your tags" />
          <Row wraps>
            {labels.map((label) => (
              <Chip key={label} label={label} onPress={() => onSelect(label)} />
            ))}
          </Row>
        </Column>
      )}
      <EmptyState
        icon="search-outline"
        title="Search every account"
        message="Find a transaction by payee, note, tag or amount, or an account, holding or goal by name."
      />
    </>
  );
}
