import type { ReactElement } from 'react';

import { PlanEditor } from '@/components/retirement/editor/PlanEditor';
import { PlanRoute } from '@/components/retirement/PlanRoute';

export default function EditPlanRoute(): ReactElement {
  return <PlanRoute>{({ record }) => <PlanEditor initialDraft={record} />}</PlanRoute>;
}
