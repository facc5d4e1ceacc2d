export const CREATE_BUDGETS = `
  CREATE TABLE budgets (
    id TEXT PRIMARY KEY,
    year INTEGER NOT NULL,
    lines TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE yearlyBills (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    dueMonth INTEGER NOT NULL,
    categoryId TEXT,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;
`;
