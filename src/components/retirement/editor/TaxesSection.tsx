import type { ReactElement } from 'react';

import { DollarInput } from '@/components/ui/DollarInput';
import { EARLY_WITHDRAWAL_PENALTY, RMD_START_AGES } from '@/lib/tax/retirementAccountRules';

import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { SwitchField } from '../../ui/SwitchField';
import type { PlanSection, SectionFieldsProps } from './planSection';

function TaxFields({ form }: SectionFieldsProps): ReactElement {
  const { birthYear, retireAge, rmdStartAge } = form.values;
  const { age, laterAge, laterAgeFirstBirthYear } = RMD_START_AGES;
  const retiresBefore55 =
    typeof retireAge === 'number' && retireAge < EARLY_WITHDRAWAL_PENALTY.minimumSeparationAge;
  return (
    <>
      <GridRow>
        <NumberInput label="State income tax" suffix="%" {...form.bindField('stateTaxPct')} />
        <NumberInput label="Yearly fees" suffix="%" {...form.bindField('annualFeePct')} />
      </GridRow>
      <DollarInput
        label="Taxable pay while working"
        placeholder="0"
        suffix="/yr"
        hint="Benefits, pensions and conversions before you retire are taxed on top of this pay. Any income left over is saved."
        {...form.bindField('annualWages')}
      />
      <SwitchField
        label="Rule of 55"
        hint={
          retiresBefore55
            ? 'No effect here: it only applies if you leave your job in or after the year you turn 55.'
            : 'Leave your job at 55 or later, and that employer’s 401(k) has no 10% penalty before 59½.'
        }
        {...form.bindField('separatedAt55')}
      />
      {(Number(birthYear) >= laterAgeFirstBirthYear || rmdStartAge === laterAge) && (
        <SwitchField
          label={`Required withdrawals from ${laterAge}`}
          hint={`People born in ${laterAgeFirstBirthYear} or later can start at ${laterAge} instead of ${age}.`}
          value={rmdStartAge === laterAge}
          onChange={(isLater) => form.setValue('rmdStartAge', isLater ? laterAge : age)}
        />
      )}
    </>
  );
}

export const TAXES_SECTION: PlanSection = {
  title: 'Taxes and fees',
  icon: 'receipt-outline',
  help: 'Federal tax is worked out for every year. Add your state’s rate, and what funds and advisers charge.',
  fieldNames: ['stateTaxPct', 'annualFeePct', 'annualWages', 'separatedAt55', 'rmdStartAge'],
  formatSummary: ({ stateTaxPct, annualFeePct }) =>
    `${stateTaxPct}% state tax · ${annualFeePct}% fees`,
  Fields: TaxFields,
};
