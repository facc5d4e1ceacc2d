import { setAccountBalance } from '@/data/accounts/balances';
import { listAccountValues } from '@/data/accounts/listAccountValues';
import type { SqlWriter } from '@/data/database/database';
import { holdingSnapshotTable } from '@/data/net-worth/holdingSnapshotTable';
import { saveRecords } from '@/data/records/writeRecords';
import {
  getLastDateOfMonth,
  getMonthOfDate,
  listMonths,
  type CalendarDate,
} from '@/lib/dates/calendarDate';

import { getFirstSampleMonth, SAMPLE_ACCOUNTS } from './accounts';

const WORKPLACE_VALUE_CENTS = 47_862_435;
const HOME_GROWTH_CENTS_PER_MONTH = 110_000;

/** Steady growth from `startCents` to `endCents`, with market swings that vanish at both ends. */
function interpolateValue(startCents: number, endCents: number, progress: number): number {
  const swing = 0.02 * Math.sin(6 * Math.PI * progress) + 0.008 * Math.sin(19 * Math.PI * progress);
  return Math.round(startCents * (endCents / startCents) ** progress * (1 + swing));
}

/** Saves three years of value updates and holding snapshots, after the holdings and the ledger. */
export async function saveSampleValueHistory(
  writer: SqlWriter,
  today: CalendarDate,
): Promise<void> {
  const { home, workplace } = SAMPLE_ACCOUNTS;
  const months = listMonths(getFirstSampleMonth(today), getMonthOfDate(today));
  const pastMonths = months
    .slice(0, -1)
    .map((month, index) => ({ month, progress: (index + 1) / months.length }));

  for (const [index, { month, progress }] of pastMonths.entries()) {
    const date = getLastDateOfMonth(month);
    const workplaceCents = interpolateValue(
      workplace.openingBalanceCents,
      WORKPLACE_VALUE_CENTS,
      progress,
    );
    await setAccountBalance(writer, workplace.id, date, workplaceCents);
    if (index % 6 === 3) {
      const homeCents = home.openingBalanceCents + index * HOME_GROWTH_CENTS_PER_MONTH;
      await setAccountBalance(writer, home.id, date, homeCents);
    }
  }
  await setAccountBalance(writer, workplace.id, today, WORKPLACE_VALUE_CENTS);

  const snapshots = (await listAccountValues(writer, today, 'USD'))
    .filter(({ account, holdingCount }) => account.id.startsWith('sample-') && holdingCount > 0)
    .flatMap(({ account, valueCents }) =>
      pastMonths.map(({ month, progress }) => ({
        id: `${account.id}:${month}`,
        accountId: account.id,
        month,
        valueCents: interpolateValue(account.openingBalanceCents, valueCents, progress),
        quoteDate: null,
      })),
    );
  await saveRecords(writer, holdingSnapshotTable, snapshots);
}
