import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import type { MortgageFields } from '@/lib/calculators/mortgageInputs';

import { Column } from '../../ui/Column';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { PriceOrBudgetField } from '../fields/PriceOrBudgetField';
import { PriceShareField } from '../fields/PriceShareField';
import { RateAndTermFields } from '../fields/RateAndTermFields';

/** Fits a label with its value in the other unit. */
const SHARE_FIELD_WIDTH = 156;

interface MortgageFormProps {
  form: CalculatorForm<MortgageFields>;
  priceCents: number | undefined;
}

export function MortgageForm({ form, priceCents }: MortgageFormProps): ReactElement {
  return (
    <Column gap="sm">
      <GridRow minimumColumnWidth={SHARE_FIELD_WIDTH}>
        <PriceOrBudgetField form={form} priceLabel="Home price" />
        <PriceShareField
          label="Down payment"
          priceCents={priceCents}
          {...form.bindField('downPayment')}
        />
      </GridRow>
      <RateAndTermFields form={form} />
      <GridRow minimumColumnWidth={SHARE_FIELD_WIDTH}>
        <PriceShareField
          label="Property tax"
          suffix="/yr"
          priceCents={priceCents}
          {...form.bindField('annualPropertyTax')}
        />
        <CurrencyInput
          label="Home insurance"
          placeholder="0"
          suffix="/yr"
          {...form.bindField('annualInsuranceCents')}
        />
      </GridRow>
      <GridRow>
        <CurrencyInput
          label="HOA fees"
          placeholder="0"
          suffix="/mo"
          {...form.bindField('monthlyHoaCents')}
        />
        <NumberInput
          label="PMI, if needed"
          placeholder="0"
          suffix="% a year"
          {...form.bindField('annualPmiPercent')}
        />
      </GridRow>
    </Column>
  );
}
