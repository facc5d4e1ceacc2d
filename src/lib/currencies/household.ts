import { z } from 'zod';

import { currencySchema } from '../records/fieldSchemas';

/** There is one household record, so every device writes the same one. */
export const HOUSEHOLD_ID = 'household';

/** Applies until the user chooses a home currency, which creates the record. */
export const DEFAULT_HOME_CURRENCY = 'USD';

export const householdSchema = z.object({
  id: z.literal(HOUSEHOLD_ID),
  /** The currency of totals, and of the amounts in budgets and yearly bills. */
  homeCurrency: currencySchema,
});

export type Household = z.infer<typeof householdSchema>;
