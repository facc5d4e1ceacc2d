export const CREATE_GOALS = `
  CREATE TABLE goals (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    tier TEXT NOT NULL,
    currency TEXT NOT NULL,
    targetCents INTEGER NOT NULL,
    targetDate TEXT,
    annualRatePercent REAL NOT NULL,
    linkedAccountIds TEXT NOT NULL,
    cover TEXT NOT NULL,
    imageName TEXT,
    achievedAt INTEGER,
    celebratedAt INTEGER,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE roadmapColumns (
    id TEXT PRIMARY KEY,
    grossIncomeCents INTEGER NOT NULL,
    spouseIncomeCents INTEGER NOT NULL,
    filingStatus TEXT NOT NULL,
    stateTaxPercent REAL NOT NULL,
    monthlyBudgetCents TEXT NOT NULL,
    annualReturnPercent REAL NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;
`;
