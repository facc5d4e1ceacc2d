import type { Account, AccountValue } from '../accounts/account';
import { convertFromCents } from '../money/cents';
import type { MonthlyAverages } from '../spending/monthlyAverages';
import type { AccountAmounts } from './plan';

/** What the ledger proposes for a plan, in whole dollars. A part without data is `null`. */
export interface LedgerFigures {
  spending: { monthlySpend: number; floorMonthly: number; monthCount: number } | null;
  balances: AccountAmounts | null;
  /** Whether an account or spending is left out for lack of an exchange rate. */
  isIncomplete: boolean;
}

function convertToWholeDollars(amountCents: number): number {
  return Math.max(0, Math.round(convertFromCents(amountCents)));
}

function isSavings({ type }: Account): boolean {
  return ['cash', 'checking', 'savings', 'investment'].includes(type);
}

/** Both parameters are in US dollars. Property and debts are not retirement savings. */
export function proposeLedgerFigures(
  averages: MonthlyAverages | null,
  accountValues: AccountValue[],
): LedgerFigures {
  const savings = accountValues.filter(({ account }) => isSavings(account));
  const centsByTreatment = { taxable: 0, traditional: 0, roth: 0 };
  for (const { account, homeValueCents } of savings)
    centsByTreatment[account.taxTreatment ?? 'taxable'] += homeValueCents ?? 0;

  return {
    spending: averages && {
      monthlySpend: convertToWholeDollars(averages.spendingCents),
      floorMonthly: convertToWholeDollars(
        averages.spendingCentsByGroup.fixed + averages.spendingCentsByGroup.essentials,
      ),
      monthCount: averages.monthCount,
    },
    balances:
      savings.length === 0
        ? null
        : {
            taxable: convertToWholeDollars(centsByTreatment.taxable),
            traditional: convertToWholeDollars(centsByTreatment.traditional),
            roth: convertToWholeDollars(centsByTreatment.roth),
          },
    isIncomplete:
      savings.some(({ homeValueCents }) => homeValueCents === null) ||
      Boolean(averages?.unconvertedCurrencies.length),
  };
}
