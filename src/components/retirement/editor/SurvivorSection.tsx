import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { SwitchField } from '../../ui/SwitchField';
import type { PlanSection } from './planSection';

const DEFAULT_SURVIVOR = { startAge: 85, spendingPct: 75 };

export const SURVIVOR_SECTION: PlanSection = {
  title: 'Surviving spouse',
  icon: 'leaf-outline',
  help: 'The one who remains keeps the larger Social Security benefit and pays tax as a single person.',
  fieldNames: ['survivor'],
  isVisible: ({ filingStatus }) => filingStatus === 'marriedJoint',
  formatSummary: ({ survivor }) =>
    survivor
      ? `${survivor.spendingPct}% of spending from age ${survivor.startAge}`
      : 'You both live to the end of the plan',
  Fields: ({ form }) => (
    <>
      <SwitchField
        label="One of us dies first"
        value={form.values.survivor !== null}
        onChange={(isOn) => form.setValue('survivor', isOn ? DEFAULT_SURVIVOR : null)}
      />
      {form.values.survivor && (
        <GridRow>
          <NumberInput label="When you’d be age" {...form.bindField('survivor.startAge')} />
          <NumberInput
            label="Spending after"
            suffix="%"
            {...form.bindField('survivor.spendingPct')}
          />
        </GridRow>
      )}
    </>
  ),
};
