export const CREATE_RETIREMENT_PLANS = `
  CREATE TABLE retirementPlans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    seed INTEGER NOT NULL,
    birthYear INTEGER NOT NULL,
    retireAge INTEGER NOT NULL,
    endAge INTEGER NOT NULL,
    filingStatus TEXT NOT NULL,
    balances TEXT NOT NULL,
    taxableCostBasisPct REAL NOT NULL,
    annualSavings REAL NOT NULL,
    savingsAllocationPct TEXT NOT NULL,
    annualWages REAL NOT NULL,
    stockPct REAL NOT NULL,
    monthlySpend REAL NOT NULL,
    floorMonthly REAL,
    ssClaimAge INTEGER NOT NULL,
    ssMonthlyAtFRA REAL NOT NULL,
    spouse TEXT,
    survivor TEXT,
    pensions TEXT NOT NULL,
    cashFlows TEXT NOT NULL,
    preMedicareHealthAnnual REAL NOT NULL,
    medicareAnnual REAL NOT NULL,
    ltcAnnual REAL NOT NULL,
    ltcStartAge INTEGER NOT NULL,
    ltcDurationYears INTEGER,
    rothConversions TEXT NOT NULL,
    separatedAt55 INTEGER NOT NULL,
    rmdStartAge INTEGER NOT NULL,
    stateTaxPct REAL NOT NULL,
    annualFeePct REAL NOT NULL,
    assumptions TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE planResults (
    planId TEXT PRIMARY KEY,
    inputKey TEXT NOT NULL,
    runDate TEXT NOT NULL,
    analysis TEXT NOT NULL
  ) STRICT;
  CREATE TRIGGER deletePlanResult AFTER DELETE ON retirementPlans BEGIN
    DELETE FROM planResults WHERE planId = old.id;
  END;

  CREATE TABLE withdrawals (
    id TEXT PRIMARY KEY,
    planId TEXT NOT NULL,
    date TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    source TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE plannedYears (
    id TEXT PRIMARY KEY,
    planId TEXT NOT NULL,
    year INTEGER NOT NULL,
    centsBySource TEXT NOT NULL,
    rmdCents INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL
  ) STRICT;
`;
