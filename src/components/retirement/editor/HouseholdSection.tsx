import type { ReactElement } from 'react';

import type { PlanDraft } from '@/hooks/retirement/planDraft';
import { MAXIMUM_AGE } from '@/lib/retirement/plan';
import {
  FILING_STATUS_LABELS,
  FILING_STATUS_OPTIONS,
  type FilingStatus,
} from '@/lib/tax/filingStatus';
import { PART_B_ANNUAL_PREMIUM } from '@/lib/tax/medicare';

import { Banner } from '../../ui/Banner';
import { ChipGroup } from '../../ui/ChipGroup';
import { AgeInput } from './AgeInput';
import type { PlanSection, SectionFieldsProps } from './planSection';

const SPOUSE_END_AGE = 95;
const BLANK_SPOUSE = { birthYear: null, ssClaimAge: 67, ssMonthlyAtFRA: null };

function getPartBCost(filingStatus: FilingStatus): number {
  return PART_B_ANNUAL_PREMIUM * (filingStatus === 'marriedJoint' ? 2 : 1);
}

/** Returns the owner's age when a younger spouse is 95, if the plan ends before it. */
function findLongerEndAge({ birthYear, endAge, spouse }: PlanDraft): number | null {
  if (typeof birthYear !== 'number' || typeof spouse?.birthYear !== 'number') return null;
  const longerEndAge = Math.min(MAXIMUM_AGE, SPOUSE_END_AGE + spouse.birthYear - birthYear);
  return longerEndAge > Math.max(SPOUSE_END_AGE, Number(endAge)) ? longerEndAge : null;
}

function HouseholdFields({ form }: SectionFieldsProps): ReactElement {
  const { filingStatus, spouse, medicareAnnual } = form.values;
  const isJoint = filingStatus === 'marriedJoint';
  const longerEndAge = isJoint ? findLongerEndAge(form.values) : null;

  function changeFilingStatus(newStatus: FilingStatus): void {
    if (medicareAnnual === getPartBCost(filingStatus))
      form.setValue('medicareAnnual', getPartBCost(newStatus));
    if (newStatus === 'marriedJoint' && !spouse) form.setValue('spouse', BLANK_SPOUSE);
    form.setValue('filingStatus', newStatus);
  }

  return (
    <>
      <ChipGroup
        label="Filing status"
        options={FILING_STATUS_OPTIONS}
        value={filingStatus}
        onChange={changeFilingStatus}
      />
      {isJoint && spouse && (
        <AgeInput
          label="Spouse’s age"
          startYear={form.startYear}
          {...form.bindField('spouse.birthYear')}
        />
      )}
      {longerEndAge !== null && (
        <Banner
          tone="info"
          message={`Your spouse turns ${SPOUSE_END_AGE} when you would be ${longerEndAge}, after this plan ends.`}
          action={{
            label: `Plan to age ${longerEndAge}`,
            onPress: () => form.setValue('endAge', longerEndAge),
          }}
        />
      )}
    </>
  );
}

export const HOUSEHOLD_SECTION: PlanSection = {
  title: 'Household',
  icon: 'people-outline',
  help: 'This sets your tax brackets. If you file jointly, enter savings and spending for both of you.',
  fieldNames: ['filingStatus', 'spouse'],
  isEssential: true,
  formatSummary: ({ filingStatus, spouse, startYear }) =>
    FILING_STATUS_LABELS[filingStatus] +
    (spouse ? ` · spouse is ${startYear - spouse.birthYear}` : ''),
  Fields: HouseholdFields,
};
