import { z } from 'zod';

import type { Account } from '../accounts/account';
import { createDecimalSchema } from '../records/decimalSchema';
import {
  amountCentsSchema,
  calendarDateSchema,
  idSchema,
  nameSchema,
} from '../records/fieldSchemas';

export const priceSchema = createDecimalSchema(
  'Enter a price above 0, like 52.40.',
  (price) => price > 0,
);

export const ratePercentSchema = createDecimalSchema(
  'Enter a rate from 0 to 30%.',
  (rate) => rate >= 0 && rate <= 30,
);

/** Amounts and prices are in the currency of the holding's account. */
export const holdingSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  kind: z.enum(['stock', 'etf', 'option', 'bond', 'cd', 'crypto', 'cash']),
  /** An uppercase ticker (`BRK.B`, `BTC`), an option in OCC form, or the name of another kind. */
  symbol: nameSchema,
  /** Shares, contracts or coins, negative when short; a bond's or CD's face value; cash's amount. */
  quantity: createDecimalSchema('Enter a number other than 0, like 12.5.', (value) => value !== 0),
  /** The total paid; negative for the proceeds of a short position. */
  costBasisCents: amountCentsSchema.nullable(),
  /** Simple annual interest. Set for bonds and CDs only, as are the two dates. */
  ratePercent: ratePercentSchema.nullable(),
  accrualStartDate: calendarDateSchema.nullable(),
  maturityDate: calendarDateSchema.nullable(),
  /** A price per share or coin from the user or a statement. Fetched prices are not records. */
  typedPrice: priceSchema.nullable(),
  typedPriceAt: z.number().int().nullable(),
});

export type Holding = z.infer<typeof holdingSchema>;

export type HoldingKind = Holding['kind'];

/** The fields that only some kinds use. */
export const UNSET_HOLDING_FIELDS = {
  costBasisCents: null,
  ratePercent: null,
  accrualStartDate: null,
  maturityDate: null,
  typedPrice: null,
  typedPriceAt: null,
};

export const HOLDING_KIND_LABELS: Record<HoldingKind, string> = {
  stock: 'Stock',
  etf: 'ETF or fund',
  option: 'Option',
  bond: 'Bond',
  cd: 'CD',
  crypto: 'Crypto',
  cash: 'Cash',
};

export function isFixedIncomeKind(kind: HoldingKind): boolean {
  return kind === 'bond' || kind === 'cd';
}

/** Whether holdings of `kind` are valued at a market price. */
export function isPricedKind(kind: HoldingKind): boolean {
  return kind !== 'cash' && !isFixedIncomeKind(kind);
}

/** Whether a new holding can be added to `account`. */
export function canHoldInvestments({ type, isArchived }: Account): boolean {
  return type === 'investment' && !isArchived;
}
