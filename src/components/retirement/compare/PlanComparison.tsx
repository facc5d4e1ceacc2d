import type { ReactElement } from 'react';

import { useJobResults } from '@/hooks/retirement/useJobResults';
import { formatCompactDollars } from '@/lib/money/formatMoney';
import type { BaseResults } from '@/lib/retirement/analysis/baseResults';
import { formatMonthlyAmount, listInputDifferences } from '@/lib/retirement/planText';
import type { SavedPlan } from '@/lib/retirement/savedPlan';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { JobErrorBanner } from '../JobErrorBanner';
import { ComparisonTable } from './ComparisonTable';
import { MedianLinesCard } from './MedianLinesCard';

const PENDING_TEXT = '…';

/** Runs two or three plans with the seed of the first. */
export function PlanComparison({ savedPlans }: { savedPlans: SavedPlan[] }): ReactElement {
  const names = savedPlans.map(({ record }) => record.name);
  const plans = savedPlans.map(({ plan }) => ({ ...plan, seed: savedPlans[0].plan.seed }));
  const requests = plans.map((plan) => ({ plan }));
  const passes = useJobResults('basePass', requests);
  const spending = useJobResults('sustainableSpending', requests);
  const baseResults = passes.results.map((pass) => pass?.results);
  const differences = listInputDifferences(plans);
  const hasDifferentSeeds = savedPlans.some(({ plan }) => plan.seed !== plans[0].seed);

  function listTexts(formatResults: (results: BaseResults) => string): string[] {
    return baseResults.map((results) => (results ? formatResults(results) : PENDING_TEXT));
  }
  const spendingTexts = spending.results.map((amount) =>
    amount === undefined ? PENDING_TEXT : formatMonthlyAmount(amount),
  );

  return (
    <Column gap="md" aria-busy={spending.results.includes(undefined)}>
      <JobErrorBanner status={passes.hasError ? passes : spending} />
      <ComparisonTable
        title="Results"
        caption={
          hasDifferentSeeds
            ? 'All use the first plan’s markets, so the others can differ slightly from their own results.'
            : undefined
        }
        names={names}
        rows={[
          {
            label: 'Success',
            texts: listTexts(({ successRate }) => formatSuccessRate(successRate)),
          },
          { label: 'Sustainable Spending', texts: spendingTexts },
          {
            label: 'Success after a bad start',
            texts: listTexts(({ downMarket }) =>
              formatSuccessRate(downMarket.decileSuccessRates[0]),
            ),
          },
          {
            label: 'Median left at the end',
            texts: listTexts(({ balancePercentiles: rows }) =>
              formatCompactDollars(rows[rows.length - 1].p50),
            ),
          },
        ]}
      />
      {baseResults.every((results) => results !== undefined) && (
        <MedianLinesCard names={names} startYear={plans[0].startYear} baseResults={baseResults} />
      )}
      {differences.length > 0 ? (
        <ComparisonTable title="What’s different" names={names} rows={differences} />
      ) : (
        <Banner
          tone="neutral"
          message="These plans have the same inputs. Edit one to see what changes."
        />
      )}
    </Column>
  );
}
