import type { ReactElement } from 'react';

import type { CalculatorForm } from '@/hooks/calculators/useCalculator';
import type { AutoFields } from '@/lib/calculators/autoCalculator';

import { Column } from '../../ui/Column';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { Divider } from '../../ui/Divider';
import { GridRow } from '../../ui/GridRow';
import { NumberInput } from '../../ui/NumberInput';
import { Surface } from '../../ui/Surface';
import { SwitchField } from '../../ui/SwitchField';
import { PriceOrBudgetField } from '../fields/PriceOrBudgetField';
import { RateAndTermFields } from '../fields/RateAndTermFields';

export function AutoForm({ form }: { form: CalculatorForm<AutoFields> }): ReactElement {
  return (
    <Column gap="sm">
      <GridRow>
        <PriceOrBudgetField form={form} priceLabel="Car price" />
        <CurrencyInput
          label="Down payment"
          placeholder="0"
          {...form.bindField('downPaymentCents')}
        />
      </GridRow>
      <RateAndTermFields form={form} />
      <GridRow>
        <CurrencyInput label="Trade-in value" placeholder="0" {...form.bindField('tradeInCents')} />
        <CurrencyInput
          label="Owed on trade-in"
          placeholder="0"
          {...form.bindField('tradeInDebtCents')}
        />
      </GridRow>
      <GridRow minimumColumnWidth={96}>
        <NumberInput
          label="Sales tax"
          placeholder="0"
          suffix="%"
          {...form.bindField('salesTaxPercent')}
        />
        <CurrencyInput label="Fees" placeholder="0" {...form.bindField('feeCents')} />
        <CurrencyInput label="Rebate" placeholder="0" {...form.bindField('rebateCents')} />
      </GridRow>
      <Surface>
        <SwitchField
          label="Trade-in lowers sales tax"
          hint="Most states tax the price less your trade-in. Some, like California, don’t."
          {...form.bindField('hasTradeInTaxCredit')}
        />
        <Divider />
        <SwitchField
          label="Add fees to the loan"
          hint="Otherwise, you pay title, registration and dealer fees at signing."
          {...form.bindField('areFeesFinanced')}
        />
      </Surface>
    </Column>
  );
}
