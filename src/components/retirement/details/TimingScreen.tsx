import type { ReactElement } from 'react';

import { listAgeChoices } from '@/lib/retirement/ageChoices';
import { countPlanYears } from '@/lib/retirement/engine/schedule';
import { getCurrentAge, hasSocialSecurity } from '@/lib/retirement/planFigures';

import { Banner } from '../../ui/Banner';
import { MissingBenefitNotice } from '../MissingBenefitNotice';
import type { PlanScreenProps } from '../PlanRoute';
import { AnalysisDetailScreen } from './AnalysisDetailScreen';
import { SuccessByAgeCard } from './SuccessByAgeCard';

export function TimingScreen({ savedPlan }: PlanScreenProps): ReactElement {
  const { plan } = savedPlan;
  return (
    <AnalysisDetailScreen savedPlan={savedPlan} title="When to retire and claim">
      {(analysis) => (
        <>
          {listAgeChoices(plan).map((choice) => (
            <SuccessByAgeCard
              key={choice.title}
              savedPlan={savedPlan}
              analysis={analysis}
              choice={choice}
            />
          ))}
          {countPlanYears(plan) === 1 && (
            <Banner
              tone="neutral"
              message="This plan ends this year, so there’s no other retirement age to try."
            />
          )}
          {hasSocialSecurity(plan) && plan.ssClaimAge < getCurrentAge(plan) && (
            <Banner
              tone="neutral"
              message={`You claimed Social Security at ${plan.ssClaimAge}, so your own claiming age is settled.`}
            />
          )}
          <MissingBenefitNotice savedPlan={savedPlan} />
        </>
      )}
    </AnalysisDetailScreen>
  );
}
