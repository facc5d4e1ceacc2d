import type { YearRow } from '@/lib/retirement/analysis/yearlyTable';

type AmountField = {
  [Field in keyof YearRow]: YearRow[Field] extends number ? Field : never;
}[keyof YearRow];

interface YearColumn {
  field: AmountField;
  /** The heading within its group. */
  title: string;
  /** The heading in the CSV file. */
  fullTitle: string;
}

/** The dollar amounts of a simulated year, in groups that each fit a phone's width. */
export const YEAR_COLUMN_GROUPS = {
  Overview: [
    { field: 'savings', title: 'Saved', fullTitle: 'Saved' },
    { field: 'totalExpenses', title: 'Spent', fullTitle: 'Spending, health, care and other costs' },
    { field: 'endBalance', title: 'Balance', fullTitle: 'Total balance' },
  ],
  Income: [
    { field: 'socialSecurity', title: 'Social Security', fullTitle: 'Social Security' },
    { field: 'otherIncome', title: 'Pensions, other', fullTitle: 'Pensions and other income' },
    { field: 'rmd', title: 'Required (RMD)', fullTitle: 'Required minimum distribution' },
  ],
  Withdrawals: [
    { field: 'taxableWithdrawal', title: 'Taxable', fullTitle: 'Taxable withdrawal' },
    { field: 'traditionalWithdrawal', title: 'Traditional', fullTitle: 'Traditional withdrawal' },
    { field: 'rothWithdrawal', title: 'Roth', fullTitle: 'Roth withdrawal' },
  ],
  Tax: [
    { field: 'conversion', title: 'Roth conversion', fullTitle: 'Roth conversion' },
    { field: 'tax', title: 'Income tax', fullTitle: 'Income tax' },
    { field: 'penalty', title: 'Penalty', fullTitle: 'Early withdrawal penalty' },
    { field: 'irmaa', title: 'Medicare extra', fullTitle: 'Medicare surcharge' },
  ],
  Balances: [
    { field: 'taxableBalance', title: 'Taxable', fullTitle: 'Taxable balance' },
    { field: 'traditionalBalance', title: 'Traditional', fullTitle: 'Traditional balance' },
    { field: 'rothBalance', title: 'Roth', fullTitle: 'Roth balance' },
  ],
} satisfies Record<string, YearColumn[]>;

export type YearColumnGroup = keyof typeof YEAR_COLUMN_GROUPS;
