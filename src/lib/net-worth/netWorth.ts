import { group, sort } from 'd3-array';

import type { Account } from '../accounts/account';
import { convertToHomeCents, type HomeRates } from '../currencies/exchangeRate';
import type { CalendarMonth } from '../dates/calendarDate';
import type { AccountHistory, MonthlyValue } from './accountHistory';
import { ASSET_CLASS_BY_ACCOUNT_TYPE, type AssetClass } from './assetClass';

/** Net worth (`valueCents`) at the end of a month, in the home currency. */
export interface NetWorthSnapshot extends MonthlyValue {
  assetsCents: number;
  /** The amount owed, as a positive number. */
  liabilitiesCents: number;
  /** Debts are negative. */
  valueByAssetClass: Record<AssetClass, number>;
  valueByAccountId: Record<string, number>;
}

export interface NetWorth {
  /** Every account, including archived ones and those that no exchange rate lets into the totals. */
  accounts: AccountHistory[];
  /** Consecutive months. The last one is `current`. */
  snapshots: NetWorthSnapshot[];
  current: NetWorthSnapshot;
}

interface ConvertedValue extends MonthlyValue {
  account: Account;
}

function buildSnapshot(month: CalendarMonth, values: ConvertedValue[]): NetWorthSnapshot {
  const valueByAssetClass = { cash: 0, investments: 0, property: 0, loans: 0, creditCards: 0 };
  const valueByAccountId: Record<string, number> = {};
  for (const { account, valueCents } of values) {
    valueByAssetClass[ASSET_CLASS_BY_ACCOUNT_TYPE[account.type]] += valueCents;
    valueByAccountId[account.id] = valueCents;
  }
  const { cash, investments, property, loans, creditCards } = valueByAssetClass;
  const assetsCents = cash + investments + property;
  const liabilitiesCents = 0 - loans - creditCards;
  const valueCents = assetsCents - liabilitiesCents;
  return { month, valueCents, assetsCents, liabilitiesCents, valueByAssetClass, valueByAccountId };
}

/** Totals `accounts` by month. An account whose currency has no rate is left out. */
export function calculateNetWorth(
  accounts: AccountHistory[],
  homeRates: HomeRates,
  currentMonth: CalendarMonth,
): NetWorth {
  const convertedValues = accounts.flatMap(({ account, monthlyValues }) =>
    monthlyValues.flatMap(({ month, valueCents }) => {
      const homeValueCents = convertToHomeCents(valueCents, account.currency, homeRates);
      return homeValueCents === null ? [] : [{ account, month, valueCents: homeValueCents }];
    }),
  );
  const valuesByMonth = group(convertedValues, ({ month }) => month);
  const months = sort(new Set([...valuesByMonth.keys(), currentMonth]));
  const snapshots = months.map((month) => buildSnapshot(month, valuesByMonth.get(month) ?? []));
  return { accounts, snapshots, current: snapshots[snapshots.length - 1] };
}
