import type { ImportBatch } from '@/lib/import/importBatch';

export function buildImportBatch(overrides: Partial<ImportBatch> = {}): ImportBatch {
  return {
    id: 'batch-1',
    accountId: 'account-1',
    fileName: 'statement.ofx',
    format: 'ofx',
    originKey: null,
    period: null,
    startBalanceCents: null,
    endBalanceCents: null,
    computedEndCents: null,
    status: 'validated',
    createdAt: new Date(2027, 1, 1, 12).getTime(),
    ...overrides,
  };
}
