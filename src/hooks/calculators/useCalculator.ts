import { useMemo } from 'react';

import type { Calculator, CalculatorName } from '@/lib/calculators/calculator';
import { updateCalculator, useCalculatorStore } from '@/stores/calculatorStore';

import type { Draft, FieldBinding } from '../forms/useSchemaForm';

export interface CalculatorOutput<Result> {
  name: CalculatorName;
  /** `null` when valid fields have no answer. */
  result: Result | null;
  unsolvedReason: string | null;
  /** A field is invalid, so `result` is the last valid one. */
  isStale: boolean;
}

type FieldDrafts<Fields> = { [Name in keyof Fields]: Draft<Fields[Name]> };

export interface CalculatorForm<Fields> {
  fields: FieldDrafts<Fields>;
  bindField<Name extends keyof Fields>(name: Name): FieldBinding<Draft<Fields[Name]>>;
  /** Returns the first error at or beneath `path`. */
  getError(...path: PropertyKey[]): string | undefined;
  updateFields(changes: Partial<FieldDrafts<Fields>>): void;
}

/** Connects a calculator to its stored fields, and evaluates them on each edit. */
export function useCalculator<Fields, Result>(
  calculator: Calculator<Fields, Result>,
): { form: CalculatorForm<Fields>; output: CalculatorOutput<Result> } {
  const { name, defaultFields, evaluateFields } = calculator;
  const { edits, lastSolvedEdits } = useCalculatorStore((state) => state[name]);
  const fields = useMemo(
    () => ({ ...defaultFields, ...edits }) as FieldDrafts<Fields>,
    [defaultFields, edits],
  );
  const { result, unsolvedReason, issues } = useMemo(
    () => evaluateFields(fields),
    [evaluateFields, fields],
  );
  const isStale = issues.length > 0;
  const shownResult = useMemo(
    () => (isStale ? evaluateFields({ ...defaultFields, ...lastSolvedEdits }).result : result),
    [isStale, result, evaluateFields, defaultFields, lastSolvedEdits],
  );

  function updateFields(changes: object): void {
    updateCalculator(name, {
      edits: { ...edits, ...changes },
      lastSolvedEdits: result ? edits : lastSolvedEdits,
    });
  }

  function getError(...path: PropertyKey[]): string | undefined {
    return issues.find((issue) => path.every((key, index) => issue.path[index] === key))?.message;
  }

  return {
    output: { name, result: shownResult, unsolvedReason, isStale },
    form: {
      fields,
      getError,
      updateFields,
      bindField: (fieldName) => ({
        value: fields[fieldName],
        onChange: (value) => updateFields({ [fieldName]: value }),
        error: getError(fieldName),
      }),
    },
  };
}
