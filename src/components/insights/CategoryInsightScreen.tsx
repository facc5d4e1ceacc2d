import type { ReactElement } from 'react';

import { CATEGORY_GROUP_COLORS } from '@/constants/categoryColors';
import type { CategoryInsight } from '@/data/insights/readCategoryInsight';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useCategoryInsight } from '@/hooks/insights/useInsightQueries';
import { formatRoundedCents } from '@/lib/money/formatMoney';

import { ImportPrompt } from '../spending/ImportPrompt';
import { TruncatedList } from '../spending/TruncatedList';
import { UnconvertedBanner } from '../spending/UnconvertedBanner';
import { ListSection } from '../ui/ListSection';
import { OverviewCard } from '../ui/OverviewCard';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { listTrendStats } from './listTrendStats';
import { MerchantTable } from './MerchantTable';
import { MonthlySpendingCard } from './MonthlySpendingCard';

interface Headline {
  label: string;
  value: string;
  caption?: string;
}

function getHeadline({ suggestion, riseCents }: CategoryInsight, currency: string): Headline {
  const formatAmount = (cents: number): string => formatRoundedCents(cents, { currency });
  if (suggestion === null) {
    return {
      label: `${riseCents < 0 ? 'Below' : 'Above'} your usual lately`,
      value: formatAmount(Math.abs(riseCents)),
    };
  }
  const { cutCents, typicalCents, budgetCents } = suggestion;
  return {
    label: 'To stay on budget, cut back',
    value: formatAmount(cutCents),
    caption: `A typical month lately is ${formatAmount(typicalCents)}, and your budget is ${formatAmount(budgetCents)}.`,
  };
}

/** A category's last 12 full months and its merchants. */
export function CategoryInsightScreen({ categoryId }: { categoryId: string }): ReactElement {
  const currency = useHomeCurrency();
  const query = useCategoryInsight(categoryId);

  function renderInsight(insight: CategoryInsight | null): ReactElement {
    if (insight === null) {
      return (
        <ImportPrompt
          icon="bar-chart-outline"
          title="No history here"
          message="This category has no spending in the last 12 full months."
        />
      );
    }
    const { category, range, totals, budgetCents, merchants, unconvertedCurrencies } = insight;
    return (
      <>
        <UnconvertedBanner currencies={unconvertedCurrencies} />
        <OverviewCard
          {...getHeadline(insight, currency)}
          valueSuffix="/mo"
          stats={listTrendStats(insight, range, currency)}
        />
        <MonthlySpendingCard
          range={range}
          series={[{ label: category.name, color: CATEGORY_GROUP_COLORS[category.group], totals }]}
          budgetCents={budgetCents}
        />
        <TruncatedList items={merchants} initialCount={10} itemName="merchant">
          {(visibleMerchants) => (
            <ListSection title="Where it goes" caption="Average per month">
              <MerchantTable categoryId={categoryId} range={range} merchants={visibleMerchants} />
            </ListSection>
          )}
        </TruncatedList>
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={query.data?.category.name ?? 'Category'} />}>
      <QueryView query={query}>{renderInsight}</QueryView>
    </Screen>
  );
}
