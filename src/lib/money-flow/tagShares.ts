import { rollups, sort } from 'd3-array';

import { sumCents } from '../spending/cashFlow';

export interface TaggedAmount {
  tags: string[];
  amountCents: number;
}

interface TagShare {
  /** `null` for spending without a tag. */
  tag: string | null;
  /** Negative when the tag's refunds exceed its outflows. */
  amountCents: number;
}

/** The first tag gets the cents that do not divide evenly. */
function divideAmount({ tags, amountCents }: TaggedAmount): TagShare[] {
  if (tags.length === 0) return [{ tag: null, amountCents }];
  const remainderCents = amountCents % tags.length;
  const shareCents = (amountCents - remainderCents) / tags.length;
  return tags.map((tag, index) => ({
    tag,
    amountCents: shareCents + (index === 0 ? remainderCents : 0),
  }));
}

/**
 * Divides each amount equally among its tags, largest share first. The largest share absorbs any
 * rounding from currency conversion, so the shares add up to `totalCents`.
 */
export function divideAmongTags(amounts: readonly TaggedAmount[], totalCents: number): TagShare[] {
  const centsByTag = rollups(amounts.flatMap(divideAmount), sumCents, ({ tag }) => tag);
  const shares = sort(
    centsByTag.map(([tag, amountCents]) => ({ tag, amountCents })),
    ({ amountCents }) => -amountCents,
  );
  if (shares.length > 0) shares[0].amountCents += totalCents - sumCents(shares);
  return shares.filter(({ amountCents }) => amountCents !== 0);
}
