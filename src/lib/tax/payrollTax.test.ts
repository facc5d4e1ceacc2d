import { calculatePayrollTax } from './payrollTax';

test('takes 6.2% for Social Security and 1.45% for Medicare', () => {
  expect(calculatePayrollTax('single', [100_000])).toEqual({
    socialSecurity: 6_200,
    medicare: 1_450,
  });
});

test('stops Social Security tax at the wage base', () => {
  // 6.2% of 192,300.
  expect(calculatePayrollTax('single', [500_000]).socialSecurity).toBeCloseTo(11_922.6);
});

test('applies the wage base to each spouse separately', () => {
  expect(calculatePayrollTax('marriedJoint', [150_000, 150_000]).socialSecurity).toBeCloseTo(
    18_600,
  );
});

test.each([
  ['single', 5_250],
  ['headOfHousehold', 5_250],
  ['marriedJoint', 4_800],
  ['marriedSeparate', 5_925],
] as const)(
  'adds the Additional Medicare Tax above the %s threshold',
  (filingStatus, expectedTax) => {
    expect(calculatePayrollTax(filingStatus, [300_000]).medicare).toBeCloseTo(expectedTax);
  },
);

test('applies the Additional Medicare Tax to the combined wages of spouses', () => {
  expect(calculatePayrollTax('marriedJoint', [150_000, 150_000]).medicare).toBeCloseTo(4_800);
});
