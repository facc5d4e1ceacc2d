import type { ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { dateRangeSchema, listDatePresets } from '@/lib/transactions/filterForms';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import { ActionButton } from '../../ui/ActionButton';
import { Chip } from '../../ui/Chip';
import { DateField } from '../../ui/DateField';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Sheet } from '../../ui/Sheet';
import type { FilterSheetProps } from './filterProps';

export function DateFilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const today = useToday();
  const form = useSchemaForm(dateRangeSchema, { startDate: null, endDate: null });

  function applyRange(range: TransactionFilter): void {
    onChange({ ...filter, ...range });
    onClose();
  }

  function applyChosenDates(): void {
    void form.submitForm(({ startDate, endDate }) =>
      applyRange({ startDate: startDate ?? undefined, endDate: endDate ?? undefined }),
    );
  }

  return (
    <Sheet title="Filter by date" onClose={onClose}>
      <Row wraps>
        {listDatePresets(today).map(({ label, range }) => (
          <Chip key={label} label={label} onPress={() => applyRange(range)} />
        ))}
      </Row>
      <SectionHeader title="Or choose the days" />
      <DateField label="From" {...form.bindField('startDate')} />
      <DateField label="Through" {...form.bindField('endDate')} />
      <ActionButton label="Apply" onPress={applyChosenDates} />
    </Sheet>
  );
}
