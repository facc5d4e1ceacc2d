import type { PrintedBalance } from './pdfBalances';
import { isMovementRole, type TableHeader } from './pdfColumns';
import type { PdfCalendar } from './pdfDates';
import type { PdfLine } from './pdfLines';
import type { PdfRow, RowContext } from './pdfRows';

/** The rows of one account, and every balance that is printed with them. */
export interface PdfAccount {
  label: string | null;
  rows: PdfRow[];
  balances: PrintedBalance[];
}

export interface ScanState extends RowContext {
  accounts: PdfAccount[];
  account: PdfAccount;
  /** The latest line that names an account. */
  accountTitle: string | null;
  /** An end balance was printed after the latest row. */
  isAfterEndBalance: boolean;
  /** The row that the next line may continue, and its last line so far. */
  openRow: { row: PdfRow; lastLine: PdfLine } | null;
}

export function createScanState(calendar: PdfCalendar, isDebt: boolean): ScanState {
  const account: PdfAccount = { label: null, rows: [], balances: [] };
  return {
    calendar,
    isDebt,
    header: null,
    section: { type: 'posted', sign: null },
    accounts: [account],
    account,
    accountTitle: null,
    isAfterEndBalance: false,
    openRow: null,
  };
}

/** Records `balance`. A new start balance after some rows begins the next account. */
export function addBalance(state: ScanState, balance: PrintedBalance): void {
  const { rows, balances } = state.account;
  const startBalances = balances.filter(({ kind }) => kind === 'start');
  const knownAmounts = [...startBalances.map(({ amount }) => amount), rows.at(-1)?.runningBalance];
  const isRepeated = knownAmounts.some(
    (amount) => amount?.magnitudeCents === balance.amount.magnitudeCents,
  );
  if (balance.kind === 'carried' && rows.length > 0 && !state.isAfterEndBalance) return;
  state.isAfterEndBalance ||= balance.kind === 'end';

  const kind = balance.kind === 'end' ? 'end' : 'start';
  // On a card statement, a second start balance is that of the rewards.
  const hasOpenAccount = !state.isDebt && rows.length > 0 && startBalances.length > 0;
  if (kind === 'start' && hasOpenAccount && !isRepeated) {
    state.account = { label: null, rows: [], balances: [] };
    state.accounts.push(state.account);
    state.section = { type: 'posted', sign: null };
  }
  if (state.account.rows.length === 0) state.account.label = state.accountTitle;
  state.account.balances.push({ kind, amount: balance.amount });
}

export function startTable(state: ScanState, header: TableHeader): void {
  if (header.hasDescription && state.section.type === 'dailyBalances') {
    state.section = { type: 'posted', sign: null };
  } else if (header.text !== state.header?.text) {
    state.section = { ...state.section };
  }
  state.header = header.numberColumns.some(({ role }) => isMovementRole(role)) ? header : null;
  state.openRow = null;
}

function resemblesTransaction(
  { header, section, account }: ScanState,
  { amount, description, line }: PdfRow,
): boolean {
  if (section.type === 'dailyBalances') {
    return amount !== null && /[a-z]{4}/i.test(description.text);
  }
  if (!header) return amount !== null && description.text !== '';
  if (amount) return true;
  // Page headings have a date with a time, or a date alone outside the date column.
  if (/^\d\d?:\d\d/.test(description.text)) return false;
  const isInDateColumn = line.cells[0].left < (account.rows.at(-1)?.description.left ?? Infinity);
  return description.text !== '' || isInDateColumn;
}

export function addRows(state: ScanState, rows: PdfRow[]): void {
  for (const row of rows) {
    if (!resemblesTransaction(state, row)) continue;
    state.account.rows.push(row);
    state.isAfterEndBalance = false;
    state.openRow = { row, lastLine: row.line };
  }
}
