export const CREATE_IMPORT_BATCHES = `
  CREATE TABLE importBatches (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    format TEXT NOT NULL,
    originKey TEXT,
    period TEXT,
    startBalanceCents INTEGER,
    endBalanceCents INTEGER,
    computedEndCents INTEGER,
    status TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE skippedRows (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL,
    importBatchId TEXT NOT NULL,
    transactionId TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE csvMappings (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL,
    mapping TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;
`;
