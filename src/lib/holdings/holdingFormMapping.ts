import type { z } from 'zod';

import type { CalendarDate } from '../dates/calendarDate';
import { UNSET_HOLDING_FIELDS, type Holding } from './holding';
import { holdingInputSchema, type HoldingFormValues } from './holdingForm';
import { normalizeSymbol } from './normalizeSymbol';
import { formatOptionSymbol, parseOptionSymbol } from './optionSymbol';
import type { DatedPrice } from './quote';
import type { HoldingValue } from './valueHolding';

interface SaveContext {
  id: string;
  edited?: HoldingValue;
  /** The time of a newly typed price, in epoch milliseconds. */
  now: number;
}

/** Returns the form's initial values: those of `edited`, or those of a new holding. */
export function buildHoldingFormValues(
  edited: HoldingValue | undefined,
  today: CalendarDate,
): HoldingFormValues {
  const holding = edited?.holding;
  const contract = holding?.kind === 'option' ? parseOptionSymbol(holding.symbol) : null;
  const costBasisCents = holding?.costBasisCents ?? null;
  return {
    accountId: holding?.accountId ?? null,
    kind: holding?.kind ?? 'etf',
    symbol: contract?.root ?? holding?.symbol ?? '',
    quantity: holding?.quantity ?? null,
    price: edited?.latestPrice?.price ?? null,
    costBasisCents: costBasisCents === null ? null : Math.abs(costBasisCents),
    ratePercent: holding?.ratePercent ?? null,
    accrualStartDate: holding?.accrualStartDate ?? today,
    maturityDate: holding?.maturityDate ?? null,
    optionType: contract?.optionType ?? 'call',
    strikePrice: contract?.strikePrice ?? null,
    expirationDate: contract?.expirationDate ?? null,
    isTakenFromCash: false,
  };
}

function buildSymbol(input: z.infer<typeof holdingInputSchema>): string {
  if (input.kind === 'option') return formatOptionSymbol({ ...input, root: input.symbol });
  return normalizeSymbol(input.kind, input.symbol);
}

function resolveTypedPrice(
  price: string | null,
  symbol: string,
  { edited, now }: SaveContext,
): DatedPrice | null {
  if (price === null) return null;
  if (edited?.latestPrice?.price !== price) return { price, asOf: now };
  // An unchanged price keeps its age, but a quote does not carry over to another symbol.
  const isQuote = edited.holding.typedPrice !== price;
  return isQuote && edited.holding.symbol !== symbol ? null : edited.latestPrice;
}

/** Builds the record from valid form values. */
export function buildHoldingFromForm(values: HoldingFormValues, context: SaveContext): Holding {
  const input = holdingInputSchema.parse(values);
  const { accountId, kind, quantity } = input;
  const holding: Holding = {
    ...UNSET_HOLDING_FIELDS,
    id: context.id,
    accountId,
    kind,
    quantity,
    symbol: buildSymbol(input),
  };

  if ('costBasisCents' in input && input.costBasisCents !== null) {
    const isShort = quantity.startsWith('-');
    holding.costBasisCents = isShort ? 0 - input.costBasisCents : input.costBasisCents;
  }
  if ('ratePercent' in input) {
    holding.ratePercent = input.ratePercent;
    holding.accrualStartDate = input.accrualStartDate;
    holding.maturityDate = input.maturityDate;
  }
  if ('price' in input) {
    const typedPrice = resolveTypedPrice(input.price, holding.symbol, context);
    holding.typedPrice = typedPrice?.price ?? null;
    holding.typedPriceAt = typedPrice?.asOf ?? null;
  }
  return holding;
}
