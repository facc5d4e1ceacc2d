import { useState, type ReactElement } from 'react';

import {
  useHoldingForm,
  type HoldingFormContext,
  type HoldingFormTarget,
} from '@/hooks/holdings/useHoldingForm';
import {
  canHoldInvestments,
  HOLDING_KIND_LABELS,
  isFixedIncomeKind,
  isPricedKind,
} from '@/lib/holdings/holding';
import { formatCents, getCurrencySymbol } from '@/lib/money/formatMoney';

import { AccountSelectField } from '../accounts/AccountSelectField';
import { ChipGroup } from '../ui/ChipGroup';
import { CurrencyInput } from '../ui/CurrencyInput';
import { DecimalTextInput } from '../ui/DecimalTextInput';
import { FormSheet } from '../ui/FormSheet';
import { listOptions } from '../ui/listOptions';
import { SwitchField } from '../ui/SwitchField';
import { TextField } from '../ui/TextField';
import { DeleteHoldingDialog } from './DeleteHoldingDialog';
import { FixedIncomeFields } from './FixedIncomeFields';
import { SecurityFields } from './SecurityFields';

interface HoldingFormSheetProps {
  context: HoldingFormContext;
  target: HoldingFormTarget;
  onClose: () => void;
}

export function HoldingFormSheet({
  context,
  target,
  onClose,
}: HoldingFormSheetProps): ReactElement {
  const { edited } = target;
  const [isDeleting, setIsDeleting] = useState(false);
  const { form, currency, isPriceFetched, availableCash, selectAccount, saveHolding } =
    useHoldingForm(context, target);
  const { kind, quantity } = form.values;
  const cashText = formatCents(availableCash?.amountCents ?? 0, { currency });

  return (
    <>
      <FormSheet
        title={edited ? 'Edit holding' : 'New holding'}
        form={form}
        savedMessage={edited ? 'Holding saved' : 'Holding added'}
        deleteAction={edited && { label: 'Delete holding', onPress: () => setIsDeleting(true) }}
        onSave={saveHolding}
        onClose={onClose}
      >
        <ChipGroup
          label="Kind"
          options={listOptions(HOLDING_KIND_LABELS)}
          {...form.bindField('kind')}
        />
        <AccountSelectField
          {...form.bindField('accountId')}
          isSelectable={canHoldInvestments}
          onChange={selectAccount}
        />
        {isPricedKind(kind) && (
          <SecurityFields form={form} currency={currency} isPriceFetched={isPriceFetched} />
        )}
        {isFixedIncomeKind(kind) && <FixedIncomeFields form={form} currency={currency} />}
        {kind === 'cash' ? (
          <>
            <TextField label="Name" placeholder="Cash" {...form.bindField('symbol')} />
            <DecimalTextInput
              label="Amount"
              prefix={getCurrencySymbol(currency)}
              {...form.bindField('quantity')}
            />
          </>
        ) : (
          <CurrencyInput
            label={quantity?.startsWith('-') ? 'Total received' : 'Total paid'}
            hint="Optional. Add it to see your gain or loss."
            currency={currency}
            {...form.bindField('costBasisCents')}
          />
        )}
        {availableCash && (
          <SwitchField
            label={availableCash.cashHolding ? 'Take it out of cash' : 'Keep the rest as cash'}
            hint={
              availableCash.cashHolding
                ? `This account has ${cashText} in cash.`
                : `Holdings replace this account’s ${cashText} balance.`
            }
            {...form.bindField('isTakenFromCash')}
          />
        )}
      </FormSheet>
      {edited && isDeleting && (
        <DeleteHoldingDialog
          value={edited}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
