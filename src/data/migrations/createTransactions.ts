export const CREATE_TRANSACTIONS = `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    "group" TEXT NOT NULL,
    icon TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE transactions (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL,
    date TEXT NOT NULL,
    postedDate TEXT,
    amountCents INTEGER NOT NULL,
    payee TEXT NOT NULL,
    rawPayee TEXT NOT NULL,
    categoryId TEXT,
    tags TEXT NOT NULL,
    note TEXT NOT NULL,
    importBatchId TEXT,
    fitId TEXT,
    isTransfer INTEGER NOT NULL,
    transferPeerId TEXT,
    isDuplicateDismissed INTEGER NOT NULL,
    splits TEXT,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL,
    -- rawPayee usually contains payee, and shorter text is faster to search.
    searchText TEXT AS (lower(
      iif(instr(lower(rawPayee), lower(payee)), '', payee || ' ') ||
      rawPayee || ' ' || note || ' ' || replace(trim(tags, '[]"'), '","', ' ')
    )),
    hasNonAsciiText INTEGER AS (length(searchText) < octet_length(searchText))
  ) STRICT;
  -- The trailing columns let a total or a search run without reading the table.
  CREATE INDEX transactionsByAccount ON transactions (
    accountId, date, amountCents, splits, isTransfer, categoryId, tags, hasNonAsciiText, searchText
  );
  CREATE INDEX splitTransactionsByAccount ON transactions (
    accountId, date, amountCents, splits, isTransfer, id, hasNonAsciiText, searchText
  ) WHERE splits IS NOT NULL;
  CREATE INDEX transactionsByAmount ON transactions (amountCents, unixepoch(date));
  CREATE INDEX transactionsByImportBatch ON transactions (importBatchId);
  CREATE INDEX transactionsByDate ON transactions (date);
  CREATE INDEX transactionsByChangeSequence ON transactions (changeSequence);

  CREATE TABLE merchantRules (
    id TEXT PRIMARY KEY,
    pattern TEXT NOT NULL,
    categoryId TEXT,
    tags TEXT NOT NULL,
    payee TEXT,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE merchantRuleHits (ruleId TEXT PRIMARY KEY, hitCount INTEGER NOT NULL) STRICT;
`;
