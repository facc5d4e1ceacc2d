import { range } from 'd3-array';
import type { ReactElement } from 'react';

import { CLAIM_AGES, type SimulationPlan } from '@/lib/retirement/plan';
import { getCurrentAge } from '@/lib/retirement/planFigures';

import { Banner } from '../../ui/Banner';
import type { PlanScreenProps } from '../PlanRoute';
import { AnalysisDetailScreen } from './AnalysisDetailScreen';
import { SuccessByAgeCard } from './SuccessByAgeCard';

const RETIRE_AGE_COUNT = 9;
const EARLIER_AGE_COUNT = 3;

function listRetireAges(plan: SimulationPlan): number[] {
  const firstAge = Math.max(getCurrentAge(plan), plan.retireAge - EARLIER_AGE_COUNT);
  return range(firstAge, Math.min(plan.endAge + 1, firstAge + RETIRE_AGE_COUNT));
}

export function TimingScreen({ savedPlan }: PlanScreenProps): ReactElement {
  const { plan } = savedPlan;
  const currentAge = getCurrentAge(plan);
  const hasBenefit = plan.ssMonthlyAtFRA > 0 || Boolean(plan.spouse?.ssMonthlyAtFRA);
  const hasClaimed = plan.ssClaimAge < currentAge;

  return (
    <AnalysisDetailScreen savedPlan={savedPlan} title="When to retire and claim">
      {(analysis) => (
        <>
          <SuccessByAgeCard
            savedPlan={savedPlan}
            analysis={analysis}
            field="retireAge"
            ages={listRetireAges(plan)}
            title={
              plan.retireAge < currentAge ? 'If you worked again' : 'Success by retirement age'
            }
            caption="Each year of work adds savings and takes away a year of withdrawals."
            verb="Retire"
          />
          {hasBenefit && !hasClaimed ? (
            <SuccessByAgeCard
              savedPlan={savedPlan}
              analysis={analysis}
              field="ssClaimAge"
              ages={CLAIM_AGES.filter((age) => age >= currentAge)}
              title="Success by Social Security age"
              caption={`Waiting pays more each month for fewer years. This assumes you live to ${plan.endAge}.`}
              verb="Claim"
            />
          ) : (
            <Banner
              tone="neutral"
              message={
                hasBenefit
                  ? `You claimed Social Security at ${plan.ssClaimAge}, so there’s no age left to choose.`
                  : 'Add your Social Security benefit to this plan to compare claiming ages.'
              }
            />
          )}
        </>
      )}
    </AnalysisDetailScreen>
  );
}
