import { z } from 'zod';

import { idSchema, nameSchema } from '../records/fieldSchemas';

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  group: z.enum(['income', 'fixed', 'essentials', 'extras', 'transfer']),
  /** An Ionicons glyph name. */
  icon: z.string(),
});

export type Category = z.infer<typeof categorySchema>;
