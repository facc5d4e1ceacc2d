import type { ReactElement } from 'react';

import type { FieldBinding } from '@/hooks/forms/useSchemaForm';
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
  monthlyAtFra: FieldBinding<NumericDraft>;
}

/** One person's Social Security. Someone who has claimed enters the amount that they receive. */
export function BenefitFields({
  possessive,
  birthYear,
  startYear,
  claimAge,
  monthlyAtFra,
}: BenefitFieldsProps): ReactElement {
  const knownBirthYear = typeof birthYear === 'number' && birthYear > 0 ? birthYear : startYear;
  const age = Number(claimAge.value);
  const hasClaimedBy = (candidateAge: number): boolean =>
    startYear - knownBirthYear >= candidateAge;
  const getShownFactor = (candidateAge: number): number =>
    hasClaimedBy(candidateAge) ? calculateBenefitFactor(knownBirthYear, candidateAge) : 1;
  const { value } = monthlyAtFra;
  const shownAmount =
    typeof value === 'number' ? Number((value * getShownFactor(age)).toFixed(2)) : value;

  function storeShownAmount(amount: NumericDraft, candidateAge: number): void {
    monthlyAtFra.onChange(
      typeof amount === 'number' ? amount / getShownFactor(candidateAge) : amount,
    );
  }

  function changeClaimAge(newAge: number): void {
    claimAge.onChange(newAge);
    // Correcting a past claiming age does not change the amount received.
    if (hasClaimedBy(age) && hasClaimedBy(newAge)) storeShownAmount(shownAmount, newAge);
  }

  const estimateHint =
    typeof value === 'number' && value > 0
      ? `Claiming at ${age} pays ${formatDollars(value * calculateBenefitFactor(knownBirthYear, age))} a month.`
      : 'It’s on the Social Security statement at ssa.gov.';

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
        {...monthlyAtFra}
        label={
          hasClaimedBy(age)
            ? `${possessive} benefit now`
            : `${possessive} benefit at full retirement age`
        }
        hint={
          hasClaimedBy(age)
            ? 'The amount received, before Medicare and tax come out.'
            : estimateHint
        }
        placeholder="0"
        suffix="/mo"
        value={shownAmount}
        onChange={(amount) => storeShownAmount(amount, age)}
      />
    </Column>
  );
}
