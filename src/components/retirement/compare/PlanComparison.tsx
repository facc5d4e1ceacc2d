import type { ReactElement } from 'react';

import { useJobResults } from '@/hooks/retirement/useJobResults';
import { formatCompactDollars } from '@/lib/money/formatMoney';
import type { BaseResults } from '@/lib/retirement/analysis/baseResults';
import { formatMonthlyAmount, listInputDifferences } from '@/lib/retirement/planText';
import type { SavedPlan } from '@/lib/retirement/savedPlan';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { Banner } from '../../ui/Banner';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { JobErrorBanner } from '../JobErrorBanner';
import { TableCard } from '../TableCard';
import { MedianLinesCard } from './MedianLinesCard';

const PENDING_TEXT = '…';

const BASE_MEASURES: Record<string, (results: BaseResults) => string> = {
  Success: ({ successRate }) => formatSuccessRate(successRate),
  'After a bad start': ({ downMarket }) => formatSuccessRate(downMarket.decileSuccessRates[0]),
  'Median left at the end': ({ balancePercentiles }) =>
    formatCompactDollars(balancePercentiles[balancePercentiles.length - 1].p50),
};

/** Runs two or three plans with the seed of the first. */
export function PlanComparison({ savedPlans }: { savedPlans: SavedPlan[] }): ReactElement {
  const names = savedPlans.map(({ record }) => record.name);
  const plans = savedPlans.map(({ plan }) => ({ ...plan, seed: savedPlans[0].plan.seed }));
  const requests = plans.map((plan) => ({ plan }));
  const passes = useJobResults('basePass', requests);
  const spending = useJobResults('sustainableSpending', requests);
  const baseResults = passes.results.map((pass) => pass?.results);
  const differences = listInputDifferences(plans);

  const [successRow, ...otherRows] = Object.entries(BASE_MEASURES).map(
    ([label, formatMeasure]) => ({
      key: label,
      cells: [
        label,
        ...baseResults.map((results) => (results ? formatMeasure(results) : PENDING_TEXT)),
      ],
    }),
  );
  const spendingTexts = spending.results.map((amount) =>
    amount === undefined ? PENDING_TEXT : formatMonthlyAmount(amount),
  );

  return (
    <Column gap="md" aria-busy={spending.results.includes(undefined)}>
      <JobErrorBanner status={passes.hasError ? passes : spending} />
      <TableCard
        header={
          <CardHeader
            title="Results"
            caption={`Tested in the markets of “${names[0]}”, so another plan’s own results can differ by a point.`}
          />
        }
        columnTitles={['', ...names]}
        rows={[
          { ...successRow, isEmphasized: true },
          { key: 'spending', cells: ['Sustainable Spending', ...spendingTexts] },
          ...otherRows,
        ]}
      />
      {baseResults.every((results) => results !== undefined) && (
        <MedianLinesCard names={names} startYear={plans[0].startYear} baseResults={baseResults} />
      )}
      {differences.length > 0 ? (
        <TableCard
          header={<CardHeader title="What’s different" />}
          columnTitles={['', ...names]}
          rows={differences.map(({ label, texts }) => ({ key: label, cells: [label, ...texts] }))}
        />
      ) : (
        <Banner
          tone="neutral"
          message="These plans have the same inputs. Edit one to see what changes."
        />
      )}
    </Column>
  );
}
