import type { ReactElement } from 'react';

import { useSchemaForm, type Draft } from '@/hooks/forms/useSchemaForm';
import { cashFlowSchema, type CashFlow } from '@/lib/retirement/plan';

import { Chip } from '../../ui/Chip';
import { DollarInput } from '../../ui/DollarInput';
import { FormSheet } from '../../ui/FormSheet';
import { GridRow } from '../../ui/GridRow';
import { listOptions } from '../../ui/listOptions';
import { NumberInput } from '../../ui/NumberInput';
import { Row } from '../../ui/Row';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import type { RowSheetProps } from './RowListEditor';

const BLANK_CASH_FLOW: Draft<CashFlow> = {
  name: '',
  kind: 'income',
  annualAmount: null,
  startAge: null,
  endAge: null,
  isTaxable: true,
  isInflationAdjusted: true,
};

const PRESETS: Pick<CashFlow, 'name' | 'kind' | 'isTaxable' | 'isInflationAdjusted'>[] = [
  { name: 'Part-time work', kind: 'income', isTaxable: true, isInflationAdjusted: true },
  { name: 'Partner keeps working', kind: 'income', isTaxable: true, isInflationAdjusted: true },
  { name: 'Inheritance', kind: 'income', isTaxable: false, isInflationAdjusted: true },
  { name: 'Mortgage', kind: 'expense', isTaxable: false, isInflationAdjusted: false },
];

const KIND_OPTIONS = listOptions({ income: 'Money in', expense: 'Money out' });

export function CashFlowSheet({ item, ...sheetProps }: RowSheetProps<CashFlow>): ReactElement {
  const form = useSchemaForm(cashFlowSchema, item ?? BLANK_CASH_FLOW);

  function applyPreset(preset: (typeof PRESETS)[number]): void {
    form.setValue('name', preset.name);
    form.setValue('kind', preset.kind);
    form.setValue('isTaxable', preset.isTaxable);
    form.setValue('isInflationAdjusted', preset.isInflationAdjusted);
  }

  return (
    <FormSheet {...sheetProps} title="Income or cost" form={form} saveLabel="Done">
      {!item && (
        <Row wraps>
          {PRESETS.map((preset) => (
            <Chip
              key={preset.name}
              label={preset.name}
              isSelected={form.values.name === preset.name}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </Row>
      )}
      <SegmentedControl label="Direction" options={KIND_OPTIONS} {...form.bindField('kind')} />
      <TextField label="Name" {...form.bindField('name')} />
      <DollarInput label="Amount each year" suffix="/yr" {...form.bindField('annualAmount')} />
      <GridRow>
        <NumberInput label="From your age" {...form.bindField('startAge')} />
        <NumberInput label="Through age" {...form.bindField('endAge')} />
      </GridRow>
      {form.values.kind === 'income' && (
        <SwitchField label="Taxed as income" {...form.bindField('isTaxable')} />
      )}
      <SwitchField label="Rises with inflation" {...form.bindField('isInflationAdjusted')} />
    </FormSheet>
  );
}
