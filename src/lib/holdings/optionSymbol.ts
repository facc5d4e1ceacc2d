import Big from 'big.js';

import type { CalendarDate } from '../dates/calendarDate';
import { calendarDateSchema } from '../records/fieldSchemas';

/** The OCC form: root, `yyMMdd`, `C` or `P`, and the strike price in thousandths. */
const OCC_SYMBOL_PATTERN = /^([A-Z0-9]{1,6})(\d{2})(\d{2})(\d{2})([CP])(\d{8})$/;
const STRIKE_SCALE = 1_000;
const STRIKE_DIGIT_COUNT = 8;

interface OptionContract {
  root: string;
  expirationDate: CalendarDate;
  optionType: 'call' | 'put';
  /** A decimal string under 100,000 with at most 3 decimals. */
  strikePrice: string;
}

export function formatOptionSymbol(contract: OptionContract): string {
  const { root, expirationDate, optionType, strikePrice } = contract;
  return [
    root,
    expirationDate.slice(2).replaceAll('-', ''),
    optionType === 'call' ? 'C' : 'P',
    new Big(strikePrice).times(STRIKE_SCALE).toFixed(0).padStart(STRIKE_DIGIT_COUNT, '0'),
  ].join('');
}

/** Returns `null` when `symbol` is not in OCC form. */
export function parseOptionSymbol(symbol: string): OptionContract | null {
  const match = OCC_SYMBOL_PATTERN.exec(symbol);
  if (!match) return null;
  const [, root, year, month, day, typeCode, strikeDigits] = match;
  const expirationDate = `20${year}-${month}-${day}`;
  if (!calendarDateSchema.safeParse(expirationDate).success) return null;
  return {
    root,
    expirationDate,
    optionType: typeCode === 'C' ? 'call' : 'put',
    strikePrice: new Big(strikeDigits).div(STRIKE_SCALE).toFixed(),
  };
}
