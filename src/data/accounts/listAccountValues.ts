import { group, sum } from 'd3-array';

import type { AccountValue } from '@/lib/accounts/account';
import { convertToHomeCents } from '@/lib/currencies/exchangeRate';
import type { CalendarDate } from '@/lib/dates/calendarDate';

import { readHomeRates } from '../currencies/readHomeRates';
import type { SqlReader } from '../database/database';
import { listHoldingValues } from '../holdings/listHoldingValues';
import { readAccountBalances } from './balances';
import { listAccounts } from './listAccounts';

/**
 * Lists every account, archived ones included, with its value on `today`.
 *
 * @param knownBalances - The ledger balances on `today`, by account id. They avoid a ledger scan.
 */
export async function listAccountValues(
  reader: SqlReader,
  today: CalendarDate,
  homeCurrency: string,
  knownBalances?: ReadonlyMap<string, number>,
): Promise<AccountValue[]> {
  const accounts = await listAccounts(reader);
  const balanceByAccountId = knownBalances ?? (await readAccountBalances(reader, today));
  const holdingValues = await listHoldingValues(reader, today);
  const holdingsByAccountId = group(holdingValues, ({ account }) => account.id);
  const homeRates = await readHomeRates(reader, homeCurrency);

  return accounts.map((account) => {
    const holdings = holdingsByAccountId.get(account.id);
    const valueCents = holdings
      ? sum(holdings, (holding) => holding.valueCents)
      : (balanceByAccountId.get(account.id) ?? 0);
    return {
      account,
      valueCents,
      homeValueCents: convertToHomeCents(valueCents, account.currency, homeRates),
      holdingCount: holdings?.length ?? 0,
    };
  });
}
