import {
  ACCOUNT_TYPE_LABELS,
  TAX_TREATMENT_LABELS,
  type Account,
  type AccountType,
  type AccountValue,
} from '@/lib/accounts/account';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import type { IconName } from '../ui/Icon';

const ACCOUNT_TYPE_ICONS: Record<AccountType, IconName> = {
  cash: 'wallet-outline',
  checking: 'cash-outline',
  savings: 'umbrella-outline',
  investment: 'trending-up-outline',
  property: 'home-outline',
  loan: 'document-text-outline',
  creditCard: 'card-outline',
};

export function getAccountIcon({ type, taxTreatment }: Account): IconName {
  const isRetirementAccount = taxTreatment === 'traditional' || taxTreatment === 'roth';
  return isRetirementAccount ? 'briefcase-outline' : ACCOUNT_TYPE_ICONS[type];
}

/** Returns a subtitle such as `Checking` or `Roth · 3 holdings`. */
export function describeAccount({ account, holdingCount }: AccountValue): string {
  const { type, taxTreatment } = account;
  const label = taxTreatment ? TAX_TREATMENT_LABELS[taxTreatment] : ACCOUNT_TYPE_LABELS[type];
  return holdingCount > 0 ? `${label} · ${formatCount(holdingCount, 'holding')}` : label;
}

/** Formats the value of an account in another currency as it counts in totals. */
export function formatConvertedValue(
  { account, homeValueCents }: AccountValue,
  homeCurrency: string,
): string | undefined {
  if (account.currency === homeCurrency) return undefined;
  if (homeValueCents === null) return 'No exchange rate';
  return `${formatCents(homeValueCents, { currency: homeCurrency })} in ${homeCurrency}`;
}
