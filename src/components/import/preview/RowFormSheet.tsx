import type { ReactElement } from 'react';

import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useImportReview } from '@/hooks/import/useImportReview';
import {
  getKnownFields,
  rowFormSchema,
  type RowFormValues,
  type RowTarget,
} from '@/lib/import/rowForm';
import type { StatementPreview } from '@/lib/import/statementPreview';

import { CurrencyInput } from '../../ui/CurrencyInput';
import { DateField } from '../../ui/DateField';
import { FormSheet } from '../../ui/FormSheet';
import { listOptions } from '../../ui/listOptions';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';

const DIRECTION_OPTIONS = listOptions({ outflow: 'Money out', inflow: 'Money in' });

interface RowFormSheetProps {
  preview: StatementPreview;
  target: RowTarget;
  onClose: () => void;
}

export function RowFormSheet({ preview, target, onClose }: RowFormSheetProps): ReactElement {
  const { saveRow } = useImportReview();
  const { rawPayee, date, amountCents } = getKnownFields(preview, target);
  const form = useSchemaForm(rowFormSchema, {
    rawPayee,
    date: date ?? '',
    direction: amountCents !== null && amountCents > 0 ? 'inflow' : 'outflow',
    amountCents: amountCents ? Math.abs(amountCents) : null,
  });

  async function saveValues(values: RowFormValues): Promise<{ isSaved: boolean }> {
    return { isSaved: await saveRow(preview, target, values) };
  }

  return (
    <FormSheet
      title={'rowIndex' in target ? 'Correct row' : 'Add a row'}
      form={form}
      onSave={saveValues}
      onClose={onClose}
    >
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        {...form.bindField('direction')}
      />
      <CurrencyInput
        label="Amount"
        currency={preview.source.account.currency}
        {...form.bindField('amountCents')}
      />
      <TextField label="Description" {...form.bindField('rawPayee')} />
      <DateField label="Date" {...form.bindField('date')} />
    </FormSheet>
  );
}
