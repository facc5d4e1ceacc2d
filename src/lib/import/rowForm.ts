import { z } from 'zod';

import { calendarDateSchema, positiveCentsSchema } from '../records/fieldSchemas';
import type { UnparsedLine } from '../statements/parsedStatement';
import { checkBalance } from './balanceCheck';
import { getStatementPeriod } from './statementCoverage';
import type { AssignedStatement, StatementPreview } from './statementPreview';

export const rowFormSchema = z.object({
  rawPayee: z.string().trim(),
  date: calendarDateSchema,
  direction: z.enum(['outflow', 'inflow']),
  amountCents: positiveCentsSchema,
});

export type RowFormValues = z.infer<typeof rowFormSchema>;

/** The row to correct, or a row to add: from an unparsed line, or one that the file lacks. */
export type RowTarget = { rowIndex: number } | { unparsedLine: UnparsedLine | null };

/** Returns the form's initial fields. A missing row starts as the balance check's difference. */
export function getKnownFields(
  preview: StatementPreview,
  target: RowTarget,
): Pick<UnparsedLine, 'rawPayee' | 'date' | 'amountCents'> {
  const { statement } = preview.source;
  if ('rowIndex' in target) return statement.rows[target.rowIndex];
  return (
    target.unparsedLine ?? {
      rawPayee: '',
      date: getStatementPeriod(statement)?.endDate ?? null,
      amountCents: checkBalance(preview).differenceCents,
    }
  );
}

export function applyRowForm(
  source: AssignedStatement,
  target: RowTarget,
  { rawPayee, date, direction, amountCents }: RowFormValues,
): AssignedStatement {
  const { statement, unparsedLines } = source;
  const fields = {
    rawPayee,
    date,
    amountCents: direction === 'outflow' ? -amountCents : amountCents,
  };
  if ('rowIndex' in target) {
    const rows = statement.rows.map((row, index) =>
      index === target.rowIndex
        ? { ...row, ...fields, postedDate: date === row.date ? row.postedDate : null }
        : row,
    );
    return { ...source, statement: { ...statement, rows } };
  }
  const rows = statement.rows.concat({ ...fields, postedDate: null, memo: '', fitId: null });
  return {
    ...source,
    statement: { ...statement, rows },
    unparsedLines: unparsedLines.filter((line) => line !== target.unparsedLine),
  };
}
