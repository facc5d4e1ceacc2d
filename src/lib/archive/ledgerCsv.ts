import { sort } from 'd3-array';

import { ACCOUNT_TYPE_LABELS, type Account } from '../accounts/account';
import type { Category } from '../categories/category';
import { formatCsv, type CsvCell } from '../csv/formatCsv';
import { HOLDING_KIND_LABELS, type Holding } from '../holdings/holding';
import { formatCentsAsDecimal } from '../money/formatMoney';
import type { Transaction } from '../transactions/transaction';

export interface Ledger {
  accounts: Account[];
  /** Ledger balances in cents, which exclude holdings. */
  balancesByAccountId: ReadonlyMap<string, number>;
  categories: Category[];
  transactions: Transaction[];
  holdings: Holding[];
}

function formatColumns<Row>(rows: Row[], columns: Record<string, (row: Row) => CsvCell>): string {
  const getters = Object.values(columns);
  const cells = rows.map((row) => getters.map((getCell) => getCell(row)));
  return formatCsv(Object.keys(columns), cells);
}

/** Omits records whose account is deleted, as the app's totals do. */
function joinAccounts<Entity extends { accountId: string }>(
  records: Entity[],
  accounts: Account[],
): { record: Entity; account: Account }[] {
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  return records.flatMap((record) => {
    const account = accountsById.get(record.accountId);
    return account ? [{ record, account }] : [];
  });
}

export function formatAccountsCsv({ accounts, balancesByAccountId }: Ledger): string {
  return formatColumns(accounts, {
    Account: ({ name }) => name,
    Type: ({ type }) => ACCOUNT_TYPE_LABELS[type],
    Currency: ({ currency }) => currency,
    'Opening date': ({ openingDate }) => openingDate,
    'Opening balance': ({ openingBalanceCents }) => formatCentsAsDecimal(openingBalanceCents),
    'Balance without holdings': ({ id }) => formatCentsAsDecimal(balancesByAccountId.get(id) ?? 0),
    Archived: ({ isArchived }) => (isArchived ? 'Yes' : 'No'),
  });
}

/** A split transaction has one row for each part, so the Amount column can be summed. */
export function formatTransactionsCsv({ accounts, categories, transactions }: Ledger): string {
  const categoryNames = new Map<string | null, string>(
    categories.map(({ id, name }) => [id, name]),
  );
  const sortedTransactions = sort(transactions, ({ date }) => date);
  const rows = joinAccounts(sortedTransactions, accounts).flatMap(({ record, account }) =>
    (record.splits ?? [record]).map((part, partIndex) => ({ record, account, part, partIndex })),
  );
  return formatColumns(rows, {
    Date: ({ record }) => record.date,
    Account: ({ account }) => account.name,
    Payee: ({ record }) => record.payee,
    Category: ({ part }) => categoryNames.get(part.categoryId) ?? null,
    Amount: ({ part }) => formatCentsAsDecimal(part.amountCents),
    Currency: ({ account }) => account.currency,
    Tags: ({ part }) => part.tags.join('; '),
    Note: ({ record }) => record.note,
    Transfer: ({ record }) => (record.isTransfer ? 'Yes' : 'No'),
    Split: ({ record, partIndex }) =>
      record.splits && `${partIndex + 1} of ${record.splits.length}`,
    'Statement text': ({ record }) => record.rawPayee,
  });
}

export function formatHoldingsCsv({ accounts, holdings }: Ledger): string {
  return formatColumns(joinAccounts(holdings, accounts), {
    Account: ({ account }) => account.name,
    Holding: ({ record }) => record.symbol,
    Kind: ({ record }) => HOLDING_KIND_LABELS[record.kind],
    Quantity: ({ record }) => record.quantity,
    'Cost basis': ({ record }) =>
      record.costBasisCents === null ? null : formatCentsAsDecimal(record.costBasisCents),
    Currency: ({ account }) => account.currency,
    'Rate (%)': ({ record }) => record.ratePercent,
    Maturity: ({ record }) => record.maturityDate,
  });
}
