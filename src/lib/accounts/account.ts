import { z } from 'zod';

import {
  amountCentsSchema,
  calendarDateSchema,
  currencySchema,
  idSchema,
  nameSchema,
} from '../records/fieldSchemas';

export const accountSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: z.enum(['cash', 'checking', 'savings', 'investment', 'property', 'loan', 'creditCard']),
  currency: currencySchema,
  /** Balance at the start of `openingDate`; negative for a debt. */
  openingBalanceCents: amountCentsSchema,
  openingDate: calendarDateSchema,
  /** Set for investment accounts only. */
  taxTreatment: z.enum(['taxable', 'traditional', 'roth']).nullable(),
  isArchived: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;

export type AccountType = Account['type'];

export const ACCOUNT_TYPE_LABELS: Record<AccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
  cash: 'Cash',
  creditCard: 'Credit card',
  investment: 'Investment',
  property: 'Property',
  loan: 'Loan',
};

export const TAX_TREATMENT_LABELS: Record<NonNullable<Account['taxTreatment']>, string> = {
  taxable: 'Taxable',
  traditional: 'Traditional',
  roth: 'Roth',
};

/** An account with what it is worth today. Debts are negative. */
export interface AccountValue {
  account: Account;
  /** In the account's currency: the total of its holdings if it has any, else its balance. */
  valueCents: number;
  /** `null` when the account's currency has no exchange rate. */
  homeValueCents: number | null;
  holdingCount: number;
}

export function isDebtType(type: AccountType): boolean {
  return type === 'loan' || type === 'creditCard';
}

/** Converts a stored balance to the amount that a user types or reads as owed, and back. */
export function negateIfDebt(type: AccountType, amountCents: number): number {
  // Subtraction from 0 never gives -0.
  return isDebtType(type) ? 0 - amountCents : amountCents;
}

/** Returns the name of the amount that `negateIfDebt` gives. */
export function getBalanceLabel(type: AccountType): string {
  if (isDebtType(type)) return 'Amount owed';
  return type === 'property' || type === 'investment' ? 'Value' : 'Balance';
}
