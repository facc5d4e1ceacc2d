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
    splits TEXT,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX transactionsByAccount ON transactions (accountId, date, amountCents);
  CREATE INDEX transactionsByDate ON transactions (date);
  CREATE INDEX transactionsByChangeSequence ON transactions (changeSequence);
`;
