import type { z } from 'zod';

import type { CalendarDate } from '../dates/calendarDate';
import { UNSET_HOLDING_FIELDS, type Holding } from './holding';
import { holdingInputSchema, type HoldingFormValues } from './holdingForm';
import { normalizeSymbol } from './normalizeSymbol';
import { formatOptionSymbol, parseOptionSymbol } from './optionSymbol';
import type { HoldingValue } from './valueHolding';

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

/** A price that the form showed and the user left unchanged keeps its age. */
function getPriceTime(
  { symbol, typedPrice }: Holding,
  edited: HoldingValue | undefined,
  now: number,
): number | null {
  if (typedPrice === null) return null;
  const shownPrice = edited?.holding.symbol === symbol ? edited.latestPrice : null;
  return shownPrice?.price === typedPrice ? shownPrice.asOf : now;
}

/** Builds the record from valid form values. `now` dates a newly typed price. */
export function buildHoldingFromForm(
  values: HoldingFormValues,
  { id, edited, now }: { id: string; edited?: HoldingValue; now: number },
): Holding {
  const input = holdingInputSchema.parse(values);
  const { accountId, kind, quantity } = input;
  const holding: Holding = {
    ...UNSET_HOLDING_FIELDS,
    id,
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
    holding.typedPrice = input.price;
    holding.typedPriceAt = getPriceTime(holding, edited, now);
  }
  return holding;
}
