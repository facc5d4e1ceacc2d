import type { ReactElement } from 'react';

import { needsCostBasis } from '@/hooks/retirement/planDraft';
import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import { sumBalances } from '@/lib/retirement/planFigures';

import { DollarInput } from '../../ui/DollarInput';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import type { PlanSection, SectionFieldsProps } from './planSection';

function SavingsFields({ form }: SectionFieldsProps): ReactElement {
  return (
    <>
      <DollarInput
        label="Traditional 401(k) and IRA"
        placeholder="0"
        {...form.bindField('balances.traditional')}
      />
      <GridRow>
        <DollarInput label="Roth" placeholder="0" {...form.bindField('balances.roth')} />
        <DollarInput
          label="Taxable and cash"
          placeholder="0"
          {...form.bindField('balances.taxable')}
        />
      </GridRow>
      {needsCostBasis(form.values) && (
        <NumberInput
          label="Cost basis of taxable savings"
          suffix="%"
          hint="The share you paid in. The rest is gain, taxed when you sell. Cash is 100%."
          {...form.bindField('taxableCostBasisPct')}
        />
      )}
    </>
  );
}

export const SAVINGS_SECTION: PlanSection = {
  title: 'Savings',
  icon: 'wallet-outline',
  help: 'What you’ve saved for retirement so far. Leave out your home.',
  fieldNames: ['balances', 'taxableCostBasisPct'],
  isEssential: true,
  formatSummary({ balances }) {
    const typeCount = Object.values(balances).filter((balance) => balance > 0).length;
    return typeCount === 0
      ? ''
      : `${formatDollars(sumBalances(balances))} in ${formatCount(typeCount, 'account type')}`;
  },
  Fields: SavingsFields,
};
