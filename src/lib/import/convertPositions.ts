import Big from 'big.js';
import { groups, sum } from 'd3-array';

import { convertToLocalDate } from '../dates/calendarDate';
import {
  holdingSchema,
  isPricedKind,
  UNSET_HOLDING_FIELDS,
  type Holding,
} from '../holdings/holding';
import { normalizeSymbol } from '../holdings/normalizeSymbol';
import { calculateMarketValueCents } from '../holdings/valueHolding';
import { formatCentsAsDecimal } from '../money/formatMoney';
import { MAXIMUM_NAME_LENGTH } from '../records/fieldSchemas';
import type { ParsedStatement, StatementPosition } from '../statements/parsedStatement';

const PRICE_DECIMAL_COUNT = 8;
/** A price high enough that the value of a small quantity does not round to 0 cents. */
const REFERENCE_PRICE = '10000';

type PositionFields = Pick<Holding, 'kind' | 'symbol' | 'quantity'> & Partial<Holding>;

/** The writes that make an account's holdings equal a statement's positions. */
export interface HoldingChanges {
  savedHoldings: Holding[];
  /** Holdings that the statement does not list. */
  removedHoldings: Holding[];
}

function getSymbol({ symbol, name, kind }: StatementPosition): string {
  if (symbol === null || (kind === 'bond' && name))
    return name.slice(0, MAXIMUM_NAME_LENGTH).trim();
  // Statements pad the root of an option with spaces, and can write a share class as `BRK B`.
  return normalizeSymbol(kind, symbol.replaceAll(' ', kind === 'option' ? '' : '.'));
}

/** Returns the lots' common price, or else the price that gives their total market value. */
function getUnitPrice(lots: readonly StatementPosition[], quantity: string): string | null {
  const [{ kind, unitPrice }] = lots;
  if (unitPrice !== null && lots.every((lot) => lot.unitPrice === unitPrice)) return unitPrice;
  const referenceCents = calculateMarketValueCents({ kind, quantity }, REFERENCE_PRICE);
  if (referenceCents === 0 || lots.some((lot) => lot.marketValueCents === null)) return unitPrice;
  return new Big(sum(lots, (lot) => lot.marketValueCents))
    .times(REFERENCE_PRICE)
    .div(referenceCents)
    .round(PRICE_DECIMAL_COUNT)
    .toFixed();
}

function mergeLots(symbol: string, lots: StatementPosition[], now: number): PositionFields {
  const [{ kind, priceDate }] = lots;
  const quantity = lots.reduce((total, lot) => total.plus(lot.quantity), new Big(0)).toFixed();
  const typedPrice = isPricedKind(kind) ? getUnitPrice(lots, quantity) : null;
  if (Number(typedPrice) <= 0) return { kind, symbol, quantity };
  const typedPriceAt = priceDate ? Math.min(convertToLocalDate(priceDate).getTime(), now) : now;
  return { kind, symbol, quantity, typedPrice, typedPriceAt };
}

/** A statement has no cost basis, so units leave at their average cost and arrive at its price. */
function estimateCostBasis(
  existing: Holding,
  { quantity, typedPrice }: PositionFields,
): number | null {
  const { kind, costBasisCents } = existing;
  if (costBasisCents === null) return null;
  const quantityRatio = Number(quantity) / Number(existing.quantity);
  if (quantityRatio <= 1 || !typedPrice) return Math.round(costBasisCents * quantityRatio);
  const addedQuantity = new Big(quantity).minus(existing.quantity).toFixed();
  return costBasisCents + calculateMarketValueCents({ kind, quantity: addedQuantity }, typedPrice);
}

/** Returns the cash that is not also listed as a position, as a money market fund can be. */
export function getUninvestedCents({ positions, cashBalanceCents }: ParsedStatement): number {
  const isListed = positions.some(
    ({ unitPrice, marketValueCents }) =>
      Number(unitPrice) === 1 && marketValueCents === cashBalanceCents,
  );
  return isListed ? 0 : (cashBalanceCents ?? 0);
}

/** Converts positions and cash to holdings. A holding with the same symbol is updated in place. */
export function convertPositions(
  statement: ParsedStatement,
  accountHoldings: readonly Holding[],
  { accountId, createId, now }: { accountId: string; createId: () => string; now: number },
): HoldingChanges {
  const cashQuantity = formatCentsAsDecimal(getUninvestedCents(statement));
  const savedHoldings = groups(statement.positions, getSymbol)
    .map(([symbol, lots]) => mergeLots(symbol, lots, now))
    .concat({ kind: 'cash', symbol: 'Cash', quantity: cashQuantity })
    .map((fields): Holding => {
      const existing = accountHoldings.find(({ symbol }) => symbol === fields.symbol);
      if (!existing) return { ...UNSET_HOLDING_FIELDS, ...fields, id: createId(), accountId };
      const costBasisCents = estimateCostBasis(existing, fields);
      return { ...existing, ...fields, kind: existing.kind, costBasisCents };
    })
    // The schema rejects a closed position, whose quantity is 0.
    .filter((holding) => holdingSchema.safeParse(holding).success);

  const savedIds = new Set(savedHoldings.map(({ id }) => id));
  return { savedHoldings, removedHoldings: accountHoldings.filter(({ id }) => !savedIds.has(id)) };
}
