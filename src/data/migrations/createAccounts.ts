export const CREATE_ACCOUNTS = `
  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    currency TEXT NOT NULL,
    openingBalanceCents INTEGER NOT NULL,
    openingDate TEXT NOT NULL,
    taxTreatment TEXT,
    isArchived INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE balanceCheckpoints (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL,
    date TEXT NOT NULL,
    balanceCents INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE households (
    id TEXT PRIMARY KEY,
    homeCurrency TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE exchangeRates (
    id TEXT PRIMARY KEY,
    baseCurrency TEXT NOT NULL,
    quoteCurrency TEXT NOT NULL,
    rate TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;
`;
