import { randomUUID } from 'expo-crypto';

import { listAccounts } from '@/data/accounts/listAccounts';
import {
  addHoldingFromCash,
  readAvailableCash,
  type AvailableCash,
} from '@/data/holdings/cashFunding';
import { saveEditedHolding } from '@/data/holdings/editHoldings';
import type { Account } from '@/lib/accounts/account';
import { canHoldInvestments } from '@/lib/holdings/holding';
import { createHoldingFormSchema, type HoldingFormValues } from '@/lib/holdings/holdingForm';
import { buildHoldingFormValues, buildHoldingFromForm } from '@/lib/holdings/holdingFormMapping';
import { normalizeSymbol } from '@/lib/holdings/normalizeSymbol';
import { getQuoteSymbol } from '@/lib/holdings/quote';
import type { HoldingValue } from '@/lib/holdings/valueHolding';

import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useHomeCurrency } from '../currencies/useHomeCurrency';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';
import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';

export interface HoldingFormContext {
  accounts: Account[];
  cashByAccountId: Map<string, AvailableCash>;
}

/** The holding to edit, or else the account that a new one starts in. */
export interface HoldingFormTarget {
  edited?: HoldingValue;
  accountId?: string;
}

export interface HoldingForm {
  form: SchemaForm<HoldingFormValues>;
  currency: string;
  isPriceFetched: boolean;
  /** Set for a new holding in an account that has cash or a balance. */
  availableCash: AvailableCash | undefined;
  selectAccount: (accountId: string) => void;
  saveHolding: (values: HoldingFormValues) => Promise<WriteResult>;
}

type PriceLookup = Pick<HoldingFormValues, 'accountId' | 'kind' | 'symbol'>;

export function useHoldingFormContext(): QueryResult<HoldingFormContext> {
  const today = useToday();
  return useDatabaseQuery(
    ['holdingFormContext', today],
    async (reader) => ({
      accounts: await listAccounts(reader),
      cashByAccountId: await readAvailableCash(reader, today),
    }),
    { keepsPreviousData: true },
  );
}

export function useHoldingForm(
  { accounts, cashByAccountId }: HoldingFormContext,
  { edited, accountId: targetAccountId }: HoldingFormTarget,
): HoldingForm {
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  const { quoteSource } = useServices();

  function getCurrency(accountId: string | null): string {
    return accounts.find(({ id }) => id === accountId)?.currency ?? homeCurrency;
  }
  function findAvailableCash(accountId: string | null): AvailableCash | undefined {
    return edited || accountId === null ? undefined : cashByAccountId.get(accountId);
  }
  /** A first holding replaces the balance, so by default the rest is kept as cash. */
  function isReplacingBalance(accountId: string | null): boolean {
    return findAvailableCash(accountId)?.cashHolding === null;
  }
  function canFetchPrice({ accountId, kind, symbol }: PriceLookup): boolean {
    const security = { kind, symbol: normalizeSymbol(kind, symbol) };
    return quoteSource !== null && getQuoteSymbol(security, getCurrency(accountId)) !== null;
  }

  const initialAccountId =
    edited?.account.id ?? targetAccountId ?? accounts.find(canHoldInvestments)?.id ?? null;
  const form = useSchemaForm(createHoldingFormSchema(canFetchPrice), {
    ...buildHoldingFormValues(edited, today),
    accountId: initialAccountId,
    isTakenFromCash: isReplacingBalance(initialAccountId),
  });
  const saveHolding = useGuardedWrite((writer, values: HoldingFormValues, now: number) => {
    const id = edited?.holding.id ?? randomUUID();
    const holding = buildHoldingFromForm(values, { id, edited, now });
    return values.isTakenFromCash
      ? addHoldingFromCash(writer, holding, today, randomUUID)
      : saveEditedHolding(writer, holding, edited?.holding ?? {}, today);
  });

  return {
    form,
    currency: getCurrency(form.values.accountId),
    isPriceFetched: canFetchPrice(form.values),
    availableCash: findAvailableCash(form.values.accountId),
    selectAccount(accountId) {
      form.setValue('accountId', accountId);
      form.setValue('isTakenFromCash', isReplacingBalance(accountId));
    },
    saveHolding: (values) => saveHolding(values, Date.now()),
  };
}
