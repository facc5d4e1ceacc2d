import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { amountRangeSchema } from '@/lib/transactions/filterForms';

import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { GridRow } from '../../ui/GridRow';
import { Sheet } from '../../ui/Sheet';
import type { FilterSheetProps } from './filterProps';

export function AmountFilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const currency = useHomeCurrency();
  const form = useSchemaForm(amountRangeSchema, { minimumCents: null, maximumCents: null });

  function applyRange(): void {
    void form.submitForm(({ minimumCents, maximumCents }) => {
      onChange({
        ...filter,
        minimumCents: minimumCents ?? undefined,
        maximumCents: maximumCents ?? undefined,
      });
      onClose();
    });
  }

  return (
    <Sheet title="Filter by amount" onClose={onClose}>
      <AppText>This finds money in and money out. You can leave one side empty.</AppText>
      <GridRow>
        <CurrencyInput label="At least" currency={currency} {...form.bindField('minimumCents')} />
        <CurrencyInput label="At most" currency={currency} {...form.bindField('maximumCents')} />
      </GridRow>
      <ActionButton label="Apply" onPress={applyRange} />
    </Sheet>
  );
}
