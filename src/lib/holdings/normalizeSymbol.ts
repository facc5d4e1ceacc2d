import { isPricedKind, type HoldingKind } from './holding';

const TYPED_TICKER_PATTERN = /^\$?([a-z0-9]{1,6})(?:[./-]([a-z]{1,2}))?$/i;
const TYPED_COIN_PATTERN = /^\$?([a-z0-9]{1,6})(?:[/-]usd)?$/i;

/** Turns `brk-b` into `BRK.B`, and a coin's `btc-usd` into `BTC`. A descriptive name is kept. */
export function normalizeSymbol(kind: HoldingKind, text: string): string {
  const pattern = kind === 'crypto' ? TYPED_COIN_PATTERN : TYPED_TICKER_PATTERN;
  const match = isPricedKind(kind) ? pattern.exec(text.trim()) : null;
  if (!match) return text.trim();
  const [, root, shareClass] = match;
  return (shareClass ? `${root}.${shareClass}` : root).toUpperCase();
}
