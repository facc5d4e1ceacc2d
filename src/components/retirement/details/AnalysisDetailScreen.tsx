import type { ReactElement, ReactNode } from 'react';

import { useAnalysis } from '@/hooks/retirement/useAnalysis';
import type { PartialAnalysis } from '@/lib/retirement/runAnalysis';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import type { PlanScreenProps } from '../PlanRoute';
import { RunStatus } from '../results/RunStatus';

interface AnalysisDetailScreenProps extends PlanScreenProps {
  title: string;
  children: (analysis: PartialAnalysis) => ReactNode;
}

/** A screen that shows the run's progress until the plan's analysis has finished. */
export function AnalysisDetailScreen({
  savedPlan,
  title,
  children,
}: AnalysisDetailScreenProps): ReactElement {
  const state = useAnalysis(savedPlan);
  return (
    <Screen header={<ScreenHeader title={title} subtitle={savedPlan.record.name} />}>
      <RunStatus savedPlan={savedPlan} state={state} />
      {state.status === 'finished' && state.analysis && children(state.analysis)}
    </Screen>
  );
}
