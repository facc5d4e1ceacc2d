import type { CalendarDate } from '@/lib/dates/calendarDate';
import { UNSET_HOLDING_FIELDS, type Holding } from '@/lib/holdings/holding';
import { convertToCents } from '@/lib/money/cents';
import { formatCentsAsDecimal } from '@/lib/money/formatMoney';

import { readAccountBalances } from '../accounts/balances';
import type { SqlReader, SqlWriter } from '../database/database';
import { listRecords } from '../records/readRecords';
import { editHoldings } from './editHoldings';
import { holdingTable } from './holdingTable';
import { listHoldingValues } from './listHoldingValues';

/** Money in an account that a new holding can be taken out of. */
export interface AvailableCash {
  amountCents: number;
  /** `null` when the account has no holdings yet, and `amountCents` is its balance. */
  cashHolding: Holding | null;
}

/** Returns the available cash of each account that has some, by account id. */
export async function readAvailableCash(
  reader: SqlReader,
  today: CalendarDate,
): Promise<Map<string, AvailableCash>> {
  const holdings = await listRecords(reader, holdingTable, 'ORDER BY CAST(quantity AS REAL) DESC');
  const cashByAccountId = new Map<string, AvailableCash>();
  for (const [accountId, balanceCents] of await readAccountBalances(reader, today)) {
    const ownHoldings = holdings.filter((holding) => holding.accountId === accountId);
    const cashHolding = ownHoldings.find(({ kind }) => kind === 'cash') ?? null;
    const amountCents =
      ownHoldings.length === 0 ? balanceCents : convertToCents(cashHolding?.quantity ?? 0);
    if (amountCents > 0) cashByAccountId.set(accountId, { amountCents, cashHolding });
  }
  return cashByAccountId;
}

/** Adds `holding`, and leaves what remains of the account's available cash as a cash holding. */
export async function addHoldingFromCash(
  writer: SqlWriter,
  holding: Holding,
  today: CalendarDate,
  createId: () => string,
): Promise<void> {
  const { id, accountId } = holding;
  const availableCash = (await readAvailableCash(writer, today)).get(accountId);
  await editHoldings(writer, { savedHoldings: [holding] }, today);
  const added = (await listHoldingValues(writer, today)).find((value) => value.holding.id === id);
  if (!availableCash || !added) return;

  const remainingCents = availableCash.amountCents - added.valueCents;
  const cashHolding = availableCash.cashHolding ?? {
    ...UNSET_HOLDING_FIELDS,
    id: createId(),
    accountId,
    kind: 'cash' as const,
    symbol: 'Cash',
  };
  if (remainingCents > 0) {
    const quantity = formatCentsAsDecimal(remainingCents);
    await editHoldings(writer, { savedHoldings: [{ ...cashHolding, quantity }] }, today);
  } else {
    await editHoldings(writer, { deletedIds: [cashHolding.id] }, today);
  }
}
