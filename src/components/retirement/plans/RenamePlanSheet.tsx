import type { ReactElement } from 'react';

import { updatePlan } from '@/data/retirement/planWrites';
import { useGuardedWrite } from '@/hooks/database/useGuardedWrite';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { planSchema, type RetirementPlan } from '@/lib/retirement/plan';

import { FormSheet } from '../../ui/FormSheet';
import { TextField } from '../../ui/TextField';

const renameSchema = planSchema.pick({ name: true });

export function RenamePlanSheet({
  record,
  onClose,
}: {
  record: RetirementPlan;
  onClose: () => void;
}): ReactElement {
  const form = useSchemaForm(renameSchema, { name: record.name });
  const saveChanges = useGuardedWrite(updatePlan);
  return (
    <FormSheet
      title="Rename plan"
      form={form}
      onSave={(changes) => saveChanges(record.id, changes)}
      onClose={onClose}
    >
      <TextField autoFocus selectTextOnFocus label="Plan name" {...form.bindField('name')} />
    </FormSheet>
  );
}
