import { useState, type ReactElement } from 'react';

import type { Roadmap } from '@/data/roadmap/readRoadmap';
import { useSchemaForm, type Draft } from '@/hooks/forms/useSchemaForm';
import { useColumnActions } from '@/hooks/roadmap/useColumnActions';
import {
  COLUMN_IDS,
  COLUMN_LABELS,
  columnFormSchema,
  convertAveragesToBudget,
  type ColumnFormValues,
  type ColumnId,
} from '@/lib/roadmap/roadmapColumn';

import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormSheet } from '../ui/FormSheet';
import { NumberInput } from '../ui/NumberInput';
import { BudgetFields } from './BudgetFields';
import { IncomeFields } from './IncomeFields';

const DEFAULT_RETURN_PERCENT = 4;

const COLUMN_DESCRIPTIONS: Record<ColumnId, string> = {
  current: 'What you earn and spend today.',
  nearTerm: 'A step within reach, like your next raise or a leaner budget.',
  stretch: 'The income and budget you’d have if things go really well.',
};

interface ColumnFormSheetProps {
  columnId: ColumnId;
  roadmap: Roadmap;
  onClose: () => void;
}

/** A new column starts as a copy of the one before it, and the first from the ledger. */
function getInitialValues(
  columnId: ColumnId,
  { projections, averages }: Roadmap,
): Draft<ColumnFormValues> {
  const source = projections.findLast(
    ({ column }) => COLUMN_IDS.indexOf(column.id) <= COLUMN_IDS.indexOf(columnId),
  );
  if (source) return source.column;
  return {
    grossIncomeCents: null,
    spouseIncomeCents: null,
    filingStatus: 'single',
    stateTaxPercent: 0,
    monthlyBudgetCents: averages
      ? convertAveragesToBudget(averages)
      : { fixed: null, essentials: null, extras: null },
    annualReturnPercent: DEFAULT_RETURN_PERCENT,
  };
}

export function ColumnFormSheet({
  columnId,
  roadmap,
  onClose,
}: ColumnFormSheetProps): ReactElement {
  const form = useSchemaForm(columnFormSchema, getInitialValues(columnId, roadmap));
  const [initialColumn] = useState(
    roadmap.projections.find(({ column }) => column.id === columnId)?.column,
  );
  const { saveColumn, deleteColumn } = useColumnActions(columnId, initialColumn);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const label = COLUMN_LABELS[columnId];
  const canDelete = columnId !== 'current' && initialColumn !== undefined;
  const deleteAction = { label: `Clear ${label}`, onPress: () => setIsConfirmingDeletion(true) };

  return (
    <>
      <FormSheet
        title={label}
        form={form}
        savedMessage={`${label} saved`}
        deleteAction={canDelete ? deleteAction : undefined}
        onSave={saveColumn}
        onClose={onClose}
      >
        <AppText>{COLUMN_DESCRIPTIONS[columnId]}</AppText>
        <IncomeFields form={form} averages={columnId === 'current' ? roadmap.averages : null} />
        <BudgetFields form={form} averages={roadmap.averages} />
        <NumberInput
          label="Yearly return after inflation"
          suffix="%"
          hint="Earned on cash, investments and new savings. Property and debts stay as they are today."
          {...form.bindField('annualReturnPercent')}
        />
      </FormSheet>
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={`Clear ${label}?`}
          message="This removes its income and budget. Your goals stay."
          confirmLabel="Clear"
          onConfirm={() => {
            onClose();
            void deleteColumn();
          }}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
