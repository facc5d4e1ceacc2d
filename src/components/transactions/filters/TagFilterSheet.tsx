import type { ReactElement } from 'react';

import { useTags } from '@/hooks/transactions/useTags';
import { formatTags } from '@/lib/transactions/tags';

import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { ToggleChips } from '../ToggleChips';
import type { FilterSheetProps } from './filterProps';

export function TagFilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const query = useTags();
  return (
    <Sheet title="Filter by tag" onClose={onClose}>
      <QueryView query={query} skeletonHeight={32}>
        {(knownTags) =>
          knownTags.length === 0 ? (
            <AppText>You have no tags yet. Open a transaction to give it one.</AppText>
          ) : (
            <ToggleChips
              options={knownTags.map((tag) => ({ value: tag, label: formatTags([tag]) }))}
              values={filter.tags}
              onChange={(tags) => onChange({ ...filter, tags })}
            />
          )
        }
      </QueryView>
      <ActionButton label="Done" onPress={onClose} />
    </Sheet>
  );
}
