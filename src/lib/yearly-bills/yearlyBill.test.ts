import { buildYearlyBill } from '@test/support/budgetFixtures';

import { buildBillSchedule } from './yearlyBill';

test('orders bills from the current month into the next year', () => {
  const bills = [2, 10, 11, 12].map((dueMonth) => buildYearlyBill({ dueMonth }));
  const dueMonths = buildBillSchedule(bills, '2026-11').bills.map((bill) => bill.nextDueMonth);
  expect(dueMonths).toEqual(['2026-11', '2026-12', '2027-02', '2027-10']);
});

test('totals the set-asides as they are shown, each rounded to the cent', () => {
  const bill = buildYearlyBill({ amountCents: 10_000 });
  expect(buildBillSchedule([bill, bill], '2027-03').setAsideCents).toBe(1_666);
});

test('has accrued 11 set-asides in the month before a bill is due', () => {
  const bill = buildYearlyBill({ amountCents: 132_000, dueMonth: 4 });
  expect(buildBillSchedule([bill], '2027-03').accruedCents).toBe(121_000);
});
