import type { ReactElement } from 'react';

import { formatDollars } from '@/lib/money/formatMoney';
import { calculateMonthlyBenefit } from '@/lib/retirement/planFigures';

import { BenefitFields } from './BenefitFields';
import type { PlanSection, SectionFieldsProps } from './planSection';

function SocialSecurityFields({ form }: SectionFieldsProps): ReactElement {
  const { birthYear, filingStatus, spouse } = form.values;
  return (
    <>
      <BenefitFields
        possessive="Your"
        birthYear={birthYear}
        startYear={form.startYear}
        claimAge={form.bindField('ssClaimAge')}
        monthlyAmount={form.bindField('ssMonthlyAtFRA')}
      />
      {filingStatus === 'marriedJoint' && spouse && (
        <BenefitFields
          possessive="Spouse’s"
          birthYear={spouse.birthYear}
          startYear={form.startYear}
          claimAge={form.bindField('spouse.ssClaimAge')}
          monthlyAmount={form.bindField('spouse.ssMonthlyAtFRA')}
        />
      )}
    </>
  );
}

export const SOCIAL_SECURITY_SECTION: PlanSection = {
  title: 'Social Security',
  icon: 'ribbon-outline',
  help: 'Claiming later pays more each month. For a couple, any spousal benefit is added for you.',
  fieldNames: ['ssClaimAge', 'ssMonthlyAtFRA', 'spouse'],
  summaryFieldNames: ['birthYear'],
  isEssential: true,
  formatSummary(plan) {
    const monthlyBenefit = calculateMonthlyBenefit(plan);
    return monthlyBenefit > 0
      ? `From ${plan.ssClaimAge} · ${formatDollars(monthlyBenefit)} a month${plan.spouse ? ' for both' : ''}`
      : '';
  },
  Fields: SocialSecurityFields,
};
