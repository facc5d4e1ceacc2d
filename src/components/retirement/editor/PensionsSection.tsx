import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { formatDollars } from '@/lib/money/formatMoney';
import { pensionSchema, type Pension } from '@/lib/retirement/plan';

import { DollarInput } from '../../ui/DollarInput';
import { FormSheet } from '../../ui/FormSheet';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { SwitchField } from '../../ui/SwitchField';
import type { PlanSection } from './planSection';
import { RowListEditor, type RowSheetProps } from './RowListEditor';

function PensionSheet({ item, ...sheetProps }: RowSheetProps<Pension>): ReactElement {
  const form = useSchemaForm(pensionSchema, item ?? { monthly: null, start: null, cola: false });
  return (
    <FormSheet {...sheetProps} title="Pension" form={form} saveLabel="Done">
      <GridRow>
        <DollarInput label="Amount" suffix="/mo" {...form.bindField('monthly')} />
        <NumberInput label="Starts at age" {...form.bindField('start')} />
      </GridRow>
      <SwitchField
        label="Rises with inflation"
        hint="Without cost-of-living raises, a pension buys less each year."
        {...form.bindField('cola')}
      />
    </FormSheet>
  );
}

export const PENSIONS_SECTION: PlanSection = {
  title: 'Pensions',
  icon: 'briefcase-outline',
  help: 'Pensions and annuities that pay for life, before tax. For a spouse’s, enter your own age when it starts.',
  fieldNames: ['pensions'],
  formatSummary: ({ pensions }) =>
    pensions.length > 0 ? `${formatDollars(sum(pensions, ({ monthly }) => monthly))} a month` : '',
  Fields: ({ form }) => (
    <RowListEditor
      items={form.uncheckedPlan.pensions}
      addLabel="Add a pension"
      error={form.errors.pensions?.message}
      describeItem={({ monthly, start, cola }) => ({
        title: `${formatDollars(monthly)} a month`,
        subtitle: `From age ${start} · ${cola ? 'rises with inflation' : 'fixed'}`,
      })}
      renderSheet={(sheetProps) => <PensionSheet {...sheetProps} />}
      onChange={(pensions) => form.setValue('pensions', pensions)}
    />
  ),
};
