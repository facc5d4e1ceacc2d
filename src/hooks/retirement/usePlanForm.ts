import { useMemo } from 'react';

import { getYearOfDate } from '@/lib/dates/calendarDate';
import type { RetirementPlan, SimulationPlan } from '@/lib/retirement/plan';
import { convertToSimulationPlan } from '@/lib/retirement/savedPlan';

import { useToday } from '../app/useToday';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';
import {
  createPlanFormSchema,
  convertFromFormValues,
  convertToFormValues,
  type PlanDraft,
} from './planDraft';

export interface PlanForm extends SchemaForm<RetirementPlan> {
  startYear: number;
  /** The inputs of a run, or `null` while any field is invalid. */
  validPlan: SimulationPlan | null;
  /** The values without validation. Only the fields outside `invalidFieldNames` may be read. */
  uncheckedPlan: SimulationPlan;
  /** Unlike `errors`, this includes the fields that the user has not visited. */
  invalidFieldNames: Set<PropertyKey>;
}

export function usePlanForm(initialDraft: PlanDraft): PlanForm {
  const startYear = getYearOfDate(useToday());
  const schema = useMemo(() => createPlanFormSchema(startYear), [startYear]);
  const form = useSchemaForm(schema, convertToFormValues(initialDraft, startYear));
  const { data: validRecord, error } = schema.safeParse(form.values);
  return {
    ...form,
    startYear,
    validPlan: validRecord ? convertToSimulationPlan(validRecord, startYear) : null,
    uncheckedPlan: {
      ...(convertFromFormValues(form.values, startYear) as RetirementPlan),
      startYear,
    },
    invalidFieldNames: new Set(error?.issues.map(({ path }) => path[0])),
  };
}
