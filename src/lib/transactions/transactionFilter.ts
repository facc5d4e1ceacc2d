import { z } from 'zod';

import { getFirstDateOfMonth, getLastDateOfMonth, type CalendarMonth } from '../dates/calendarDate';
import { calendarDateSchema } from '../records/fieldSchemas';
import { parseJson } from '../records/parseJson';

/** In `categoryIds`, selects the lines that have no category and are not transfers. */
export const UNCATEGORIZED_ID = 'uncategorized';

/** `cashFlow` selects both income and spending. */
const kindFilterSchema = z.enum(['spending', 'income', 'transfer', 'cashFlow']);

export type KindFilter = z.infer<typeof kindFilterSchema>;

/** A route parameter holds a list as comma-separated text; ids and tags contain no comma. */
const listParameterSchema = z
  .string()
  .min(1)
  .transform((text) => text.split(','));
const centsParameterSchema = z
  .string()
  .regex(/^\d{1,14}$/)
  .transform(Number);

/** A malformed parameter is ignored, like an absent one. */
function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodCatch<z.ZodOptional<Schema>>> {
  return schema.optional().catch(undefined).optional();
}

const filterParametersSchema = z.object({
  /** Words that each match the payee, the statement text, the note, a tag or the amount. */
  text: makeOptional(z.string()),
  /** Exact payees. The route parameter is a JSON array, because a payee can contain a comma. */
  payees: makeOptional(z.string().transform(parseJson).pipe(z.array(z.string()).min(1))),
  accountIds: makeOptional(listParameterSchema),
  categoryIds: makeOptional(listParameterSchema),
  /** Selects the lines that have any of these tags. */
  tags: makeOptional(listParameterSchema),
  isUntagged: makeOptional(z.stringbool()),
  /** Inclusive. */
  startDate: makeOptional(calendarDateSchema),
  /** Inclusive. */
  endDate: makeOptional(calendarDateSchema),
  /** Inclusive bound of the transaction's amount without its sign. */
  minimumCents: makeOptional(centsParameterSchema),
  /** Inclusive bound of the transaction's amount without its sign. */
  maximumCents: makeOptional(centsParameterSchema),
  kind: makeOptional(kindFilterSchema),
  importBatchId: makeOptional(z.string()),
  isPossibleDuplicate: makeOptional(z.stringbool()),
});

/** A line must meet every condition that is set. */
export type TransactionFilter = z.infer<typeof filterParametersSchema>;

export function parseFilterParameters(parameters: object): TransactionFilter {
  return filterParametersSchema.parse(parameters);
}

function formatFilterParameters(filter: TransactionFilter): Record<string, string> {
  return Object.fromEntries(
    Object.entries(filter)
      .filter(([, value]) => value !== undefined && value !== false)
      .map(([name, value]) => [name, name === 'payees' ? JSON.stringify(value) : String(value)])
      .filter(([, text]) => text.trim() !== ''),
  );
}

export function isFilterEmpty(filter: TransactionFilter): boolean {
  return Object.keys(formatFilterParameters(filter)).length === 0;
}

/** Returns the argument of `router.push` that lists the transactions behind a total. */
export function buildTransactionsLink(filter: TransactionFilter): {
  pathname: '/transactions';
  params: Record<string, string>;
} {
  return { pathname: '/transactions', params: formatFilterParameters(filter) };
}

/** Returns the filter for the months from `firstMonth` through `lastMonth`. */
export function buildMonthFilter(
  firstMonth: CalendarMonth,
  lastMonth = firstMonth,
): TransactionFilter {
  return { startDate: getFirstDateOfMonth(firstMonth), endDate: getLastDateOfMonth(lastMonth) };
}
