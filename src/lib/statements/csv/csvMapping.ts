import { z } from 'zod';

import { DATE_ORDERS } from '../statementDate';

const columnIndexSchema = z.number().int().nonnegative();
const optionalColumnSchema = columnIndexSchema.nullable();

/** How to read the CSV files of one layout. Column indexes are zero-based. */
export const csvMappingSchema = z.object({
  /** Identifies the headers, or the cell types of a file without headers, and the date style. */
  layoutSignature: z.string(),
  columns: z.object({
    date: optionalColumnSchema,
    postedDate: optionalColumnSchema,
    /** Takes precedence over `debit` and `credit`. */
    amount: optionalColumnSchema,
    debit: optionalColumnSchema,
    credit: optionalColumnSchema,
    /** Words such as Debit and Credit, which give the sign of an unsigned `amount`. */
    direction: optionalColumnSchema,
    balance: optionalColumnSchema,
    memo: optionalColumnSchema,
    checkNumber: optionalColumnSchema,
    status: optionalColumnSchema,
    account: optionalColumnSchema,
    currency: optionalColumnSchema,
  }),
  /** The columns whose text is joined into the payee. */
  payeeColumns: z.array(columnIndexSchema),
  dateOrder: z.enum(DATE_ORDERS),
  /** `outflowPositive` inverts the amounts, except those that are marked CR or DR. */
  sign: z.enum(['outflowNegative', 'outflowPositive']),
  decimalSeparator: z.enum(['.', ',']),
  encoding: z.enum(['utf-8', 'windows-1252']),
});

export type CsvMapping = z.infer<typeof csvMappingSchema>;
export type CsvColumns = CsvMapping['columns'];
export type TextEncoding = CsvMapping['encoding'];
export type CsvMappingPart = 'columns' | 'dateOrder' | 'sign' | 'decimalSeparator';

/** What the mapping screen shows. */
export interface CsvLayout {
  /** One per column; empty strings in a file without a header row. */
  headers: string[];
  /** The first transaction rows, each with one cell per header. */
  sampleRows: string[][];
  /** The mapping that was applied. */
  mapping: CsvMapping;
  /** `provided` when the caller's mapping matched the layout of the file. */
  mappingSource: 'proposed' | 'provided';
  /** The proposed parts that the file does not settle, or the provided ones that it contradicts. */
  ambiguousParts: CsvMappingPart[];
}

export function listAmountColumns({ amount, debit, credit }: CsvColumns): number[] {
  return amount === null ? [debit, credit].filter((index) => index !== null) : [amount];
}
