import { rollups, sort } from 'd3-array';

import { sumCents } from '../spending/cashFlow';

export interface TaggedAmount {
  tags: string[];
  amountCents: number;
}

export interface TagShare {
  /** `null` for spending without a tag. */
  tag: string | null;
  /** Negative when the tag's refunds exceed its outflows. */
  amountCents: number;
}

/**
 * Divides each amount equally among its tags, largest share first. The largest share absorbs the
 * rounding difference, so the shares add up to `totalCents`.
 */
export function divideAmongTags(amounts: readonly TaggedAmount[], totalCents: number): TagShare[] {
  const parts = amounts.flatMap(({ tags, amountCents }): TagShare[] =>
    tags.length === 0
      ? [{ tag: null, amountCents }]
      : tags.map((tag) => ({ tag, amountCents: amountCents / tags.length })),
  );
  const shares = sort(
    rollups(parts, sumCents, ({ tag }) => tag).map(([tag, cents]) => ({
      tag,
      amountCents: Math.round(cents),
    })),
    ({ amountCents }) => -amountCents,
  );
  if (shares.length > 0) shares[0].amountCents += totalCents - sumCents(shares);
  return shares.filter(({ amountCents }) => amountCents !== 0);
}
