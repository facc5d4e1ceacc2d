export const CREATE_HOLDINGS = `
  CREATE TABLE holdings (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL,
    kind TEXT NOT NULL,
    symbol TEXT NOT NULL,
    quantity TEXT NOT NULL,
    costBasisCents INTEGER,
    ratePercent TEXT,
    accrualStartDate TEXT,
    maturityDate TEXT,
    typedPrice TEXT,
    typedPriceAt INTEGER,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE holdingSnapshots (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL,
    month TEXT NOT NULL,
    valueCents INTEGER,
    quoteDate TEXT,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  -- Fetched prices are derived values, which do not sync.
  CREATE TABLE quotes (symbol TEXT PRIMARY KEY, price TEXT NOT NULL, asOf INTEGER NOT NULL) STRICT;
`;
