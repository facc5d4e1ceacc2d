import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanEditor } from '@/components/retirement/editor/PlanEditor';
import { PlanRoute } from '@/components/retirement/PlanRoute';

export default function EditPlanRoute(): ReactElement {
  const { fieldName } = useLocalSearchParams<{ fieldName?: string }>();
  return (
    <PlanRoute>
      {({ record }) => <PlanEditor initialDraft={record} initialFieldName={fieldName} />}
    </PlanRoute>
  );
}
