import { UNCATEGORIZED_LABEL } from '../categories/category';
import type { CalendarDate } from '../dates/calendarDate';
import { formatAmountFilter, formatDateFilter, formatNameList } from './filterLabels';
import { formatTags } from './tags';
import { NO_PAYEE_LABEL } from './transaction';
import { UNCATEGORIZED_ID, type KindFilter, type TransactionFilter } from './transactionFilter';

type FilterName =
  'Payee' | 'Date' | 'Account' | 'Category' | 'Tag' | 'Amount' | 'Kind' | 'Import' | 'Duplicates';

interface ActiveFilter {
  name: FilterName;
  label: string;
  /** The fields to spread over the filter to remove this part of it. */
  clearedFields: TransactionFilter;
}

interface NamedRecord {
  id: string;
  name: string;
}

interface LabelContext {
  accounts: readonly NamedRecord[];
  categories: readonly NamedRecord[];
  today: CalendarDate;
  currency: string;
}

const KIND_LABELS: Record<KindFilter, string> = {
  spending: 'Spending',
  income: 'Income',
  transfer: 'Transfers',
  cashFlow: 'Income and spending',
};

function formatRecordNames(
  ids: readonly string[],
  records: readonly NamedRecord[],
  fallbackName: string,
): string | null {
  return formatNameList(
    ids.map((id) => records.find((record) => record.id === id)?.name ?? fallbackName),
  );
}

/** Describes each part of `filter` that is set, apart from its search text. */
export function listActiveFilters(
  filter: TransactionFilter,
  context: LabelContext,
): ActiveFilter[] {
  const { accountIds = [], categoryIds = [], tags = [], payees, kind } = filter;
  const categories = [...context.categories, { id: UNCATEGORIZED_ID, name: UNCATEGORIZED_LABEL }];
  const tagLabel = filter.isUntagged
    ? 'Untagged'
    : formatNameList(tags.map((tag) => formatTags([tag])));

  const parts: [FilterName, string | null | undefined | false, TransactionFilter][] = [
    ['Payee', payees && (payees[0] || NO_PAYEE_LABEL), { payees: undefined }],
    ['Date', formatDateFilter(filter, context.today), { startDate: undefined, endDate: undefined }],
    [
      'Account',
      formatRecordNames(accountIds, context.accounts, 'Account'),
      { accountIds: undefined },
    ],
    [
      'Category',
      formatRecordNames(categoryIds, categories, 'Category'),
      { categoryIds: undefined },
    ],
    ['Tag', tagLabel, { tags: undefined, isUntagged: undefined }],
    [
      'Amount',
      formatAmountFilter(filter, context.currency),
      { minimumCents: undefined, maximumCents: undefined },
    ],
    ['Kind', kind && KIND_LABELS[kind], { kind: undefined }],
    ['Import', filter.importBatchId && 'One import', { importBatchId: undefined }],
    [
      'Duplicates',
      filter.isPossibleDuplicate && 'Possible duplicates',
      { isPossibleDuplicate: undefined },
    ],
  ];
  return parts.flatMap(([name, label, clearedFields]) =>
    label ? { name, label, clearedFields } : [],
  );
}
