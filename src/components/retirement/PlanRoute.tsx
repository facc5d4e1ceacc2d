import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { usePlan } from '@/hooks/retirement/usePlans';
import type { PartialAnalysis } from '@/lib/retirement/runAnalysis';
import type { SavedPlan } from '@/lib/retirement/savedPlan';
import { RecordScreen } from '../app/RecordScreen';

export interface PlanScreenProps {
  savedPlan: SavedPlan;
}

/** The props of a card that shows a plan's analysis. */
export interface AnalysisProps extends PlanScreenProps {
  analysis: PartialAnalysis;
}

/** Loads the plan of the `planId` route parameter. */
export function PlanRoute({
  children,
}: {
  children: (savedPlan: SavedPlan) => ReactNode;
}): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return (
    <RecordScreen title="Retirement plan" query={usePlan(planId)}>
      {children}
    </RecordScreen>
  );
}
