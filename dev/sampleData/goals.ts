import type { SqlWriter } from '@/data/database/database';
import { goalTable } from '@/data/goals/goalTable';
import { saveRecords } from '@/data/records/writeRecords';
import {
  addMonthsToMonth,
  convertToLocalDate,
  getMonthOfDate,
  type CalendarDate,
} from '@/lib/dates/calendarDate';

import { SAMPLE_ACCOUNTS } from './accounts';

const DEFAULT_FIELDS = {
  currency: 'USD',
  annualRatePercent: 0,
  imageName: null,
  achievedAt: null,
  celebratedAt: null,
};

export function saveSampleGoals(writer: SqlWriter, today: CalendarDate): Promise<void> {
  const { brokerage, checking, savings, travelSavings } = SAMPLE_ACCOUNTS;

  /** Returns the day of the household's savings transfer, `monthCount` months from today. */
  function getTransferDate(monthCount: number): CalendarDate {
    return `${addMonthsToMonth(getMonthOfDate(today), monthCount)}-16`;
  }

  const achievedAt = convertToLocalDate(getTransferDate(-3)).getTime();
  return saveRecords(writer, goalTable, [
    {
      ...DEFAULT_FIELDS,
      id: 'sample-goal-cabin',
      title: 'Cabin by the lake',
      tier: 'stretch',
      targetCents: 30_000_000,
      targetDate: getTransferDate(89),
      annualRatePercent: 5,
      linkedAccountIds: [brokerage.id],
      cover: { kind: 'scene', scene: 'lake' },
    },
    {
      ...DEFAULT_FIELDS,
      id: 'sample-goal-sailing',
      title: 'Sailing summer',
      tier: 'nearTerm',
      targetCents: 900_000,
      targetDate: getTransferDate(19),
      linkedAccountIds: [travelSavings.id],
      cover: { kind: 'scene', scene: 'sailboat' },
    },
    {
      ...DEFAULT_FIELDS,
      id: 'sample-goal-kitchen',
      title: 'New kitchen',
      tier: 'nearTerm',
      targetCents: 6_000_000,
      targetDate: getTransferDate(28),
      linkedAccountIds: [checking.id],
      cover: { kind: 'color', color: 'violet', icon: 'restaurant' },
    },
    {
      ...DEFAULT_FIELDS,
      id: 'sample-goal-emergency',
      title: 'Emergency fund',
      tier: 'nearTerm',
      targetCents: 2_400_000,
      targetDate: null,
      linkedAccountIds: [savings.id],
      cover: { kind: 'color', color: 'teal', icon: 'umbrella' },
      achievedAt,
      celebratedAt: achievedAt,
    },
  ]);
}
