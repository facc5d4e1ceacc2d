import type { Account } from '../accounts/account';
import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import { multiplyDecimals } from '../money/multiplyDecimals';
import { isFixedIncomeKind, isPricedKind, type Holding } from './holding';
import { getQuoteSymbol, type DatedPrice } from './quote';

const CENTS_PER_UNIT = 100;
const SHARES_PER_CONTRACT = 100;
const DAYS_PER_YEAR = 365;

/** A holding with what it is worth, in the currency of its account. */
export interface HoldingValue {
  holding: Holding;
  account: Account;
  /** The newer of the typed and the fetched price. `null` without either, and for unpriced kinds. */
  latestPrice: DatedPrice | null;
  valueCents: number;
  /** `null` when the cost basis or the price is unknown. */
  gainCents: number | null;
}

function selectLatestPrice(holding: Holding, quote: DatedPrice | undefined): DatedPrice | null {
  const { typedPrice, typedPriceAt } = holding;
  if (typedPrice === null || typedPriceAt === null) return quote ?? null;
  return quote && quote.asOf > typedPriceAt ? quote : { price: typedPrice, asOf: typedPriceAt };
}

/** Face value plus simple interest from the accrual start date, which stops at maturity. */
function calculateAccruedCents(holding: Holding, today: CalendarDate): number {
  const { quantity, ratePercent, accrualStartDate, maturityDate } = holding;
  const endDate = maturityDate !== null && maturityDate < today ? maturityDate : today;
  const dayCount = Math.max(0, countDaysBetween(accrualStartDate ?? endDate, endDate));
  // One percent of a currency unit is a cent.
  const interestCents = multiplyDecimals([quantity, ratePercent ?? 0, dayCount], DAYS_PER_YEAR);
  return multiplyDecimals([quantity, CENTS_PER_UNIT]) + interestCents;
}

export function calculateMarketValueCents(
  { kind, quantity }: Pick<Holding, 'kind' | 'quantity'>,
  price: string,
): number {
  const sharesPerUnit = kind === 'option' ? SHARES_PER_CONTRACT : 1;
  return multiplyDecimals([quantity, price, sharesPerUnit * CENTS_PER_UNIT]);
}

function calculateValueCents(
  holding: Holding,
  latestPrice: DatedPrice | null,
  today: CalendarDate,
): number | null {
  if (holding.kind === 'cash') return multiplyDecimals([holding.quantity, CENTS_PER_UNIT]);
  if (isFixedIncomeKind(holding.kind)) return calculateAccruedCents(holding, today);
  return latestPrice && calculateMarketValueCents(holding, latestPrice.price);
}

/** Values `holding` on `today`. A holding that has never had a price counts at its cost basis. */
export function valueHolding(
  holding: Holding,
  account: Account,
  quoteBySymbol: ReadonlyMap<string, DatedPrice>,
  today: CalendarDate,
): HoldingValue {
  const { kind, costBasisCents } = holding;
  const quoteSymbol = getQuoteSymbol(holding, account.currency);
  const quote = quoteSymbol === null ? undefined : quoteBySymbol.get(quoteSymbol);
  const latestPrice = isPricedKind(kind) ? selectLatestPrice(holding, quote) : null;
  const valueCents = calculateValueCents(holding, latestPrice, today);
  return {
    holding,
    account,
    latestPrice,
    valueCents: valueCents ?? costBasisCents ?? 0,
    gainCents: valueCents === null || costBasisCents === null ? null : valueCents - costBasisCents,
  };
}
