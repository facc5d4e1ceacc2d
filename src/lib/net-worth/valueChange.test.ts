import { calculateChange, sumAddedAccounts } from './valueChange';

test('gives no percentage for a change from a negative net worth', () => {
  expect(calculateChange([{ valueCents: -500 }, { valueCents: 100 }])).toEqual({
    amountCents: 600,
    fraction: null,
    monthCount: 1,
  });
});

test('attributes only the first value of an added account to its addition', () => {
  const snapshots = [
    { checking: 100 },
    { checking: 150, home: 9_000 },
    { checking: 150, home: 9_500 },
  ];

  expect(sumAddedAccounts(snapshots.map((valueByAccountId) => ({ valueByAccountId })))).toBe(9_000);
});
