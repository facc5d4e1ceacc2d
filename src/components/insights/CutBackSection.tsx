import type { ReactElement } from 'react';

import type { CutBack } from '@/data/insights/readCutBack';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { countRangeMonths } from '@/lib/spending/monthRange';

import { ImportPrompt } from '../spending/ImportPrompt';
import { UnconvertedBanner } from '../spending/UnconvertedBanner';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { OverviewCard } from '../ui/OverviewCard';
import { RisingCategoryCard } from './RisingCategoryCard';

export function CutBackSection({ cutBack }: { cutBack: CutBack | null }): ReactElement {
  const currency = useHomeCurrency();
  if (cutBack === null) {
    return (
      <ImportPrompt
        icon="bulb-outline"
        title="See what’s creeping up"
        message="With at least your last four full months, you’ll see which Extras cost more lately than they used to."
        actionLabel="Import more history"
      />
    );
  }

  const { range, categories, riseCents, unconvertedCurrencies } = cutBack;
  return (
    <>
      <UnconvertedBanner currencies={unconvertedCurrencies} />
      {categories.length === 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing is creeping up"
          message={`In the last 3 months, none of your Extras ran above its ${countRangeMonths(range)}-month average.`}
        />
      ) : (
        <OverviewCard
          label="You could free up"
          value={formatRoundedCents(riseCents, { currency })}
          valueSuffix="/mo"
        >
          <AppText>That’s what you’d keep if these Extras went back to their usual level.</AppText>
        </OverviewCard>
      )}
      {categories.map((trend) => (
        <RisingCategoryCard key={trend.category.id} trend={trend} range={range} />
      ))}
    </>
  );
}
