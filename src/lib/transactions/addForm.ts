import { z } from 'zod';

import type { Account } from '../accounts/account';
import { getDefaultCategoryId } from '../categories/defaultCategories';
import { idSchema, positiveCentsSchema } from '../records/fieldSchemas';
import { createTransaction, type Transaction } from './transaction';
import { commonFieldsSchema } from './transactionForm';

const addFormSchema = commonFieldsSchema.extend({
  type: z.enum(['expense', 'deposit', 'transfer']),
  categoryId: idSchema.nullable(),
  destinationAccountId: idSchema.nullable(),
  /** What a transfer between two currencies adds to its destination. */
  receivedCents: positiveCentsSchema.nullable().catch(null),
});

type AddFormValues = z.infer<typeof addFormSchema>;

type TransferFields = Pick<AddFormValues, 'type' | 'accountId' | 'destinationAccountId'>;

interface TransferAccounts {
  source: Account;
  destination: Account;
  isConversion: boolean;
}

/** Returns `null` unless `values` describe a transfer between two different accounts. */
export function findTransferAccounts(
  values: TransferFields,
  accounts: readonly Account[],
): TransferAccounts | null {
  const source = accounts.find(({ id }) => id === values.accountId);
  const destination = accounts.find(({ id }) => id === values.destinationAccountId);
  if (values.type !== 'transfer' || !source || !destination || source === destination) return null;
  return { source, destination, isConversion: source.currency !== destination.currency };
}

export function createAddFormSchema(accounts: readonly Account[]): z.ZodType<AddFormValues> {
  return addFormSchema
    .refine((values) => values.type !== 'transfer' || findTransferAccounts(values, accounts), {
      path: ['destinationAccountId'],
      message: 'Choose a different account.',
    })
    .refine(
      (values) =>
        values.receivedCents !== null || !findTransferAccounts(values, accounts)?.isConversion,
      {
        path: ['receivedCents'],
        message: 'Enter the amount that arrived, above 0.',
      },
    );
}

function buildTransfer(
  values: AddFormValues,
  accounts: TransferAccounts,
  createId: () => string,
): Transaction[] {
  const { source, destination, isConversion } = accounts;
  const { amountCents, receivedCents, date } = values;
  const [outflowId, inflowId] = [createId(), createId()];
  const categoryId = getDefaultCategoryId(
    destination.type === 'creditCard' ? 'cardPayment' : 'transfer',
  );
  const sharedFields = { date, categoryId, isTransfer: true };
  // A loan payment stays spending in the account that pays it.
  const isLoanPayment = destination.type === 'loan' && source.type !== 'loan';

  return [
    createTransaction({
      ...sharedFields,
      ...(isLoanPayment && { categoryId: getDefaultCategoryId('loans'), isTransfer: false }),
      id: outflowId,
      transferPeerId: inflowId,
      accountId: source.id,
      amountCents: -amountCents,
      payee: `Transfer to ${destination.name}`,
    }),
    createTransaction({
      ...sharedFields,
      id: inflowId,
      transferPeerId: outflowId,
      accountId: destination.id,
      amountCents: isConversion && receivedCents !== null ? receivedCents : amountCents,
      payee: `Transfer from ${source.name}`,
    }),
  ];
}

/** Builds one transaction for an expense or a deposit, and two for a transfer. */
export function buildTransactionsFromForm(
  values: AddFormValues,
  accounts: readonly Account[],
  createId: () => string,
): Transaction[] {
  const transferAccounts = findTransferAccounts(values, accounts);
  if (transferAccounts) return buildTransfer(values, transferAccounts, createId);
  const { type, accountId, date, payee, categoryId } = values;
  const amountCents = type === 'expense' ? -values.amountCents : values.amountCents;
  return [createTransaction({ id: createId(), accountId, date, amountCents, payee, categoryId })];
}

/** Prefers the account `accountId`, then a checking account, then any that is not archived. */
export function chooseInitialAccount(
  accounts: readonly Account[],
  accountId?: string,
): Account | undefined {
  const activeAccounts = accounts.filter(({ isArchived }) => !isArchived);
  return (
    accounts.find(({ id }) => id === accountId) ??
    activeAccounts.find(({ type }) => type === 'checking') ??
    activeAccounts[0]
  );
}
