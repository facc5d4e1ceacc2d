import type { AccountType } from '../accounts/account';

export const ASSET_CLASSES = ['cash', 'investments', 'property', 'loans', 'creditCards'] as const;

export type AssetClass = (typeof ASSET_CLASSES)[number];

export const ASSET_CLASS_BY_ACCOUNT_TYPE: Record<AccountType, AssetClass> = {
  cash: 'cash',
  checking: 'cash',
  savings: 'cash',
  investment: 'investments',
  property: 'property',
  loan: 'loans',
  creditCard: 'creditCards',
};

export const ASSET_CLASS_LABELS: Record<AssetClass, string> = {
  cash: 'Cash',
  investments: 'Investments',
  property: 'Property',
  loans: 'Loans',
  creditCards: 'Credit cards',
};
