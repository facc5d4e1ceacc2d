import { TRANSFER_ACCOUNT_TYPES } from '@/lib/categories/category';

/** The SQL that differs between whole transactions and the parts of splits. */
interface LineSource {
  join: string;
  condition: string;
  splitTransactionId: string;
  amountCents: string;
  categoryId: string;
  tags: string;
  searchText: string;
  hasNonAsciiText: string;
}

const WHOLE_TRANSACTIONS: LineSource = {
  join: '',
  condition: 'splits IS NULL',
  splitTransactionId: 'CAST(NULL AS TEXT)',
  amountCents: 'transactions.amountCents',
  categoryId: 'transactions.categoryId',
  tags: 'tags',
  searchText: 'searchText',
  hasNonAsciiText: 'hasNonAsciiText',
};

// SQLite merges a UNION ALL into the outer query only when both sides have the same column types.
const SPLIT_PARTS: LineSource = {
  join: 'CROSS JOIN json_each(splits) AS part',
  condition: 'splits IS NOT NULL',
  splitTransactionId: 'transactions.id',
  amountCents: `CAST(part.value ->> 'amountCents' AS INTEGER)`,
  categoryId: `part.value ->> 'categoryId'`,
  tags: `CAST(part.value ->> 'tags' AS TEXT)`,
  searchText: `CAST(searchText || ' ' || lower(trim(part.value ->> 'tags', '[]"')) AS TEXT)`,
  hasNonAsciiText: 'CAST(hasNonAsciiText OR length(splits) < octet_length(splits) AS INTEGER)',
};

/**
 * CROSS JOIN makes `accounts` the outer loop, so no account is looked up per transaction.
 * `likelihood` tells the planner that an account has many rows, so a lookup by id uses its own index.
 */
function formatLineSelect(source: LineSource): string {
  return `
    SELECT
      transactions.id AS transactionId,
      transactions.amountCents AS transactionCents,
      ${source.splitTransactionId} AS splitTransactionId,
      accounts.id AS accountId, accounts.currency, date, payee, importBatchId,
      ${source.amountCents} AS amountCents,
      ${source.tags} AS tags,
      ${source.searchText} AS searchText,
      ${source.hasNonAsciiText} AS hasNonAsciiText,
      categories.id AS categoryId,
      categories."group" AS categoryGroup,
      accounts.type AS accountType,
      transactions.isTransfer AS isMarkedTransfer
    FROM accounts
    CROSS JOIN transactions ON likelihood(transactions.accountId = accounts.id, 0.01)
    ${source.join}
    LEFT JOIN categories ON categories.id = ${source.categoryId}
    WHERE ${source.condition}`;
}

const KIND_SQL = `
  CASE
    WHEN isMarkedTransfer THEN 'transfer'
    WHEN categoryGroup IN ('transfer', 'income') THEN categoryGroup
    WHEN categoryGroup IS NOT NULL THEN 'spending'
    WHEN accountType IN ('${TRANSFER_ACCOUNT_TYPES.join("', '")}') THEN 'transfer'
    WHEN amountCents > 0 AND accountType <> 'creditCard' THEN 'income'
    ELSE 'spending'
  END`;

/**
 * A SELECT with one row per line: each part of a split, or else the transaction itself.
 * Transactions of a deleted account are left out. Use it as `FROM (${TRANSACTION_LINES_SQL})`.
 *
 * - `amountCents` and `tags` (a JSON array) are the line's; `currency` is the account's.
 * - `categoryId` and `categoryGroup` are NULL when there is no category or it was deleted.
 * - `kind` is `spending`, `income` or `transfer`. A refund is `spending` with a positive amount.
 *   An uncategorized inflow is `income`, except on a credit card, where it is a refund.
 * - `isTransfer` is 1 when `kind` is `transfer`.
 */
export const TRANSACTION_LINES_SQL = `
  SELECT *, ${KIND_SQL} AS kind, ${KIND_SQL} = 'transfer' AS isTransfer
  FROM (${formatLineSelect(WHOLE_TRANSACTIONS)} UNION ALL ${formatLineSelect(SPLIT_PARTS)})`;
