import { zodResolver } from '@hookform/resolvers/zod';
import * as Haptics from 'expo-haptics';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';

/** Form values before validation: a number is `null` when empty and a string when unparsable. */
export type Draft<Value> = Value extends number
  ? Value | string | null
  : Value extends object
    ? { [Key in keyof Value]: Draft<Value[Key]> }
    : Value;

/** The props that every field component takes. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
}

type DraftAt<Values extends FieldValues, Path extends FieldPath<Values>> = Draft<
  FieldPathValue<Values, Path>
>;

export interface SchemaForm<Values extends FieldValues> {
  values: Draft<Values>;
  errors: FieldErrors<Values>;
  isDirty: boolean;
  isSubmitting: boolean;
  bindField<Path extends FieldPath<Values>>(path: Path): FieldBinding<DraftAt<Values, Path>>;
  setValue<Path extends FieldPath<Values>>(path: Path, value: DraftAt<Values, Path>): void;
  /** Validates every field, then calls `onValid` with the parsed values or else `onInvalid`. */
  submitForm(
    onValid: (values: Values) => unknown,
    onInvalid?: (errors: FieldErrors<Values>) => void,
  ): Promise<void>;
}

/** A form that `schema` validates on blur and on submit. A shown error updates on each edit. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  initialValues: Draft<NoInfer<Values>>,
): SchemaForm<Values> {
  const {
    control,
    formState,
    handleSubmit,
    setValue: setFormValue,
    trigger,
  } = useForm<Values>({
    resolver: zodResolver(schema as z.ZodType<Values, Values>),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const values: FieldValues = useWatch({ control });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;

  const setValue: SchemaForm<Values>['setValue'] = (path, value) => {
    setFormValue(path, value as FieldPathValue<Values, typeof path>, { shouldDirty: true });
    if (isSubmitted) void trigger();
    else if (get(errors, path)) void trigger(path);
  };

  return {
    values: values as Draft<Values>,
    errors,
    isDirty,
    isSubmitting,
    setValue,
    bindField: (path) => ({
      value: get(values, path) as DraftAt<Values, typeof path>,
      onChange: (value) => setValue(path, value),
      // Fields with an error are validated again, because a rule can depend on this field.
      onBlur: () => void trigger([path, ...(Object.keys(errors) as FieldPath<Values>[])]),
      error: (get(errors, path) as FieldError | undefined)?.message,
    }),
    submitForm: (onValid, onInvalid) =>
      handleSubmit(
        (validValues) => onValid(validValues),
        (fieldErrors) => {
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
          onInvalid?.(fieldErrors);
        },
      )().then(() => undefined),
  };
}
