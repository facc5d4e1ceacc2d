// Wording of a plan's inputs, shared by the editor, the results and the comparison.
import { formatDollars } from '../money/formatMoney';
import { formatCount } from '../money/formatNumber';
import { FILING_STATUS_LABELS } from '../tax/filingStatus';
import { groupConversions } from './conversionRanges';
import type { CashFlow, Pension, PlanInputs } from './plan';

export function formatAgeRange({ startAge, endAge }: { startAge: number; endAge: number }): string {
  return startAge === endAge ? `at age ${startAge}` : `from age ${startAge} to ${endAge}`;
}

export function formatMonthlyAmount(amount: number | null): string {
  return amount === null ? 'None' : `${formatDollars(amount)}/mo`;
}

export function describeConversions({ rothConversions, birthYear }: PlanInputs): string {
  return groupConversions(rothConversions, birthYear)
    .map((range) => `${formatDollars(range.amount)} a year ${formatAgeRange(range)}`)
    .join('; ');
}

export function describeCare({ ltcAnnual, ltcStartAge, ltcDurationYears }: PlanInputs): string {
  const duration = ltcDurationYears === null ? '' : ` for ${formatCount(ltcDurationYears, 'year')}`;
  return ltcAnnual > 0 ? `${formatDollars(ltcAnnual)} a year from ${ltcStartAge}${duration}` : '';
}

export function describeCashFlow(cashFlow: CashFlow): string {
  return `${formatDollars(cashFlow.annualAmount)} ${cashFlow.kind === 'income' ? 'in' : 'out'} a year ${formatAgeRange(cashFlow)}`;
}

function describePension({ monthly, start, cola }: Pension): string {
  return `${formatMonthlyAmount(monthly)} from ${start}, ${cola ? 'rising' : 'fixed'}`;
}

function describeCashFlowInFull(cashFlow: CashFlow): string {
  const taxNote = cashFlow.kind === 'income' && !cashFlow.isTaxable ? ', tax-free' : '';
  return `${describeCashFlow(cashFlow)}${cashFlow.isInflationAdjusted ? '' : ', fixed'}${taxNote}`;
}

/** Returns the text of every input of `plan` by its label. An input that is not set is empty. */
function describeInputs(plan: PlanInputs): Record<string, string> {
  const { balances, assumptions, savingsAllocationPct: shares } = plan;
  const { spouse, survivor } =
    plan.filingStatus === 'marriedJoint' ? plan : { spouse: null, survivor: null };
  return {
    'Born in': String(plan.birthYear),
    'Retire at': String(plan.retireAge),
    'Plan to age': String(plan.endAge),
    'Filing status': FILING_STATUS_LABELS[plan.filingStatus],
    'Taxable savings': formatDollars(balances.taxable),
    'Traditional savings': formatDollars(balances.traditional),
    'Roth savings': formatDollars(balances.roth),
    'Cost basis': `${plan.taxableCostBasisPct}%`,
    'Saving a year': formatDollars(plan.annualSavings),
    'Saving goes to': `${shares.taxable}% taxable, ${shares.traditional}% traditional, ${shares.roth}% Roth`,
    Stocks: `${plan.stockPct}%`,
    Spending: formatMonthlyAmount(plan.monthlySpend),
    'Spending Floor': formatMonthlyAmount(plan.floorMonthly || null),
    'Claim Social Security at': String(plan.ssClaimAge),
    'Full benefit': formatMonthlyAmount(plan.ssMonthlyAtFRA),
    Spouse: spouse
      ? `Born ${spouse.birthYear}, ${formatMonthlyAmount(spouse.ssMonthlyAtFRA)}, claims at ${spouse.ssClaimAge}`
      : '',
    Survivor: survivor ? `${survivor.spendingPct}% of spending from ${survivor.startAge}` : '',
    Pensions: plan.pensions.map(describePension).join('; '),
    'Other income and costs': plan.cashFlows.map(describeCashFlowInFull).join('; '),
    'Health before 65': formatDollars(plan.preMedicareHealthAnnual),
    Medicare: formatDollars(plan.medicareAnnual),
    'Long-term care': describeCare(plan),
    'Roth conversions': describeConversions(plan),
    'Yearly pay': formatDollars(plan.annualWages),
    'Rule of 55': plan.separatedAt55 ? 'Yes' : 'No',
    'Required withdrawals at': String(plan.rmdStartAge),
    'State tax': `${plan.stateTaxPct}%`,
    Fees: `${plan.annualFeePct}%`,
    'Stock returns': `${assumptions.stockMeanPct}% ± ${assumptions.stockSdPct}`,
    'Bond returns': `${assumptions.bondMeanPct}% ± ${assumptions.bondSdPct}`,
    Inflation: `${assumptions.inflationMeanPct}% ± ${assumptions.inflationSdPct}`,
  };
}

/** Lists the inputs that differ between `plans`, each with one text per plan. */
export function listInputDifferences(plans: PlanInputs[]): { label: string; texts: string[] }[] {
  const descriptions = plans.map(describeInputs);
  return Object.keys(descriptions[0])
    .map((label) => ({
      label,
      texts: descriptions.map((description) => description[label] || 'None'),
    }))
    .filter(({ texts }) => new Set(texts).size > 1);
}
