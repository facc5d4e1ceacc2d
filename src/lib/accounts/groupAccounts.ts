import { sum } from 'd3-array';

import {
  ASSET_CLASS_BY_ACCOUNT_TYPE,
  ASSET_CLASS_LABELS,
  ASSET_CLASSES,
} from '../net-worth/assetClass';
import type { AccountValue } from './account';

const GROUP_KEYS = [...ASSET_CLASSES, 'unconverted', 'archived'] as const;
const GROUP_LABELS = {
  ...ASSET_CLASS_LABELS,
  unconverted: 'Not in the total',
  archived: 'Archived',
};

interface AccountGroup<Item> {
  label: string;
  accounts: Item[];
  /** In the home currency; `null` for the accounts that have no exchange rate. */
  totalCents: number | null;
}

function getGroupKey({ account, homeValueCents }: AccountValue): (typeof GROUP_KEYS)[number] {
  if (homeValueCents === null) return 'unconverted';
  return account.isArchived ? 'archived' : ASSET_CLASS_BY_ACCOUNT_TYPE[account.type];
}

/** Returns the non-empty sections of the Accounts list. Their totals add up to net worth. */
export function groupAccounts<Item extends AccountValue>(
  items: readonly Item[],
): AccountGroup<Item>[] {
  return GROUP_KEYS.flatMap((key) => {
    const accounts = items.filter((item) => getGroupKey(item) === key);
    if (accounts.length === 0) return [];
    const totalCents = key === 'unconverted' ? null : sum(accounts, (item) => item.homeValueCents);
    return [{ label: GROUP_LABELS[key], accounts, totalCents }];
  });
}

/** Lists the currencies of the accounts that a total leaves out for lack of an exchange rate. */
export function listUnconvertedCurrencies(
  items: readonly Pick<AccountValue, 'account' | 'homeValueCents'>[],
): string[] {
  const unconvertedItems = items.filter(({ homeValueCents }) => homeValueCents === null);
  return [...new Set(unconvertedItems.map(({ account }) => account.currency))].sort();
}
