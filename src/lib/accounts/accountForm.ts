import { z } from 'zod';

import { amountCentsSchema, calendarDateSchema } from '../records/fieldSchemas';
import { accountSchema, negateIfDebt, type Account } from './account';

/** In the form, `openingBalanceCents` of a debt is the amount owed. */
export const accountFormSchema = accountSchema
  .omit({ id: true, isArchived: true })
  .extend({ taxTreatment: accountSchema.shape.taxTreatment.unwrap() });

export type AccountFormValues = z.infer<typeof accountFormSchema>;

export function buildAccountFromForm(
  values: AccountFormValues,
  { id, isArchived }: Pick<Account, 'id' | 'isArchived'>,
): Account {
  return {
    ...values,
    id,
    isArchived,
    openingBalanceCents: negateIfDebt(values.type, values.openingBalanceCents),
    taxTreatment: values.type === 'investment' ? values.taxTreatment : null,
  };
}

/** For a debt, `amountCents` is the amount owed. */
export const valueUpdateFormSchema = z.object({
  amountCents: amountCentsSchema,
  date: calendarDateSchema,
});
