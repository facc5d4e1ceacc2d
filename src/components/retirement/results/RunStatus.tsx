import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenPlanEditor } from '@/hooks/retirement/planRoutes';
import type { AnalysisState } from '@/hooks/retirement/useAnalysis';
import { cancelAnalysis, useAnalysisRunStore } from '@/stores/analysisRunStore';

import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { LinearProgress } from '../../ui/LinearProgress';
import { PillButton } from '../../ui/PillButton';
import { Row } from '../../ui/Row';
import { Surface } from '../../ui/Surface';
import type { PlanScreenProps } from '../PlanRoute';

function RunProgress(): ReactElement {
  const fraction = useAnalysisRunStore((state) => Math.round(state.fraction * 100) / 100);
  return (
    <Surface>
      <Row aria-busy justify="space-between">
        <AppText variant="rowTitle">Running 10,000 scenarios</AppText>
        <PillButton label="Cancel" onPress={cancelAnalysis} />
      </Row>
      <LinearProgress fraction={fraction} color="info" accessibilityLabel="Progress" />
    </Surface>
  );
}

/** The progress of an unfinished run, or the reason that it stopped with the next step. */
export function RunStatus({
  savedPlan,
  state,
}: PlanScreenProps & { state: AnalysisState }): ReactElement | null {
  const openEditor = useOpenPlanEditor();
  const runAction = { label: 'Run plan', onPress: state.restartAnalysis };
  switch (state.status) {
    case 'running':
      return <RunProgress />;
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="The run didn’t finish"
          message="Your plan is saved, so you can try again."
          action={{ label: 'Retry', onPress: state.restartAnalysis }}
        />
      );
    case 'cancelled':
      return savedPlan.lastResult ? (
        <Banner
          tone="warning"
          title="Run canceled"
          message="Your plan is saved, but its last results are out of date."
          action={runAction}
        />
      ) : (
        <EmptyState
          icon="stop-circle-outline"
          title="Run canceled"
          message="Your plan is saved. Run it whenever you’re ready."
          action={runAction}
        />
      );
    case 'invalid':
      return (
        <Banner
          tone="warning"
          message="You’ve passed the age where this plan ends. Extend it to see results."
          action={{ label: 'Edit plan', onPress: () => openEditor(savedPlan.record.id) }}
        />
      );
    case 'finished':
      return null;
  }
}
