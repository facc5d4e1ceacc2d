export const STATEMENT_LIMITS = { byteCount: 20 * 1024 * 1024, rowCount: 100_000, pageCount: 300 };

export type StatementErrorCode =
  | 'unreadable'
  | 'noTextLayer'
  | 'passwordRequired'
  | 'wrongPassword'
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'tooManyPages'
  | 'amountTooLarge'
  | 'cancelled';

/** Stops a parser. `parseStatementFile` catches it and returns `code`. */
export class StatementError extends Error {
  readonly code: StatementErrorCode;

  constructor(code: StatementErrorCode) {
    super(`Statement parsing failed with code ${code}`);
    this.code = code;
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > STATEMENT_LIMITS.rowCount) throw new StatementError('tooManyRows');
}
