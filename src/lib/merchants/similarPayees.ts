import { foldText } from '../transactions/foldText';
import { isGenericWord, parsePayee } from './parsePayee';

/** A shorter text at the start of another is a coincidence, as `art` is in `artisan`. */
const MINIMUM_TRUNCATED_LENGTH = 6;

/** OFX cuts `NAME` here, which can leave only a letter or two after a long bank prefix. */
const OFX_NAME_LENGTH = 32;

/** What `arePayeesSimilar` needs of a raw payee, computed once for any number of comparisons. */
export interface ComparablePayee {
  rawPayee: string;
  /** The words and numbers of `rawPayee`. */
  rawWords: string[];
  /** The merchant's name without spaces; empty when the payee names no merchant. */
  nameLetters: string;
  /** The words of the merchant's name that are not generic. */
  nameWords: string[];
  /** The normalized words, those after the name included. */
  words: string[];
  /** `words` without spaces. */
  letters: string;
}

export function createComparablePayee(rawPayee: string): ComparablePayee {
  const { pattern, words } = parsePayee(rawPayee);
  return {
    rawPayee,
    rawWords: foldText(rawPayee).match(/[a-z]+|[1-9]\d*/g) ?? [''],
    nameLetters: pattern.replaceAll(' ', ''),
    nameWords: pattern.split(' ').filter((word) => !isGenericWord(word)),
    words,
    letters: words.join(''),
  };
}

function isCutFrom({ rawPayee }: ComparablePayee, other: ComparablePayee): boolean {
  return rawPayee.length === OFX_NAME_LENGTH && other.rawPayee.startsWith(rawPayee);
}

function isContainedIn(
  { nameLetters, nameWords }: ComparablePayee,
  other: ComparablePayee,
): boolean {
  return (
    (nameLetters.length >= MINIMUM_TRUNCATED_LENGTH && other.letters.startsWith(nameLetters)) ||
    nameWords.every((word) => other.words.includes(word))
  );
}

/** Compares payees that name no merchant, whose numbers tell `CHECK 1041` from `CHECK 1042`. */
function isWordPrefixOf({ rawWords }: ComparablePayee, other: ComparablePayee): boolean {
  return rawWords.every((word, index) => word === other.rawWords[index]);
}

/**
 * Tells whether two payees can describe one transaction. They may differ in case,
 * punctuation, prefixes, reference ids, truncation and appended text.
 */
export function arePayeesSimilar(first: ComparablePayee, second: ComparablePayee): boolean {
  if (first.rawPayee === second.rawPayee) return true;
  if (isCutFrom(first, second) || isCutFrom(second, first)) return true;
  if (first.nameLetters === '' || second.nameLetters === '') {
    return isWordPrefixOf(first, second) || isWordPrefixOf(second, first);
  }
  return isContainedIn(first, second) || isContainedIn(second, first);
}
