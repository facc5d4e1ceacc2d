import { convertToCents } from '../money/cents';
import { parseTypedDecimal } from '../money/typedNumber';
import { foldText } from './foldText';

const MAXIMUM_SEARCH_LENGTH = 200;
const FOLDED_CHARACTERS = [...'àáâãäåçèéêëìíîïñòóôõöùúûü’'];

export interface SearchTerm {
  foldedText: string;
  /** For each character of the term, the stored characters that it matches. */
  characterVariants: string[][];
  /** The unsigned amounts that the term also matches: `86` is 86.00 through 86.99. */
  centsRange: [number, number] | null;
}

function listCharacterVariants(character: string): string[] {
  const foldedCharacter = foldText(character);
  const variants = [character, foldedCharacter]
    .concat(FOLDED_CHARACTERS.filter((candidate) => foldText(candidate) === foldedCharacter))
    // SQLite's lower() converts ASCII only, so other capitals remain in the stored text.
    .flatMap((variant) => (/[a-z]/.test(variant) ? [variant] : [variant, variant.toUpperCase()]));
  return [...new Set(variants)].filter((variant) => [...variant].length === 1);
}

function parseCentsRange(word: string): SearchTerm['centsRange'] {
  const decimal = parseTypedDecimal(word, '.') ?? parseTypedDecimal(word, ',');
  if (decimal === null || /\.\d{3}/.test(decimal)) return null;
  const cents = Math.abs(convertToCents(decimal));
  const fractionDigitCount = /[.,](\d{1,2})$/.exec(word)?.[1].length ?? 0;
  return [cents, cents + 10 ** (2 - fractionDigitCount) - 1];
}

export function parseSearchTerms(searchText: string): SearchTerm[] {
  return searchText
    .slice(0, MAXIMUM_SEARCH_LENGTH)
    .split(/\s+/)
    .map((word) => word.replace(/^#/, ''))
    .filter((word) => word !== '')
    .map((word) => ({
      foldedText: foldText(word),
      characterVariants: [...word.toLowerCase().normalize()].map(listCharacterVariants),
      centsRange: parseCentsRange(word),
    }));
}
