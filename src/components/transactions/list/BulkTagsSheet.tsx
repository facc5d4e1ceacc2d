import type { ReactElement } from 'react';

import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { parseTags } from '@/lib/transactions/tags';
import type { TagChange } from '@/lib/transactions/transactionEdits';
import { tagChangeFormSchema } from '@/lib/transactions/transactionForm';

import { FormSheet } from '../../ui/FormSheet';
import { listOptions } from '../../ui/listOptions';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TagsField } from '../TagsField';

const OPERATION_LABELS = { add: 'Add', remove: 'Remove' };

interface BulkTagsSheetProps {
  onSave: (change: TagChange) => Promise<{ isSaved: boolean }>;
  onClose: () => void;
}

export function BulkTagsSheet({ onSave, onClose }: BulkTagsSheetProps): ReactElement {
  const form = useSchemaForm(tagChangeFormSchema, { operation: 'add', tagsText: '' });
  return (
    <FormSheet
      title="Change tags"
      form={form}
      saveLabel={`${OPERATION_LABELS[form.values.operation]} tags`}
      onSave={({ operation, tagsText }) => onSave({ operation, tags: parseTags(tagsText) })}
      onClose={onClose}
    >
      <SegmentedControl
        label="Add or remove"
        options={listOptions(OPERATION_LABELS)}
        {...form.bindField('operation')}
      />
      <TagsField {...form.bindField('tagsText')} />
    </FormSheet>
  );
}
