import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { formatDollars } from '@/lib/money/formatMoney';
import {
  createConversionRangeSchema,
  expandConversionRanges,
  groupConversions,
  type ConversionRange,
} from '@/lib/retirement/conversionRanges';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { getCurrentAge } from '@/lib/retirement/planFigures';
import { formatAgeRange } from '@/lib/retirement/planText';

import { Banner } from '../../ui/Banner';
import { DollarInput } from '../../ui/DollarInput';
import { FormSheet } from '../../ui/FormSheet';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { AcaNotice } from '../AcaNotice';
import type { PlanSection, SectionFieldsProps } from './planSection';
import { RowListEditor, type RowSheetProps } from './RowListEditor';

function ConversionSheet({
  item,
  plan,
  ...sheetProps
}: RowSheetProps<ConversionRange> & { plan: SimulationPlan }): ReactElement {
  const form = useSchemaForm(
    createConversionRangeSchema(getCurrentAge(plan), plan.endAge),
    item ?? { amount: null, startAge: null, endAge: null },
  );
  return (
    <FormSheet {...sheetProps} title="Roth conversion" form={form} saveLabel="Done">
      <DollarInput label="Convert each year" suffix="/yr" {...form.bindField('amount')} />
      <GridRow>
        <NumberInput label="From age" {...form.bindField('startAge')} />
        <NumberInput label="Through age" {...form.bindField('endAge')} />
      </GridRow>
    </FormSheet>
  );
}

function ConversionFields({ form }: SectionFieldsProps): ReactElement {
  if (form.invalidFieldNames.has('birthYear') || form.invalidFieldNames.has('endAge'))
    return <Banner tone="info" message="Fill in Ages first." />;
  const { rothConversions, birthYear } = form.uncheckedPlan;
  return (
    <>
      <RowListEditor
        items={groupConversions(rothConversions, birthYear)}
        addLabel="Add conversions"
        error={form.errors.rothConversions?.message}
        describeItem={(conversions) => ({
          title: `${formatDollars(conversions.amount)} a year`,
          subtitle: `Converted ${formatAgeRange(conversions)}`,
        })}
        renderSheet={(sheetProps) => <ConversionSheet {...sheetProps} plan={form.uncheckedPlan} />}
        onChange={(ranges) =>
          form.setValue('rothConversions', expandConversionRanges(ranges, birthYear))
        }
      />
      <AcaNotice plan={form.uncheckedPlan} />
    </>
  );
}

export const CONVERSIONS_SECTION: PlanSection = {
  title: 'Roth conversions',
  icon: 'repeat-outline',
  help: 'Move traditional savings to Roth and pay the tax early. Results compare the plan with and without.',
  fieldNames: ['rothConversions'],
  formatSummary: ({ rothConversions }) =>
    rothConversions.length > 0
      ? `${formatDollars(sum(rothConversions, ({ amount }) => amount))} in total`
      : '',
  Fields: ConversionFields,
};
