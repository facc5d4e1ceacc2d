import { Fragment, type ReactElement } from 'react';

import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useTransactionActions } from '@/hooks/transactions/useTransactionActions';
import { useSaveSplitForm } from '@/hooks/transactions/useTransactionForms';
import { listGroupsByLikelihood } from '@/lib/categories/category';
import { formatCents } from '@/lib/money/formatMoney';
import {
  calculateFirstPartCents,
  createSplitFormSchema,
  getSplitFormValues,
} from '@/lib/transactions/splitForm';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { CategoryField } from '../../categories/CategoryField';
import { ActionButton } from '../../ui/ActionButton';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { FormSheet } from '../../ui/FormSheet';
import { GridRow } from '../../ui/GridRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextField } from '../../ui/TextField';
import { ValueRow } from '../../ui/ValueRow';

const EMPTY_PART = { amountCents: null, categoryId: null, tagsText: '' };

export function SplitFormSheet({
  entry,
  onClose,
}: {
  entry: TransactionEntry;
  onClose: () => void;
}): ReactElement {
  const { transaction } = entry;
  const { currency } = entry.account;
  const saveValues = useSaveSplitForm(transaction.id);
  const { removeSplit } = useTransactionActions();
  const form = useSchemaForm(createSplitFormSchema(transaction, currency), {
    ...getSplitFormValues(transaction),
    ...(!transaction.splits && { otherParts: [EMPTY_PART] }),
  });
  const { otherParts } = form.values;
  const firstPartCents = calculateFirstPartCents(transaction, otherParts);

  function renderLabelFields(path: 'firstPart' | `otherParts.${number}`): ReactElement {
    return (
      <GridRow>
        <CategoryField
          groups={listGroupsByLikelihood(transaction.amountCents > 0)}
          {...form.bindField(`${path}.categoryId`)}
        />
        <TextField label="Tags" autoCapitalize="none" {...form.bindField(`${path}.tagsText`)} />
      </GridRow>
    );
  }

  function removePart(removedIndex: number): void {
    form.setValue(
      'otherParts',
      otherParts.filter((_, index) => index !== removedIndex),
    );
  }

  async function handleRemoveSplit(): Promise<void> {
    if ((await removeSplit(transaction.id)).isSaved) onClose();
  }

  return (
    <FormSheet
      title={`Split ${formatCents(Math.abs(transaction.amountCents), { currency })}`}
      form={form}
      savedMessage="Split saved"
      deleteAction={
        transaction.splits ? { label: 'Remove split', onPress: handleRemoveSplit } : undefined
      }
      onSave={saveValues}
      onClose={onClose}
    >
      <SectionHeader title="Part 1" />
      <ValueRow
        label="What’s left"
        value={formatCents(firstPartCents, { currency })}
        color={firstPartCents > 0 ? 'textPrimary' : 'negative'}
      />
      {renderLabelFields('firstPart')}
      {otherParts.map((_, index) => (
        <Fragment key={index}>
          <SectionHeader
            title={`Part ${index + 2}`}
            action={
              otherParts.length > 1
                ? { label: 'Remove', onPress: () => removePart(index) }
                : undefined
            }
          />
          <CurrencyInput
            label={`Amount of part ${index + 2}`}
            currency={currency}
            {...form.bindField(`otherParts.${index}.amountCents`)}
          />
          {renderLabelFields(`otherParts.${index}`)}
        </Fragment>
      ))}
      <ActionButton
        variant="secondary"
        size="small"
        icon="add"
        label="Add a part"
        onPress={() => form.setValue('otherParts', [...otherParts, EMPTY_PART])}
      />
    </FormSheet>
  );
}
