import Big from 'big.js';

import type { CalendarDate } from '../dates/calendarDate';
import { formatDate, formatShortDate } from '../dates/formatDate';
import { formatDollars, getCurrencySymbol, groupDigits, MINUS_SIGN } from '../money/formatMoney';
import { HOLDING_KIND_LABELS, isFixedIncomeKind, type Holding, type HoldingKind } from './holding';
import { parseOptionSymbol } from './optionSymbol';
import type { HoldingValue } from './valueHolding';

const QUANTITY_UNITS: Partial<Record<HoldingKind, string>> = { option: 'contract', crypto: 'coin' };

/** Formats a price with at least 2 decimals: `$301.40`, `$0.000012`. */
function formatPrice(price: string, currency: string): string {
  const value = new Big(price);
  const digits = value.round(2).eq(value) ? value.toFixed(2) : value.toFixed();
  return getCurrencySymbol(currency) + groupDigits(digits);
}

/** Returns the symbol or name, with an option spelled out: `AAPL 250 call, Jun 18, 2027`. */
export function formatHoldingName({ kind, symbol }: Holding): string {
  const contract = kind === 'option' ? parseOptionSymbol(symbol) : null;
  if (!contract) return symbol;
  const { root, strikePrice, optionType, expirationDate } = contract;
  return `${root} ${strikePrice} ${optionType}, ${formatDate(expirationDate)}`;
}

function formatQuantity({ kind, quantity }: Holding): string {
  const unit = QUANTITY_UNITS[kind] ?? 'share';
  const pluralSuffix = Math.abs(Number(quantity)) === 1 ? '' : 's';
  return `${groupDigits(quantity).replace('-', MINUS_SIGN)} ${unit}${pluralSuffix}`;
}

/** Says what a value is made of: `12 shares at $301.46`, `$10,000 at 4.25%`. */
export function formatHoldingTerms({ holding, account, latestPrice }: HoldingValue): string {
  const { currency } = account;
  if (holding.kind === 'cash') return `${HOLDING_KIND_LABELS.cash} in ${currency}`;
  if (isFixedIncomeKind(holding.kind)) {
    return `${formatDollars(Number(holding.quantity), { currency })} at ${holding.ratePercent ?? 0}%`;
  }
  const quantityText = formatQuantity(holding);
  return latestPrice
    ? `${quantityText} at ${formatPrice(latestPrice.price, currency)}`
    : quantityText;
}

export function formatMaturity(maturityDate: CalendarDate, today: CalendarDate): string {
  return `${maturityDate > today ? 'Matures' : 'Matured'} ${formatShortDate(maturityDate, today)}`;
}
