import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useBillActions } from '@/hooks/yearly-bills/useBillActions';
import { SPENDING_GROUPS } from '@/lib/categories/category';
import { listMonths } from '@/lib/dates/calendarDate';
import { formatMonthName } from '@/lib/dates/formatDate';
import { formatCents } from '@/lib/money/formatMoney';
import {
  calculateSetAside,
  yearlyBillFormSchema,
  type YearlyBill,
} from '@/lib/yearly-bills/yearlyBill';

import { CategoryField } from '../categories/CategoryField';
import { CurrencyInput } from '../ui/CurrencyInput';
import { FormSheet } from '../ui/FormSheet';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';

// The year is arbitrary: only the names of its months are used.
const MONTH_OPTIONS = listMonths('2000-01', '2000-12').map((month, index) => ({
  value: index + 1,
  label: formatMonthName(month),
}));

const NEW_BILL_VALUES = { name: '', amountCents: null, dueMonth: null, categoryId: null };

interface BillFormSheetProps {
  /** The bill to edit; absent for a new one. */
  bill?: YearlyBill;
  onDelete: (bill: YearlyBill) => void;
  onClose: () => void;
}

export function BillFormSheet({ bill, onDelete, onClose }: BillFormSheetProps): ReactElement {
  const currency = useHomeCurrency();
  const { saveBill } = useBillActions();
  const form = useSchemaForm(yearlyBillFormSchema, bill ?? NEW_BILL_VALUES);
  const { amountCents } = form.values;
  const setAsideHint =
    typeof amountCents === 'number' && amountCents > 0
      ? `Set aside ${formatCents(calculateSetAside(amountCents), { currency })} a month.`
      : undefined;

  return (
    <FormSheet
      title={bill ? 'Edit bill' : 'New Yearly Bill'}
      form={form}
      savedMessage={bill ? 'Bill saved' : 'Bill added'}
      deleteAction={bill && { label: 'Delete bill', onPress: () => onDelete(bill) }}
      onSave={(values) => saveBill({ ...values, id: bill?.id ?? randomUUID() }, bill)}
      onClose={onClose}
    >
      <TextField label="Name" {...form.bindField('name')} />
      <CurrencyInput
        label="Amount"
        currency={currency}
        suffix="/yr"
        hint={setAsideHint}
        {...form.bindField('amountCents')}
      />
      <SelectField<number | string>
        label="Due month"
        options={MONTH_OPTIONS}
        {...form.bindField('dueMonth')}
      />
      <CategoryField
        placeholder="Optional"
        groups={SPENDING_GROUPS}
        {...form.bindField('categoryId')}
      />
    </FormSheet>
  );
}
