import type { ReactElement } from 'react';

import { useApplyPlanChanges } from '@/hooks/retirement/useApplyPlanChanges';
import { useJobResults } from '@/hooks/retirement/useJobResults';
import { listDownMarketRemedies, type Remedy } from '@/lib/retirement/downMarketRemedies';

import type { IconName } from '../../ui/Icon';
import { ListSection } from '../../ui/ListSection';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { JobErrorBanner } from '../JobErrorBanner';
import type { AnalysisProps } from '../PlanRoute';
import { ChangeCell } from './ChangeCell';

const REMEDY_ICONS: Record<Remedy['field'], IconName> = {
  retireAge: 'time-outline',
  floorMonthly: 'shield-half-outline',
  stockPct: 'options-outline',
};

export function RemedyList({
  savedPlan: { record, plan },
  analysis,
}: AnalysisProps): ReactElement | null {
  const remedies = listDownMarketRemedies(plan);
  const jobs = useJobResults(
    'downMarketSuccessRate',
    remedies.map(({ changes }) => ({ plan: { ...plan, ...changes } })),
  );
  const isNarrow = useIsNarrowScreen();
  const applyChanges = useApplyPlanChanges(record);
  if (remedies.length === 0) return null;
  if (jobs.hasError) return <JobErrorBanner status={jobs} />;

  return (
    <ListSection
      dividerInset={isNarrow ? 0 : undefined}
      title="What would help"
      caption="After a bad start"
    >
      {remedies.map(({ field, title, changes }, index) => (
        <ChangeCell
          key={field}
          icon={isNarrow ? undefined : REMEDY_ICONS[field]}
          title={title}
          currentRate={analysis.downMarket.decileSuccessRates[0]}
          changedRate={jobs.results[index]}
          onApply={() => void applyChanges(changes)}
        />
      ))}
    </ListSection>
  );
}
