import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCategorizer } from '@/hooks/merchants/useMerchantRules';
import { useAddTransactions } from '@/hooks/transactions/useTransactionForms';
import type { Account } from '@/lib/accounts/account';
import { listGroupsByLikelihood } from '@/lib/categories/category';
import {
  buildTransactionsFromForm,
  createAddFormSchema,
  findTransferAccounts,
} from '@/lib/transactions/addForm';

import { AccountSelectField } from '../../accounts/AccountSelectField';
import { CategoryField } from '../../categories/CategoryField';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { FormSheet } from '../../ui/FormSheet';
import { GridRow } from '../../ui/GridRow';
import { listOptions } from '../../ui/listOptions';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { DateChips } from './DateChips';
import { KeypadAmountField } from './KeypadAmountField';

const TYPE_LABELS = { expense: 'Expense', deposit: 'Deposit', transfer: 'Transfer' };

interface AddFormSheetProps {
  accounts: Account[];
  initialAccount: Account;
  onClose: () => void;
}

export function AddFormSheet({
  accounts,
  initialAccount,
  onClose,
}: AddFormSheetProps): ReactElement {
  const today = useToday();
  const addTransactions = useAddTransactions();
  const { data: categorizeRow } = useCategorizer();
  const [isCategoryChosen, setIsCategoryChosen] = useState(false);
  const [isKeypadOpen, setIsKeypadOpen] = useState(true);
  const form = useSchemaForm(createAddFormSchema(accounts), {
    type: 'expense',
    amountCents: 0,
    accountId: initialAccount.id,
    destinationAccountId: null,
    receivedCents: null,
    date: today,
    payee: '',
    categoryId: null,
  });

  const { type, payee, accountId } = form.values;
  const account = accounts.find(({ id }) => id === accountId) ?? initialAccount;
  const transferAccounts = findTransferAccounts(form.values, accounts);
  const suggestion = categorizeRow?.({
    rawPayee: payee,
    amountCents: type === 'deposit' ? 1 : -1,
    accountType: account.type,
  });
  const categoryId = isCategoryChosen ? form.values.categoryId : (suggestion?.categoryId ?? null);
  // The keypad gives its space to the system keyboard, which would otherwise cover the field.
  const closeKeypad = (): void => setIsKeypadOpen(false);

  return (
    <FormSheet
      title="New transaction"
      form={form}
      savedMessage={`${TYPE_LABELS[type]} added`}
      onSave={(values) =>
        addTransactions(
          buildTransactionsFromForm({ ...values, categoryId }, accounts, randomUUID),
          isCategoryChosen,
        )
      }
      onClose={onClose}
    >
      <SegmentedControl
        label="Type"
        options={listOptions(TYPE_LABELS)}
        {...form.bindField('type')}
      />
      <KeypadAmountField
        {...form.bindField('amountCents')}
        currency={account.currency}
        color={type === 'deposit' ? 'positive' : 'textPrimary'}
        isKeypadOpen={isKeypadOpen}
        onOpenKeypad={() => setIsKeypadOpen(true)}
      />
      {type === 'transfer' ? (
        <>
          <AccountSelectField label="From" {...form.bindField('accountId')} />
          <AccountSelectField
            label="To"
            isSelectable={({ id }) => id !== accountId}
            {...form.bindField('destinationAccountId')}
          />
        </>
      ) : (
        <>
          <GridRow minimumColumnWidth={150}>
            <TextField
              label="Payee"
              autoCapitalize="words"
              onFocus={closeKeypad}
              {...form.bindField('payee')}
            />
            <CategoryField
              groups={listGroupsByLikelihood(type === 'deposit')}
              value={categoryId}
              onChange={(chosenId) => {
                setIsCategoryChosen(true);
                form.setValue('categoryId', chosenId);
              }}
            />
          </GridRow>
          <AccountSelectField {...form.bindField('accountId')} />
        </>
      )}
      {transferAccounts?.isConversion && (
        <CurrencyInput
          label="Amount received"
          currency={transferAccounts.destination.currency}
          onFocus={closeKeypad}
          {...form.bindField('receivedCents')}
        />
      )}
      <DateChips {...form.bindField('date')} />
    </FormSheet>
  );
}
