import fc from 'fast-check';

import { planArbitrary, runTestJob, simulateMeanYears } from '@test/support/retirementFixtures';

const TRADITIONAL_ONLY = { taxable: 0, traditional: 1_060_000, roth: 0 };
const RETIRED_AT_56 = { birthYear: 1971, retireAge: 56, balances: TRADITIONAL_ONLY };

test('conserves money in every funded year', () => {
  const property = fc.property(planArbitrary, (plan) => {
    let startBalance = plan.balances.taxable + plan.balances.traditional + plan.balances.roth;
    for (const row of runTestJob('yearlyTable', plan, 10, 0).filter(({ isFunded }) => isFunded)) {
      const inflow = row.savings + row.socialSecurity + row.otherIncome;
      const outflow = row.totalExpenses + row.tax + row.penalty + row.irmaa;
      expect(row.endBalance).toBeCloseTo(
        (startBalance + inflow - outflow) * (1 + row.realReturn),
        2,
      );
      startBalance = row.endBalance;
    }
  });
  fc.assert(property, { seed: 1 });
});

test('never leaves an account negative', () => {
  const property = fc.property(planArbitrary, (plan) => {
    const rows = runTestJob('yearlyTable', plan, 10, 0);
    const balances = rows.flatMap((row) => [
      row.taxableBalance,
      row.traditionalBalance,
      row.rothBalance,
    ]);
    expect(Math.min(...balances)).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { seed: 2 });
});

test('charges a 10% penalty on traditional withdrawals at 59', () => {
  const row = simulateMeanYears(RETIRED_AT_56)[59];

  expect(row.penalty / row.traditionalWithdrawal).toBeCloseTo(0.1, 9);
});

test('charges no penalty at 60', () => {
  expect(simulateMeanYears(RETIRED_AT_56)[60].penalty).toBe(0);
});

test('waives the penalty under the Rule of 55', () => {
  expect(simulateMeanYears({ ...RETIRED_AT_56, separatedAt55: true })[56].penalty).toBe(0);
});

test('ignores the Rule of 55 for a retirement before 55', () => {
  const row = simulateMeanYears({ ...RETIRED_AT_56, retireAge: 54, separatedAt55: true })[56];

  expect(row.penalty / row.traditionalWithdrawal).toBeCloseTo(0.1, 9);
});

test('withdraws the RMD even when nothing is spent', () => {
  // 1,060,000 / 26.5, the divisor at age 73.
  expect(
    simulateMeanYears({ birthYear: 1954, monthlySpend: 0, balances: TRADITIONAL_ONLY })[73].rmd,
  ).toBeCloseTo(40_000);
});

test('converts at most the traditional balance that the RMD leaves', () => {
  const rothConversions = [{ year: 2027, amount: 5_000_000 }];

  expect(
    simulateMeanYears({ birthYear: 1954, balances: TRADITIONAL_ONLY, rothConversions })[73]
      .conversion,
  ).toBeCloseTo(1_020_000);
});

test('taxes a pension in a working year at the bracket of the wages', () => {
  const pensions = [{ start: 50, monthly: 1_000, cola: true }];

  // 12,000 at 22%.
  expect(simulateMeanYears({ birthYear: 1977, annualWages: 90_000, pensions })[50].tax).toBeCloseTo(
    2_640,
  );
});

test('fails in the first year that the accounts cannot cover', () => {
  const years = simulateMeanYears({ balances: { taxable: 0, traditional: 0, roth: 60_000 } });

  expect(Object.values(years).map(({ isFunded }) => isFunded)).toEqual([true, false]);
});
