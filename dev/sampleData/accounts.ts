import { accountTable } from '@/data/accounts/accountTable';
import type { SqlWriter } from '@/data/database/database';
import { saveRecords } from '@/data/records/writeRecords';
import type { Account } from '@/lib/accounts/account';
import {
  addMonthsToMonth,
  getFirstDateOfMonth,
  getMonthOfDate,
  type CalendarDate,
  type CalendarMonth,
} from '@/lib/dates/calendarDate';

const HISTORY_MONTH_COUNT = 36;

export const SAMPLE_ACCOUNTS = {
  checking: {
    id: 'sample-checking',
    name: 'Everyday checking',
    type: 'checking',
    openingBalanceCents: 684_000,
  },
  savings: {
    id: 'sample-savings',
    name: 'Emergency fund',
    type: 'savings',
    openingBalanceCents: 900_000,
  },
  travelSavings: {
    id: 'sample-travel-savings',
    name: 'Travel savings',
    type: 'savings',
    openingBalanceCents: 90_000,
  },
  card: {
    id: 'sample-card',
    name: 'Rewards card',
    type: 'creditCard',
    openingBalanceCents: -182_000,
  },
  workplace: {
    id: 'sample-workplace',
    name: 'Workplace 401(k)',
    type: 'investment',
    taxTreatment: 'traditional',
    openingBalanceCents: 36_200_000,
  },
  brokerage: {
    id: 'sample-brokerage',
    name: 'Brokerage',
    type: 'investment',
    taxTreatment: 'taxable',
    openingBalanceCents: 7_400_000,
  },
  rothIra: {
    id: 'sample-roth-ira',
    name: 'Roth IRA',
    type: 'investment',
    taxTreatment: 'roth',
    openingBalanceCents: 3_350_000,
  },
  home: { id: 'sample-home', name: 'Home', type: 'property', openingBalanceCents: 44_500_000 },
  mortgage: {
    id: 'sample-mortgage',
    name: 'Mortgage',
    type: 'loan',
    openingBalanceCents: -32_900_000,
  },
} satisfies Record<string, Partial<Account>>;

export function getFirstSampleMonth(today: CalendarDate): CalendarMonth {
  return addMonthsToMonth(getMonthOfDate(today), -HISTORY_MONTH_COUNT);
}

export function saveSampleAccounts(writer: SqlWriter, today: CalendarDate): Promise<void> {
  const openingDate = getFirstDateOfMonth(getFirstSampleMonth(today));
  const accounts = Object.values(SAMPLE_ACCOUNTS).map((account) => ({
    currency: 'USD',
    openingDate,
    taxTreatment: null,
    isArchived: false,
    ...account,
  }));
  return saveRecords(writer, accountTable, accounts);
}
