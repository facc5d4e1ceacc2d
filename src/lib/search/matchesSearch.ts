import { foldText } from '../transactions/foldText';
import type { SearchTerm } from '../transactions/searchTerms';

/** Tells whether every term matches one of `texts` or the amount, as in a transaction search. */
export function matchesSearch(
  terms: readonly SearchTerm[],
  texts: readonly string[],
  amountCents: number,
): boolean {
  const searchedText = foldText(texts.join(' '));
  const unsignedCents = Math.abs(amountCents);
  return terms.every(
    ({ foldedText, centsRange }) =>
      searchedText.includes(foldedText) ||
      (centsRange !== null && unsignedCents >= centsRange[0] && unsignedCents <= centsRange[1]),
  );
}
