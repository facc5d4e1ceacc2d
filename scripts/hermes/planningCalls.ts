import { groupAccounts } from '@/lib/accounts/groupAccounts';
import { ANY_LOAN_CALCULATOR } from '@/lib/calculators/anyLoanCalculator';
import { AUTO_CALCULATOR } from '@/lib/calculators/autoCalculator';
import { MORTGAGE_CALCULATOR } from '@/lib/calculators/mortgageCalculator';
import { SAVINGS_CALCULATOR } from '@/lib/calculators/savingsCalculator';
import {
  buildExchangeRate,
  convertToHomeCents,
  resolveHomeRates,
} from '@/lib/currencies/exchangeRate';
import { calculateNetWorthTrend } from '@/lib/dashboard/netWorthTrend';
import { calculateGoalProgress } from '@/lib/goals/goalProgress';
import { valueHolding } from '@/lib/holdings/valueHolding';
import { buildAccountHistories } from '@/lib/net-worth/accountHistory';
import { calculateNetWorth, type NetWorth } from '@/lib/net-worth/netWorth';
import { runAnalysis } from '@/lib/retirement/runAnalysis';
import { projectColumn } from '@/lib/roadmap/projection';
import { calculatePayrollTax } from '@/lib/tax/payrollTax';
import { calculateBenefitFactor } from '@/lib/tax/socialSecurity';
import { calculatePlannedWithdrawals } from '@/lib/withdrawals/withdrawalYears';
import { runJobDirectly } from '@dev/fakes/runJobDirectly';
import { buildGoal, buildRoadmapColumn } from '@test/support/goalFixtures';
import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';

import { BENCHMARK_PLANS } from '../benchmarks/retirementPlans';

const TODAY = '2027-03-18';
const HOME_RATES = resolveHomeRates([buildExchangeRate('EUR', 'USD', '1.0837')], 'USD');
const ACCOUNT_VALUES = [
  { account: buildAccount(), valueCents: 123_457, homeValueCents: 123_457, holdingCount: 0 },
];
const BOND = buildHolding({
  kind: 'bond',
  ratePercent: '4.375',
  accrualStartDate: '2025-06-30',
  maturityDate: '2030-06-30',
});

function buildNetWorth(): NetWorth {
  const sources = { runningTotals: [], checkpoints: [], holdingSnapshots: [] };
  const histories = buildAccountHistories(ACCOUNT_VALUES, sources, '2027-03');
  return calculateNetWorth(histories, HOME_RATES, '2027-03');
}

/** Calls that value and project money, by directory of src/lib. */
export const PLANNING_CALLS: Record<string, () => unknown> = {
  accounts: () => groupAccounts(ACCOUNT_VALUES),
  calculators: () =>
    [ANY_LOAN_CALCULATOR, AUTO_CALCULATOR, MORTGAGE_CALCULATOR, SAVINGS_CALCULATOR].map(
      ({ evaluateFields, defaultFields }) => evaluateFields(defaultFields),
    ),
  currencies: () => convertToHomeCents(123_457, 'EUR', HOME_RATES),
  dashboard: () => calculateNetWorthTrend(buildNetWorth().snapshots),
  goals: () =>
    calculateGoalProgress(
      buildGoal({ targetDate: '2029-06-30', annualRatePercent: 4 }),
      buildNetWorth(),
      TODAY,
    ),
  holdings: () => valueHolding(BOND, buildAccount(), new Map(), TODAY),
  'net-worth': buildNetWorth,
  retirement: () => runAnalysis(BENCHMARK_PLANS.underfunded, runJobDirectly, { pathCount: 200 }),
  roadmap: () =>
    projectColumn(buildRoadmapColumn({ annualReturnPercent: 5 }), {
      year: 2027,
      netWorthCents: 123_457,
      investedCents: 100_000,
      shortfalls: [],
    }),
  tax: () => [
    calculatePayrollTax('marriedJoint', [210_000, 85_000]),
    calculateBenefitFactor(1965, 63),
  ],
  withdrawals: () =>
    calculatePlannedWithdrawals(BENCHMARK_PLANS.retired, BENCHMARK_PLANS.retired.startYear),
};
