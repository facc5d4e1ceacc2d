import type { ReactElement } from 'react';

import type { FieldBinding } from '@/hooks/forms/useSchemaForm';
import {
  convertToFullBenefit,
  convertToTypedBenefit,
  hasClaimedBenefit,
} from '@/hooks/retirement/benefitDraft';
import { formatDollars } from '@/lib/money/formatMoney';
import { CLAIM_AGES } from '@/lib/retirement/plan';
import { calculateBenefitFactor } from '@/lib/tax/socialSecurity';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import type { NumericDraft } from '../../ui/DecimalField';
import { DollarInput } from '../../ui/DollarInput';
import { Slider } from '../../ui/Slider';

interface BenefitFieldsProps {
  /** The start of each label: `Your` or `Spouse’s`. */
  possessive: string;
  birthYear: NumericDraft;
  startYear: number;
  claimAge: FieldBinding<NumericDraft>;
  monthlyAmount: FieldBinding<NumericDraft>;
}

/** One person's Social Security. Someone who has claimed enters the amount that they receive. */
export function BenefitFields({
  possessive,
  birthYear,
  startYear,
  claimAge,
  monthlyAmount,
}: BenefitFieldsProps): ReactElement {
  const age = Number(claimAge.value);
  const { value } = monthlyAmount;
  const earner = { birthYear, ssClaimAge: age, ssMonthlyAtFRA: value };
  const hasClaimed = hasClaimedBenefit(earner, startYear);
  const knownBirthYear = Number(birthYear) > 0 ? Number(birthYear) : startYear;

  function changeClaimAge(ssClaimAge: number): void {
    claimAge.onChange(ssClaimAge);
    // The typed amount changes only when its meaning does.
    if (hasClaimedBenefit({ ...earner, ssClaimAge }, startYear) === hasClaimed) return;
    const changedEarner = { ...convertToFullBenefit(earner, startYear), ssClaimAge };
    monthlyAmount.onChange(convertToTypedBenefit(changedEarner, startYear).ssMonthlyAtFRA);
  }

  const estimateHint =
    typeof value === 'number' && value > 0
      ? `Claiming at ${age} pays ${formatDollars(value * calculateBenefitFactor(knownBirthYear, age))} a month.`
      : 'It’s on the statement at ssa.gov. If unsure, the average retiree gets about $2,000.';

  return (
    <Column gap="sm">
      <AppText variant="label">{`${possessive} claiming age`}</AppText>
      <Slider
        label={`${possessive} claiming age`}
        stops={CLAIM_AGES}
        value={age}
        formatValue={String}
        onChange={changeClaimAge}
      />
      <DollarInput
        {...monthlyAmount}
        label={
          hasClaimed ? `${possessive} benefit now` : `${possessive} benefit at full retirement age`
        }
        hint={hasClaimed ? 'The amount received, before Medicare and tax come out.' : estimateHint}
        placeholder="0"
        suffix="/mo"
      />
    </Column>
  );
}
