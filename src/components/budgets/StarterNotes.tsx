import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import { useOpenImport } from '@/hooks/import/useOpenImport';
import type { HistoryGap, StarterBudget } from '@/lib/budgets/starterBudget';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import { countRangeMonths, formatMonthRange } from '@/lib/spending/monthRange';
import { UNCATEGORIZED_ID } from '@/lib/transactions/transactionFilter';

import { UnconvertedBanner } from '../spending/UnconvertedBanner';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

function formatGap({ accountName, missingRanges }: HistoryGap): string {
  return `${accountName} is missing ${missingRanges.map(formatMonthRange).join(', ')}.`;
}

/** Says what a starter budget is based on, and what it leaves out. */
export function StarterNotes({ starter }: { starter: StarterBudget }): ReactElement {
  const { range, limits, gaps, uncategorizedCents, unconvertedCurrencies } = starter;
  const currency = useHomeCurrency();
  const openImport = useOpenImport();
  return (
    <>
      {limits.length === 0 ? (
        <AppText>There are no lines to suggest yet.</AppText>
      ) : (
        <AppText>
          Each line is your average over {formatCount(countRangeMonths(range), 'full month')},{' '}
          {formatMonthRange(range)}. You can change any of them later.
        </AppText>
      )}
      {gaps.length > 0 && (
        <Banner
          tone="warning"
          title="These averages may be low"
          message={gaps.map(formatGap).join('\n')}
          action={{ label: 'Import more history', onPress: openImport }}
        />
      )}
      {uncategorizedCents > 0 && (
        <Banner
          tone="info"
          message={`${formatRoundedCents(uncategorizedCents, { currency })} a month has no category yet, so it has no line.`}
          action={{
            label: 'Choose categories',
            onPress: () =>
              openTotalTransactions('spending', range, { categoryIds: [UNCATEGORIZED_ID] }),
          }}
        />
      )}
      <UnconvertedBanner currencies={unconvertedCurrencies} />
    </>
  );
}
