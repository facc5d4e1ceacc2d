import Big from 'big.js';
import { z } from 'zod';

import { createDecimalSchema } from '../records/decimalSchema';
import { currencySchema, idSchema } from '../records/fieldSchemas';

const DISPLAYED_RATE_PRECISION = 7;
const IDENTITY_RATE = new Big(1);

/** One unit of `baseCurrency` is worth `rate` units of `quoteCurrency`. */
export const exchangeRateSchema = z.object({
  id: idSchema,
  baseCurrency: currencySchema,
  quoteCurrency: currencySchema,
  rate: createDecimalSchema(
    'Enter a rate above 0 and under 1,000,000, like 1.08.',
    (rate) => rate > 0 && rate < 1_000_000,
  ),
});

export type ExchangeRate = z.infer<typeof exchangeRateSchema>;

/** Units of the home currency per unit of each currency that has a rate. */
export type HomeRates = ReadonlyMap<string, Big>;

/** A pair of currencies has one id in either order, so a new rate replaces its inverse too. */
export function buildExchangeRate(
  baseCurrency: string,
  quoteCurrency: string,
  rate: string,
): ExchangeRate {
  return { id: [baseCurrency, quoteCurrency].sort().join(':'), baseCurrency, quoteCurrency, rate };
}

/**
 * Derives each currency's rate from the shortest chain of `exchangeRates` to `homeCurrency`,
 * so rates that were typed under another home currency stay valid.
 */
export function resolveHomeRates(
  exchangeRates: readonly ExchangeRate[],
  homeCurrency: string,
): HomeRates {
  const homeRates = new Map([[homeCurrency, IDENTITY_RATE]]);
  // A Map iterator visits entries that are added during iteration: a breadth-first search.
  for (const [currency, homeRate] of homeRates) {
    for (const { baseCurrency, quoteCurrency, rate } of exchangeRates) {
      if (quoteCurrency === currency && !homeRates.has(baseCurrency)) {
        homeRates.set(baseCurrency, homeRate.times(rate));
      } else if (baseCurrency === currency && !homeRates.has(quoteCurrency)) {
        homeRates.set(quoteCurrency, homeRate.div(rate));
      }
    }
  }
  return homeRates;
}

/** Converts to the nearest cent of the home currency, or to `null` when `currency` has no rate. */
export function convertToHomeCents(
  amountCents: number,
  currency: string,
  homeRates: HomeRates,
): number | null {
  const rate = homeRates.get(currency);
  if (rate === IDENTITY_RATE) return amountCents;
  // Adding 0 turns -0 into 0.
  return rate ? rate.times(amountCents).round().toNumber() + 0 : null;
}

export interface ForeignCurrency {
  currency: string;
  /** Units of the home currency per unit, rounded for display; `null` when none is known. */
  rate: string | null;
}

/** Lists the distinct `currencies` other than `homeCurrency`, by code. */
export function listForeignCurrencies(
  currencies: readonly string[],
  homeCurrency: string,
  homeRates: HomeRates,
): ForeignCurrency[] {
  const foreignCurrencies = new Set(currencies.filter((currency) => currency !== homeCurrency));
  return [...foreignCurrencies].sort().map((currency) => ({
    currency,
    rate: homeRates.get(currency)?.prec(DISPLAYED_RATE_PRECISION).toFixed() ?? null,
  }));
}
