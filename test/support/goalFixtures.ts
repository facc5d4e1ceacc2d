import { accountTable } from '@/data/accounts/accountTable';
import type { SqlWriter } from '@/data/database/database';
import { goalTable } from '@/data/goals/goalTable';
import { saveRecords } from '@/data/records/writeRecords';
import type { Goal } from '@/lib/goals/goal';
import type { RoadmapColumn } from '@/lib/roadmap/roadmapColumn';

import { buildAccount } from './ledgerFixtures';

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: 'goal-1',
    title: 'Sailing summer',
    tier: 'nearTerm',
    currency: 'USD',
    targetCents: 500_000,
    targetDate: null,
    annualRatePercent: 0,
    linkedAccountIds: ['account-1'],
    cover: { kind: 'scene', scene: 'sailboat' },
    imageName: null,
    achievedAt: null,
    celebratedAt: null,
    ...overrides,
  };
}

/** Saves a goal of $5,000 and its linked account, which holds $4,900. */
export async function saveGoalWithAccount(
  writer: SqlWriter,
  overrides: Partial<Goal> = {},
): Promise<void> {
  await saveRecords(writer, accountTable, [buildAccount({ openingBalanceCents: 490_000 })]);
  await saveRecords(writer, goalTable, [buildGoal(overrides)]);
}

export function buildRoadmapColumn(overrides: Partial<RoadmapColumn> = {}): RoadmapColumn {
  return {
    id: 'current',
    grossIncomeCents: 10_000_000,
    spouseIncomeCents: 0,
    filingStatus: 'single',
    stateTaxPercent: 0,
    monthlyBudgetCents: { fixed: 300_000, essentials: 150_000, extras: 50_000 },
    annualReturnPercent: 0,
    ...overrides,
  };
}
