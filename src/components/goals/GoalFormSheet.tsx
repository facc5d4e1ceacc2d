import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useGoalActions } from '@/hooks/goals/useGoalActions';
import { GOAL_TIER_LABELS, goalFormSchema, type Goal } from '@/lib/goals/goal';

import { CurrencySelectField } from '../currencies/CurrencySelectField';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { CurrencyInput } from '../ui/CurrencyInput';
import { DateField } from '../ui/DateField';
import { FormSheet } from '../ui/FormSheet';
import { GridRow } from '../ui/GridRow';
import { listOptions } from '../ui/listOptions';
import { NumberInput } from '../ui/NumberInput';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import { CoverField } from './cover/CoverField';
import { LinkedAccountsField } from './LinkedAccountsField';

const TIER_HINTS: Record<Goal['tier'], string> = {
  nearTerm: 'For the next few years. Your Roadmap funds these first.',
  stretch: 'Further out. Your Roadmap funds these next.',
  vision: 'For someday. It stays off your Roadmap.',
};

interface GoalFormSheetProps {
  /** The goal to edit. Without an `id`, the initial fields of a new goal. */
  goal?: Partial<Goal>;
  onClose: () => void;
}

export function GoalFormSheet({ goal = {}, onClose }: GoalFormSheetProps): ReactElement {
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  const { saveGoal } = useGoalActions();
  const [initialFields] = useState(goal);
  const form = useSchemaForm(goalFormSchema, {
    title: '',
    tier: 'nearTerm',
    currency: homeCurrency,
    targetCents: null,
    targetDate: null,
    annualRatePercent: null,
    linkedAccountIds: [],
    cover: { kind: 'scene', scene: 'mountains' },
    imageName: null,
    ...goal,
  });
  const { currency, targetDate, tier } = form.values;
  const hasForeignCurrency = (initialFields.currency ?? homeCurrency) !== homeCurrency;

  return (
    <FormSheet
      title={goal.id ? 'Edit goal' : 'New goal'}
      form={form}
      savedMessage={goal.id ? 'Goal saved' : 'Added to your Vision Board'}
      onSave={(values) => saveGoal(goal.id ?? randomUUID(), values, initialFields)}
      onClose={onClose}
    >
      <TextField label="Name" placeholder="What are you saving for?" {...form.bindField('title')} />
      <GridRow>
        <CurrencyInput label="Target" currency={currency} {...form.bindField('targetCents')} />
        <NumberInput
          label="Yearly growth"
          placeholder="Optional"
          suffix="%"
          {...form.bindField('annualRatePercent')}
        />
      </GridRow>
      {hasForeignCurrency && (
        <CurrencySelectField
          label="Currency"
          hint="Changing it doesn’t convert the target."
          {...form.bindField('currency')}
        />
      )}
      <DateField
        label="Target date"
        hint={targetDate === null ? 'Add one to see what to save each month.' : undefined}
        minimumDate={today}
        {...form.bindField('targetDate')}
      />
      {targetDate !== null && (
        <Column align="flex-end">
          <TextButton label="Remove date" onPress={() => form.setValue('targetDate', null)} />
        </Column>
      )}
      <Column gap="sm">
        <SegmentedControl
          label="Kind of goal"
          options={listOptions(GOAL_TIER_LABELS)}
          {...form.bindField('tier')}
        />
        <AppText variant="caption">{TIER_HINTS[tier]}</AppText>
      </Column>
      <LinkedAccountsField {...form.bindField('linkedAccountIds')} />
      <CoverField form={form} />
    </FormSheet>
  );
}
