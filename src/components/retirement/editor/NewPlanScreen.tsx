import { getRandomValues, randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { createPlanDraft } from '@/hooks/retirement/planDraft';
import { usePlans } from '@/hooks/retirement/usePlans';

import { RecordScreen } from '../../app/RecordScreen';
import { PlanEditor } from './PlanEditor';

function NewPlanEditor({ planCount }: { planCount: number }): ReactElement {
  const [initialDraft] = useState(() =>
    createPlanDraft({
      id: randomUUID(),
      name: planCount === 0 ? 'My plan' : `Plan ${planCount + 1}`,
      seed: getRandomValues(new Uint32Array(1))[0],
    }),
  );
  return <PlanEditor isNew initialDraft={initialDraft} />;
}

export function NewPlanScreen(): ReactElement {
  return (
    <RecordScreen title="New plan" query={usePlans()}>
      {(savedPlans) => <NewPlanEditor planCount={savedPlans.length} />}
    </RecordScreen>
  );
}
