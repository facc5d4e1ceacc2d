import type { ReactElement } from 'react';

import type { FieldBinding } from '@/hooks/forms/useSchemaForm';
import { useTags } from '@/hooks/transactions/useTags';
import { formatTags, formatTagsText, parseTags } from '@/lib/transactions/tags';

import { Column } from '../ui/Column';
import { TextField } from '../ui/TextField';
import { ToggleChips } from './ToggleChips';

const SUGGESTION_COUNT = 10;

/** A field of comma-separated tags, with the most used tags as chips. */
export function TagsField(binding: FieldBinding<string>): ReactElement {
  const { data: knownTags = [] } = useTags();
  return (
    <Column gap="sm">
      <TextField
        {...binding}
        label="Tags"
        placeholder="Separate with commas"
        autoCapitalize="none"
      />
      {knownTags.length > 0 && (
        <ToggleChips
          options={knownTags
            .slice(0, SUGGESTION_COUNT)
            .map((tag) => ({ value: tag, label: formatTags([tag]) }))}
          values={parseTags(binding.value)}
          onChange={(tags) => binding.onChange(formatTagsText(tags))}
        />
      )}
    </Column>
  );
}
