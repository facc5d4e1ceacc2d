import type { ComponentType } from 'react';

import type { PlanDraft } from '@/hooks/retirement/planDraft';
import type { PlanForm } from '@/hooks/retirement/usePlanForm';
import type { RetirementPlan, SimulationPlan } from '@/lib/retirement/plan';

import type { IconName } from '../../ui/Icon';

export interface SectionFieldsProps {
  form: PlanForm;
}

/** One expandable part of the Plan Editor. */
export interface PlanSection {
  title: string;
  icon: IconName;
  help: string;
  /** The fields whose errors open this section. */
  fieldNames: (keyof RetirementPlan)[];
  /** Fields of other sections that the summary reads. */
  summaryFieldNames?: (keyof RetirementPlan)[];
  /** Open from the start in a new plan. */
  isEssential?: boolean;
  isVisible?: (draft: PlanDraft) => boolean;
  /** Called only when the listed fields are valid. An empty string means that nothing is set. */
  formatSummary: (plan: SimulationPlan) => string;
  Fields: ComponentType<SectionFieldsProps>;
}
