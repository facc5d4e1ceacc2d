import { buildAccount } from '@test/support/ledgerFixtures';

import { proposeLedgerFigures } from './ledgerFigures';

const AVERAGES = {
  monthCount: 12,
  incomeCents: 900_000,
  spendingCents: 560_049,
  spendingCentsByGroup: { fixed: 250_000, essentials: 170_000, extras: 140_049 },
  unconvertedCurrencies: [],
};

function buildAccountValue(overrides, homeValueCents) {
  return { account: buildAccount(overrides), valueCents: 100, homeValueCents, holdingCount: 0 };
}

test('proposes average spending in whole dollars', () => {
  expect(proposeLedgerFigures(AVERAGES, []).spending.monthlySpend).toBe(5_600);
});

test('proposes Fixed and Essentials as the floor', () => {
  expect(proposeLedgerFigures(AVERAGES, []).spending.floorMonthly).toBe(4_200);
});

test('totals savings by tax treatment, with cash as taxable', () => {
  const { balances } = proposeLedgerFigures(null, [
    buildAccountValue({ type: 'checking' }, 400_000),
    buildAccountValue({ type: 'investment', taxTreatment: 'taxable' }, 1_000_000),
    buildAccountValue({ type: 'investment', taxTreatment: 'roth' }, 2_500_000),
  ]);

  expect(balances).toEqual({ taxable: 14_000, traditional: 0, roth: 25_000 });
});

test.each(['property', 'loan', 'creditCard'])('does not count a %s account as savings', (type) => {
  expect(proposeLedgerFigures(null, [buildAccountValue({ type }, 100_000)]).balances).toBeNull();
});

test('proposes 0 for an overdrawn total', () => {
  const { balances } = proposeLedgerFigures(null, [
    buildAccountValue({ type: 'checking' }, -5_000),
  ]);

  expect(balances.taxable).toBe(0);
});

test('is incomplete when a savings account has no exchange rate', () => {
  const accountValues = [buildAccountValue({ type: 'savings' }, null)];

  expect(proposeLedgerFigures(AVERAGES, accountValues).isIncomplete).toBe(true);
});
